import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type DerivedValue, useDerivedValue, withSpring } from 'react-native-reanimated';

import { formatFrequency } from './formatFrequency';
import { ResponseCurve } from './ResponseCurve';
import { SpectrumBars } from './SpectrumBars';
import { Slider } from '../../components/slider/Slider';
import { BAND_FREQUENCIES_HZ, BAND_GAIN_RANGE } from '../../domain/sound/equalizer';
import { computeResponseCurveDb, getBandPointIndex } from '../../domain/sound/responseCurve';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useEqualizerStore } from '../../hooks/useStores';
import { formatSignedDecimal } from '../../i18n/format';

const CURVE_SPRING = { mass: 1, stiffness: 700, damping: 42 };

interface BandSliderProps {
  bandIndex: number;
  label: string;
  gainDb: number;
  curveDb: DerivedValue<number[]>;
  disabled: boolean;
}

function BandSlider({ bandIndex, label, gainDb, curveDb, disabled }: BandSliderProps): ReactNode {
  const { t } = useTranslation();
  const setBandGain = useEqualizerStore((state) => state.setBandGain);
  const pointIndex = getBandPointIndex(bandIndex);
  // The thumb follows its point of the curve, so the two stay joined during an animation.
  const thumbGainDb = useDerivedValue(() => curveDb.get()[pointIndex] ?? 0);
  return (
    <Slider
      orientation="vertical"
      label={label}
      value={gainDb}
      valueText={t('common.decibels', { value: formatSignedDecimal(gainDb) })}
      animatedValue={thumbGainDb}
      range={BAND_GAIN_RANGE}
      origin={0}
      disabled={disabled}
      onChange={(nextGainDb) => setBandGain(bandIndex, nextGainDb)}
      style={styles.slider}
    />
  );
}

interface BandPlotProps {
  gainsDb: readonly number[];
  disabled: boolean;
}

/** The five sliders over the response curve and the live spectrum. */
export function BandPlot({ gainsDb, disabled }: BandPlotProps): ReactNode {
  const { t } = useTranslation();
  const [plotSize, handleLayout] = useLayoutSize();
  const targetCurveDb = useMemo(() => computeResponseCurveDb(gainsDb), [gainsDb]);
  const curveDb = useDerivedValue(() => withSpring(targetCurveDb, CURVE_SPRING));

  return (
    <View testID="band-plot" onLayout={handleLayout} style={styles.plot}>
      {plotSize && !disabled && (
        <View style={styles.backdrop}>
          <SpectrumBars plotSize={plotSize} />
          <ResponseCurve plotSize={plotSize} curveDb={curveDb} />
        </View>
      )}
      {BAND_FREQUENCIES_HZ.map((frequencyHz, bandIndex) => (
        <BandSlider
          key={frequencyHz}
          bandIndex={bandIndex}
          label={formatFrequency(frequencyHz, t)}
          gainDb={gainsDb[bandIndex] ?? 0}
          curveDb={curveDb}
          disabled={disabled}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, flexDirection: 'row' },
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  slider: { flex: 1 },
});
