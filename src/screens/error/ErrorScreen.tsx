import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

interface ErrorScreenProps {
  cause: 'databaseError' | 'renderError';
  onRetry(): void;
}

export function ErrorScreen({ cause, onRetry }: ErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={cause === 'databaseError' ? 'server-outline' : 'alert-circle-outline'}
        title={t(`common.${cause}.title`)}
        message={t(`common.${cause}.message`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
