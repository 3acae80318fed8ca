import type { ViewProps } from 'react-native';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableOptions {
  label: string;
  valueText: string;
  disabled?: boolean;
  onAdjust(direction: 1 | -1): void;
}

/** Returns the props that let a screen reader announce a view as a slider and step its value. */
export function getAdjustableProps({
  label,
  valueText,
  disabled = false,
  onAdjust,
}: AdjustableOptions): ViewProps {
  return {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    // Android accepts only integers as aria-valuenow and announces them as a percentage.
    'aria-valuetext': valueText,
    'aria-disabled': disabled,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      if (!disabled) onAdjust(actionName === 'increment' ? 1 : -1);
    },
  };
}
