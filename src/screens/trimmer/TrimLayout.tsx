import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { spacing } from '../../theme/tokens';

interface TrimLayoutProps {
  summary: ReactNode;
  editor: ReactNode;
  options: ReactNode;
  actions: ReactNode;
}

/** One column in portrait and two in landscape. It scrolls only with large fonts. */
export function TrimLayout({ summary, editor, options, actions }: TrimLayoutProps): ReactNode {
  const isLandscape = useIsLandscape();
  return (
    <ScrollView contentContainerStyle={[styles.content, isLandscape && styles.landscapeContent]}>
      <View style={[styles.editorColumn, isLandscape && styles.landscapeEditorColumn]}>
        {!isLandscape && summary}
        {editor}
        {!isLandscape && options}
      </View>
      <View style={isLandscape && styles.landscapeActionColumn}>
        {isLandscape && summary}
        {isLandscape && options}
        <View style={styles.actions}>{actions}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  editorColumn: { flexGrow: 1, gap: spacing.md },
  actions: { marginTop: 'auto' },
  landscapeContent: { flexDirection: 'row' },
  landscapeEditorColumn: { flexGrow: 1.4, flexBasis: 0 },
  landscapeActionColumn: { flex: 1, gap: spacing.md },
});
