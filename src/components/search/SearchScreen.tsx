import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../Screen';

/** A screen whose content ends above the keyboard. Android does not resize an edge-to-edge window. */
export function SearchScreen({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  // The search field keeps its focus when another screen or tab covers it.
  useFocusEffect(useCallback(() => () => Keyboard.dismiss(), []));
  return (
    <Screen>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top}
        style={styles.content}
      >
        {children}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
