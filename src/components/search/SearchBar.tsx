import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { applyAlpha, colors, radii, sizes, spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

export interface SearchProps {
  subject: 'tracks' | 'albums' | 'playlists' | 'favorites';
  query: string;
  onChangeQuery(query: string): void;
}

export interface SearchBarProps extends SearchProps {
  totalCount: number;
  /** Buttons beside the field. */
  actions?: ReactNode;
}

export function SearchBar({
  subject,
  query,
  onChangeQuery,
  totalCount,
  actions,
}: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const label = t(`library.search.${subject}`, { count: totalCount });
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <TextInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={accent}
          selectionColor={applyAlpha(accent, 0.4)}
          autoCapitalize="none"
          autoCorrect={false}
          disableFullscreenUI
          maxFontSizeMultiplier={1.4}
          numberOfLines={1}
          returnKeyType="search"
          value={query}
          onChangeText={onChangeQuery}
          style={[styles.input, query !== '' && styles.inputWithQuery]}
        />
        <View style={styles.searchIcon}>
          <Icon name="search-outline" size={20} color={colors.textMuted} />
        </View>
        {query !== '' && (
          <IconButton
            icon="close-circle"
            iconSize={20}
            color={colors.textMuted}
            label={t('library.search.clear')}
            onPress={() => onChangeQuery('')}
          />
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  // The icon overlaps the input, so that a tap on it focuses the input.
  searchIcon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingLeft: sizes.touchTarget,
    paddingRight: spacing.lg,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
  },
  inputWithQuery: { paddingRight: 0 },
});
