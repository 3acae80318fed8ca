import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dial } from './dial/Dial';
import { DIAL_SIZE } from './dial/dialLayout';
import { useActiveBoost } from './useActiveBoost';
import { Note } from '../../components/sound/Note';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { type Size, useLayoutSize } from '../../hooks/useLayoutSize';
import { useProfileStore } from '../../hooks/useStores';
import { spacing } from '../../theme/tokens';

/** The dial's square is empty below its end labels, so the note overlaps it from this offset. */
const NOTE_TOP = 275;
const NOTE_HEIGHT = 18;

function getFittingScale({ width, height }: Size): number {
  return Math.min(width / DIAL_SIZE, (height - NOTE_HEIGHT) / NOTE_TOP, 1);
}

/** The dial with its limit note. In landscape it shrinks to fit its column. */
export function DialPanel(): ReactNode {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const { limit, isLimited } = useActiveBoost();
  const route = useProfileStore((state) => state.activeProfile.route);
  const [size, handleLayout] = useLayoutSize();

  const scale = isLandscape && size ? getFittingScale(size) : 1;
  return (
    <View onLayout={handleLayout} style={[styles.panel, isLandscape && styles.landscapePanel]}>
      {/* The key ends a drag in progress, so that one output's level never applies to the next. */}
      <Dial key={route} scale={scale} />
      <View style={[styles.note, { marginTop: (NOTE_TOP - DIAL_SIZE) * scale }]}>
        {isLimited && (
          <Note icon="shield-checkmark" message={t(`boost.limitedBy.${limit.reason}`)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', justifyContent: 'center' },
  landscapePanel: { flex: 1, marginHorizontal: -spacing.md },
  note: {
    minHeight: NOTE_HEIGHT,
    maxWidth: '100%',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
