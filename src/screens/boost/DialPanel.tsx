import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dial } from './dial/Dial';
import { DIAL_SIZE, FACE_RADIUS } from './dial/dialLayout';
import { useActiveBoost } from './useActiveBoost';
import { Note } from '../../components/sound/Note';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { type Size, useLayoutSize } from '../../hooks/useLayoutSize';
import { useProfileStore } from '../../hooks/useStores';

/** The note occupies the dial's gap: below the face and between the scale's end labels. */
const NOTE_TOP = DIAL_SIZE / 2 + FACE_RADIUS;
const NOTE_WIDTH = 190;
const NOTE_HEIGHT = 32;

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
  const noteFrame = { width: NOTE_WIDTH * scale, marginTop: (NOTE_TOP - DIAL_SIZE) * scale };
  return (
    <View onLayout={handleLayout} style={[styles.panel, isLandscape && styles.fill]}>
      {/* The key ends a drag in progress, so that one output's level never applies to the next. */}
      <Dial key={route} scale={scale} />
      <View style={[styles.note, noteFrame]}>
        {isLimited && (
          <Note icon="shield-checkmark" message={t(`boost.limitedBy.${limit.reason}`)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
  note: {
    minHeight: NOTE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
