import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EdgeGlow } from './EdgeGlow';
import { PartyControls } from './PartyControls';
import { PartyHeader } from './PartyHeader';
import { PartyTransport } from './PartyTransport';
import { PartyVisualizer } from './PartyVisualizer';
import { ShowControlsOverlay } from './ShowControlsOverlay';
import { StrobeFlash } from './StrobeFlash';
import { StrobeSheets } from './StrobeSheets';
import { useIsStrobeFlashing } from './useIsStrobeFlashing';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { usePartyStore } from '../../hooks/useStores';
import { colors, sizes, spacing } from '../../theme/tokens';

const MIN_MAIN_PANE_HEIGHT = 200;
const SIDE_PANE_WIDTH = 350;
/** Each side's padding is the larger of its inset and the padding that clears the edge glow. */
const SAFE_AREA_EDGES = {
  top: 'maximum',
  right: 'maximum',
  bottom: 'maximum',
  left: 'maximum',
} as const;

/** Reports the screen as open from its focus until it blurs or starts to leave. */
function useScreenOpenReport(): void {
  const navigation = useNavigation();
  const setScreenOpen = usePartyStore((state) => state.setScreenOpen);
  useFocusEffect(
    useCallback(() => {
      setScreenOpen(true);
      const removeListener = navigation.addListener('beforeRemove', () => setScreenOpen(false));
      return () => {
        removeListener();
        setScreenOpen(false);
      };
    }, [navigation, setScreenOpen]),
  );
}

export function PartyScreen(): ReactNode {
  const isLandscape = useIsLandscape();
  const isFlashing = useIsStrobeFlashing();
  const sendStrobeEvent = usePartyStore((state) => state.sendStrobeEvent);
  const [showsControls, setShowsControls] = useState(true);
  useScreenOpenReport();

  function handleOverlayPress(): void {
    sendStrobeEvent({ type: 'stop' });
    setShowsControls(true);
  }

  return (
    <View style={styles.screen}>
      <StatusBar hidden style="light" />
      <EdgeGlow />
      {isFlashing && <StrobeFlash />}
      <SafeAreaView edges={SAFE_AREA_EDGES} style={[styles.content, isLandscape && styles.row]}>
        <View style={[styles.mainPane, !showsControls && styles.aboveHint]}>
          {showsControls && <PartyHeader onHideControls={() => setShowsControls(false)} />}
          <PartyVisualizer />
          {showsControls && isLandscape && <PartyTransport />}
        </View>
        {showsControls && (
          <View style={[styles.controlsPane, isLandscape && styles.sidePane]}>
            <PartyControls />
            {!isLandscape && <PartyTransport />}
          </View>
        )}
      </SafeAreaView>
      {!showsControls && <ShowControlsOverlay onPress={handleOverlayPress} />}
      <StrobeSheets />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  content: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xl,
  },
  row: { flexDirection: 'row', paddingHorizontal: spacing.xxl },
  mainPane: { flex: 1, minHeight: MIN_MAIN_PANE_HEIGHT, gap: spacing.xs },
  aboveHint: { marginBottom: sizes.largeButton },
  controlsPane: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    maxHeight: '100%',
    alignSelf: 'center',
    gap: spacing.md,
  },
  sidePane: { width: SIDE_PANE_WIDTH },
});
