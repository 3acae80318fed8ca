import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';

/** Replaces a screen whose album or playlist no longer exists. */
export function MissingItemScreen({ itemType }: { itemType: 'album' | 'playlist' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader />
      <EmptyState
        icon={itemType === 'album' ? 'albums-outline' : 'list-outline'}
        title={t(`library.missing.${itemType}.title`)}
        message={t(`library.missing.${itemType}.message`)}
        action={{ label: t('library.missing.action'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
