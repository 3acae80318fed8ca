import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { ListRow } from '../../components/ListRow';
import { Slider } from '../../components/slider/Slider';
import { Note } from '../../components/sound/Note';
import { useBoostDrag } from '../../components/sound/useBoostDrag';
import { Text } from '../../components/Text';
import {
  BOOST_RANGE,
  getBoostLimit,
  getEffectivePercent,
  isBoostLimited,
  UNITY_PERCENT,
} from '../../domain/sound/gain';
import type { OutputProfile } from '../../domain/sound/profile';
import { useSettingsStore } from '../../hooks/useStores';
import { formatPercent } from '../../i18n/format';
import { colors, spacing } from '../../theme/tokens';

export function DefaultBoostSlider({ profile }: { profile: OutputProfile }): ReactNode {
  const { t } = useTranslation();
  const limit = useSettingsStore(useShallow((state) => getBoostLimit(state, profile.route)));
  const percent = getEffectivePercent(profile.boostPercent, limit);
  const { moveDrag, endDrag } = useBoostDrag(profile.route);
  const [requestedPercent, setRequestedPercent] = useState<number | null>(null);

  function handleChange(nextPercent: number): void {
    setRequestedPercent(nextPercent);
    moveDrag(nextPercent);
  }

  const percentColor = percent > UNITY_PERCENT ? colors.warning : colors.text;
  return (
    <>
      <ListRow
        icon="volume-high-outline"
        title={t('boost.profile.defaultBoost')}
        subtitle={t('boost.profile.defaultBoostDescription')}
        trailing={
          <Text
            variant="section"
            color={percentColor}
            isTabular
            aria-hidden
            maxFontSizeMultiplier={1.2}
          >
            {formatPercent(percent)}
          </Text>
        }
      />
      <Slider
        label={t('boost.profile.defaultBoost')}
        value={percent}
        valueText={formatPercent(percent)}
        range={BOOST_RANGE}
        accessibilityStep={5}
        onChange={handleChange}
        onCommit={endDrag}
        style={styles.slider}
      />
      {isBoostLimited(profile.boostPercent, requestedPercent, limit) && (
        <Note isInCard icon="shield-checkmark" message={t(`boost.limitedBy.${limit.reason}`)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  slider: { marginTop: -spacing.sm, marginHorizontal: spacing.md },
});
