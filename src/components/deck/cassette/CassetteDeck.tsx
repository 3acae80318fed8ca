import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CassetteShell, INK_COLOR, WINDOW_BOUNDS } from './CassetteShell';
import { Spool } from './Spool';
import { formatTrackDuration } from '../../../domain/duration';
import { formatArtist } from '../../../i18n/format';
import { Text } from '../../Text';
import { Artwork } from '../../track/Artwork';
import type { DeckProps } from '../deckProps';
import { convertUnitsToDp, getBoundsStyle } from '../drawing/geometry';
import { RECESS_COLOR } from '../drawing/materials';

const SIDE_LETTER = 'A';

interface LabelTextProps {
  fontSize: number;
  weight?: 'regular' | 'bold';
  children: string;
}

/** Part of the drawing, so it scales with the deck and not with the system font size. */
function LabelText({ fontSize, weight = 'bold', children }: LabelTextProps): ReactNode {
  return (
    <Text
      weight={weight}
      color={INK_COLOR}
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.text, { fontSize }]}
    >
      {children}
    </Text>
  );
}

export function CassetteDeck({ size, track, motion }: DeckProps): ReactNode {
  const { t } = useTranslation();
  const unitDp = convertUnitsToDp(1, size);
  return (
    <>
      <View style={styles.interior} />
      <Spool side="supply" motion={motion} />
      <Spool side="takeUp" motion={motion} />
      <CassetteShell />
      <View style={styles.header}>
        <Artwork trackId={track?.id} size={25 * unitDp} radius={2.5 * unitDp} />
        <View style={[styles.titles, { marginHorizontal: 5 * unitDp }]}>
          {track && (
            <>
              <LabelText fontSize={10 * unitDp}>{track.title}</LabelText>
              <LabelText fontSize={7.5 * unitDp} weight="regular">
                {formatArtist(track)}
              </LabelText>
            </>
          )}
        </View>
        <LabelText fontSize={17 * unitDp}>{SIDE_LETTER}</LabelText>
      </View>
      <View style={styles.footer}>
        <LabelText fontSize={5.5 * unitDp}>{t('common.appName').toUpperCase()}</LabelText>
        {track && (
          <LabelText fontSize={5.5 * unitDp}>{formatTrackDuration(track.durationMs)}</LabelText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  interior: { ...getBoundsStyle(WINDOW_BOUNDS), backgroundColor: RECESS_COLOR },
  header: {
    ...getBoundsStyle({ center: { x: 0, y: -39 }, width: 160, height: 25 }),
    flexDirection: 'row',
    alignItems: 'center',
  },
  titles: { flex: 1 },
  footer: {
    ...getBoundsStyle({ center: { x: 0, y: 25.5 }, width: 160, height: 10 }),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  text: { includeFontPadding: false },
});
