import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { BandsCard } from './BandsCard';
import { PresetChips } from './PresetChips';
import { SavePresetButton } from './SavePresetButton';
import { StrengthCard } from './StrengthCard';
import { ScalingPressable } from '../../components/ScalingPressable';
import { Screen } from '../../components/Screen';
import { SplitLayout } from '../../components/sound/SplitLayout';
import { SwitchIndicator } from '../../components/SwitchIndicator';
import { TabHeader } from '../../components/TabHeader';
import { useHasLargeFont } from '../../hooks/useHasLargeFont';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useSettingsStore } from '../../hooks/useStores';
import { sizes } from '../../theme/tokens';

/** In a narrower window, five touch targets do not fit beside the second column. */
const MIN_SPLIT_WINDOW_WIDTH = 760;

export function EqualizerScreen(): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const hasLargeFont = useHasLargeFont();
  // A large font makes the bands card taller than its pane, which does not scroll.
  const isSplit = useIsLandscape() && width >= MIN_SPLIT_WINDOW_WIDTH && !hasLargeFont;
  const eqEnabled = useSettingsStore((state) => state.eqEnabled);
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.equalizer')}
        trailing={
          <ScalingPressable
            role="switch"
            aria-label={t('common.tabs.equalizer')}
            aria-checked={eqEnabled}
            onPress={() => updateSettings({ eqEnabled: !eqEnabled })}
            style={styles.switch}
          >
            <SwitchIndicator isOn={eqEnabled} />
          </ScalingPressable>
        }
      />
      <SplitLayout isSplit={isSplit} mainContent={<BandsCard disabled={!eqEnabled} />}>
        <PresetChips disabled={!eqEnabled} />
        <StrengthCard disabled={!eqEnabled} />
        <SavePresetButton disabled={!eqEnabled} />
      </SplitLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  switch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
