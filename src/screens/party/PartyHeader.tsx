import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StrobeBackdrop } from './StrobeBackdrop';
import { IconButton } from '../../components/IconButton';
import { StackHeader } from '../../components/StackHeader';

export function PartyHeader({ onHideControls }: { onHideControls(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StrobeBackdrop>
      <StackHeader
        title={t('party.title')}
        leading={
          <IconButton
            icon="close"
            iconSize={24}
            label={t('common.close')}
            onPress={navigation.goBack}
          />
        }
        trailing={
          <IconButton
            icon="eye-off-outline"
            label={t('party.hideControls')}
            onPress={onHideControls}
          />
        }
      />
    </StrobeBackdrop>
  );
}
