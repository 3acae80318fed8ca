import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G, Path } from 'react-native-svg';

import { DialLayer } from './DialLayer';
import { createRadialPath } from './dialLayout';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { getDialAngleDegrees, getDialPoint } from '../../../domain/sound/dial';
import { BOOST_RANGE } from '../../../domain/sound/gain';
import { formatInteger } from '../../../i18n/format';
import { colors } from '../../../theme/tokens';

const SCALE_PERCENTS = [0, 50, 100, 150, 200];
const LABEL_RADIUS = 152;
const LINE_RADII = [102, 140] as const;
/** Labels closer together than this would overlap. */
const LABEL_SPACING_PERCENT = 15;

interface LabelAnchorProps {
  percent: number;
  rotationDegrees?: number;
  children: ReactNode;
}

function LabelAnchor({ percent, rotationDegrees = 0, children }: LabelAnchorProps): ReactNode {
  const { x, y } = getDialPoint(percent, LABEL_RADIUS);
  const transform = [{ translateX: x }, { translateY: y }, { rotate: `${rotationDegrees}deg` }];
  return <View style={[styles.anchor, { transform }]}>{children}</View>;
}

/** Returns the rotation that aligns a label with the ring without turning it upside down. */
function getLabelRotationDegrees(percent: number): number {
  // At the end of the scale, a rotated label would reach into the limit note.
  if (percent === BOOST_RANGE.max) return 0;
  const angleDegrees = getDialAngleDegrees(percent);
  return angleDegrees > 90 ? angleDegrees - 180 : angleDegrees;
}

function isClearOf(percent: number, otherPercent: number | null): boolean {
  return otherPercent === null || Math.abs(percent - otherPercent) >= LABEL_SPACING_PERCENT;
}

interface DialMarkersProps {
  ceilingPercent: number;
  /** Null unless a hearing limit is active. */
  hearingLimitPercent: number | null;
}

/** The limit lines and the labels around the ring. A limit's label replaces one that it overlaps. */
export const DialMarkers = memo(function DialMarkers({
  ceilingPercent,
  hearingLimitPercent,
}: DialMarkersProps): ReactNode {
  const { t } = useTranslation();
  const scalePercents = SCALE_PERCENTS.filter(
    (percent) => isClearOf(percent, ceilingPercent) && isClearOf(percent, hearingLimitPercent),
  );
  return (
    <>
      <DialLayer>
        <G strokeWidth={2.5} strokeLinecap="round">
          <Path d={createRadialPath(ceilingPercent, ...LINE_RADII)} stroke={colors.danger} />
          {hearingLimitPercent !== null && (
            <Path
              d={createRadialPath(hearingLimitPercent, ...LINE_RADII)}
              stroke={colors.warning}
            />
          )}
        </G>
      </DialLayer>
      {scalePercents.map((percent) => (
        <LabelAnchor key={percent} percent={percent}>
          <Text variant="secondary" color={colors.textMuted} allowFontScaling={false}>
            {formatInteger(percent)}
          </Text>
        </LabelAnchor>
      ))}
      {isClearOf(ceilingPercent, hearingLimitPercent) && (
        <LabelAnchor
          percent={ceilingPercent}
          rotationDegrees={getLabelRotationDegrees(ceilingPercent)}
        >
          <Text variant="secondary" weight="medium" color={colors.danger} allowFontScaling={false}>
            {t('boost.ceiling')}
          </Text>
        </LabelAnchor>
      )}
      {hearingLimitPercent !== null && (
        <LabelAnchor percent={hearingLimitPercent}>
          <Icon name="ear" size={16} color={colors.warning} />
        </LabelAnchor>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  anchor: { position: 'absolute' },
});
