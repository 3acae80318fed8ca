import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { getSelectedRateHz, MAX_SLOW_RATE_HZ } from '../../domain/party/strobe';
import { usePartyStore } from '../../hooks/useStores';

/** The photosensitivity warning and the second confirmation for a fast rate. */
export function StrobeSheets(): ReactNode {
  const { t } = useTranslation();
  const strobe = usePartyStore((state) => state.strobe);
  const sendStrobeEvent = usePartyStore((state) => state.sendStrobeEvent);
  const isRaisingRate = strobe.status === 'confirmingFastRate';
  const rate = getSelectedRateHz(strobe);
  return (
    <>
      <ConfirmSheet
        isOpen={strobe.status === 'confirmingStart'}
        tone="warning"
        icon="flash-outline"
        title={t('party.warning.title')}
        message={t('party.warning.message')}
        confirmLabel={t('party.warning.confirm')}
        onConfirm={() => sendStrobeEvent({ type: 'confirmStart' })}
        onCancel={() => sendStrobeEvent({ type: 'cancel' })}
      />
      <ConfirmSheet
        isOpen={strobe.status === 'confirmingFastStart' || isRaisingRate}
        tone="danger"
        icon="warning-outline"
        title={t('party.fastWarning.title', { limit: MAX_SLOW_RATE_HZ })}
        message={t('party.fastWarning.message', { rate })}
        confirmLabel={t('party.fastWarning.confirm', { rate })}
        cancelLabel={
          isRaisingRate ? t('party.fastWarning.cancel', { rate: strobe.rateHz }) : undefined
        }
        onConfirm={() => sendStrobeEvent({ type: 'confirmFastRate' })}
        onCancel={() => sendStrobeEvent({ type: 'cancel' })}
      />
    </>
  );
}
