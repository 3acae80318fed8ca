import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UNITY_PERCENT } from '../../domain/sound/gain';
import { useBoostStore, useOtherAppsStore, useStores } from '../../hooks/useStores';
import { formatPercent } from '../../i18n/format';
import { Card } from '../Card';
import { ConfirmSheet } from '../sheet/ConfirmSheet';
import { SwitchRow } from '../SwitchRow';

/** Confirms the first level above 100% in an app run, from whichever screen requested it. */
export function BoostConfirmSheet(): ReactNode {
  const { t } = useTranslation();
  const { otherApps, toasts } = useStores();
  const pendingRequest = useBoostStore((state) => state.pendingRequest);
  const confirmBoost = useBoostStore((state) => state.confirmBoost);
  const cancelBoost = useBoostStore((state) => state.cancelBoost);
  const offersOtherApps = useOtherAppsStore((state) => state.status !== 'on');
  const [isOfferAccepted, setIsOfferAccepted] = useState(false);
  if (!pendingRequest && isOfferAccepted) setIsOfferAccepted(false);

  async function handleConfirm(): Promise<void> {
    confirmBoost();
    if (!isOfferAccepted) return;
    await otherApps.getState().setEnabled(true);
    // The card that reports a refusal may be scrolled out of view or on another tab.
    if (otherApps.getState().status === 'refused') {
      toasts.getState().showToast({ type: 'error', message: t('boost.otherApps.refused') });
    }
  }

  const currentPercent = pendingRequest?.currentPercent ?? UNITY_PERCENT;
  return (
    <ConfirmSheet
      isOpen={pendingRequest !== null}
      tone="warning"
      icon="ear-outline"
      title={t('boost.confirm.title')}
      message={t('boost.confirm.message')}
      cancelLabel={t('boost.confirm.cancel', { level: formatPercent(currentPercent) })}
      confirmLabel={t('boost.confirm.accept')}
      onCancel={cancelBoost}
      onConfirm={handleConfirm}
    >
      {offersOtherApps && (
        <Card>
          <SwitchRow
            icon="game-controller-outline"
            title={t('boost.confirm.otherApps')}
            subtitle={t('boost.otherApps.description')}
            isOn={isOfferAccepted}
            onChange={setIsOfferAccepted}
          />
        </Card>
      )}
    </ConfirmSheet>
  );
}
