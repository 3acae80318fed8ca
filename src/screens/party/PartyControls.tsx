import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { PaletteRow } from './PaletteRow';
import { useIsStrobeFlashing } from './useIsStrobeFlashing';
import { Card } from '../../components/Card';
import { SliderGroup } from '../../components/slider/SliderGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { INTENSITY_RANGE } from '../../domain/party/party';
import { getSelectedRateHz, STROBE_RATE_RANGE } from '../../domain/party/strobe';
import { usePartyStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { formatPercent } from '../../i18n/format';

export function PartyControls(): ReactNode {
  const { t } = useTranslation();
  const { sheetBackground } = useTheme();
  const isFlashing = useIsStrobeFlashing();
  const selectedRateHz = usePartyStore((state) => getSelectedRateHz(state.strobe));
  const intensity = usePartyStore((state) => state.intensity);
  const shakeToggle = usePartyStore((state) => state.shakeToggle);
  const sendStrobeEvent = usePartyStore((state) => state.sendStrobeEvent);
  const setIntensity = usePartyStore((state) => state.setIntensity);
  const setShakeToggle = usePartyStore((state) => state.setShakeToggle);
  return (
    <Card style={[styles.card, { backgroundColor: sheetBackground }]}>
      <ScrollView persistentScrollbar>
        <SwitchRow
          icon="flash-outline"
          title={t('party.strobe')}
          subtitle={t(isFlashing ? 'common.on' : 'common.off')}
          isOn={isFlashing}
          onChange={() => sendStrobeEvent({ type: 'toggle' })}
        />
        <SliderGroup
          sliders={[
            {
              label: t('party.rate'),
              value: selectedRateHz,
              valueText: t('party.hertz', { value: selectedRateHz }),
              range: STROBE_RATE_RANGE,
              isTapEnabled: true,
              onChange: (rateHz) => sendStrobeEvent({ type: 'setRate', rateHz }),
            },
            {
              label: t('party.intensity'),
              value: intensity,
              valueText: formatPercent(intensity),
              range: INTENSITY_RANGE,
              isTapEnabled: true,
              onChange: setIntensity,
            },
          ]}
        />
        <PaletteRow />
        <SwitchRow
          icon="phone-portrait-outline"
          title={t('party.shake.title')}
          subtitle={t('party.shake.subtitle')}
          isOn={shakeToggle}
          onChange={setShakeToggle}
        />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
});
