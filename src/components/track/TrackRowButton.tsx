import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme/tokens';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';

interface TrackRowButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** The button at the end of a track row. Its margin leaves room for the fast-scroll thumb. */
export function TrackRowButton(props: TrackRowButtonProps): ReactNode {
  return (
    <View style={styles.frame}>
      <IconButton iconSize={20} color={colors.textMuted} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginRight: spacing.sm },
});
