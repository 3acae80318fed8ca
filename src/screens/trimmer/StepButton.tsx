import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { PressableRow } from '../../components/PressableRow';
import { DISABLED_OPACITY, radii, sizes } from '../../theme/tokens';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 50;

interface StepButtonProps {
  icon: IconName;
  label: string;
  disabled: boolean;
  onStep(): void;
}

/** Steps once when tapped and repeatedly while held. */
export function StepButton({ icon, label, disabled, onStep }: StepButtonProps): ReactNode {
  const [isRepeating, setIsRepeating] = useState(false);
  if (isRepeating && disabled) setIsRepeating(false);
  const handleRepeat = useEffectEvent(onStep);

  useEffect(() => {
    if (!isRepeating) return;
    const interval = setInterval(() => handleRepeat(), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRepeating]);

  return (
    <PressableRow
      aria-label={label}
      disabled={disabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onStep()}
      onLongPress={() => setIsRepeating(true)}
      onPressOut={() => setIsRepeating(false)}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon name={icon} />
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
