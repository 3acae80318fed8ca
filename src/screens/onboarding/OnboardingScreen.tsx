import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OnboardingPage } from './OnboardingPage';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useScanStore, useSettingsStore } from '../../hooks/useStores';
import { formatPercent } from '../../i18n/format';

function WarningPage(): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <OnboardingPage
      pageIndex={0}
      icon="ear-outline"
      isWarning
      title={t('onboarding.warning.title')}
      message={t('common.hearingWarning')}
      primaryAction={{
        label: t('onboarding.warning.accept'),
        onPress: () => updateSettings({ warningAccepted: true }),
      }}
    >
      <ListRow icon="trending-up-outline" title={t('onboarding.warning.startLow')} />
      <ListRow icon="time-outline" title={t('onboarding.warning.takeBreaks')} />
    </OnboardingPage>
  );
}

function ProtectionPage({ onDone }: { onDone(): void }): ReactNode {
  const { t } = useTranslation();
  const hearingLimit = useSettingsStore((state) => state.hearingLimit);
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  function answerOffer(hearingProtection: boolean): void {
    updateSettings({ hearingProtection });
    onDone();
  }

  return (
    <OnboardingPage
      pageIndex={1}
      icon="shield-checkmark-outline"
      title={t('onboarding.protection.title')}
      message={t('onboarding.protection.message', { limit: formatPercent(hearingLimit) })}
      primaryAction={{ label: t('onboarding.protection.accept'), onPress: () => answerOffer(true) }}
      secondaryAction={{ label: t('onboarding.notNow'), onPress: () => answerOffer(false) }}
    >
      <ListRow icon="volume-medium-outline" title={t('onboarding.protection.earphonesOnly')} />
      <ListRow icon="settings-outline" title={t('onboarding.protection.adjustable')} />
    </OnboardingPage>
  );
}

function PermissionPage(): ReactNode {
  const { t } = useTranslation();
  const requestPermission = useScanStore((state) => state.requestPermission);
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  async function completeOnboarding(): Promise<void> {
    await requestPermission();
    updateSettings({ onboardingCompleted: true });
  }

  return (
    <OnboardingPage
      pageIndex={2}
      icon="musical-notes-outline"
      title={t('onboarding.permission.title')}
      message={t('onboarding.permission.message')}
      primaryAction={{ label: t('onboarding.permission.accept'), onPress: completeOnboarding }}
    >
      <ListRow icon="cloud-offline-outline" title={t('onboarding.permission.offline')} />
      <ListRow icon="lock-closed-outline" title={t('onboarding.permission.private')} />
    </OnboardingPage>
  );
}

export function OnboardingScreen(): ReactNode {
  const warningAccepted = useSettingsStore((state) => state.warningAccepted);
  const [isOfferAnswered, setIsOfferAnswered] = useState(false);

  function renderPage(): ReactNode {
    if (!warningAccepted) return <WarningPage />;
    if (!isOfferAnswered) return <ProtectionPage onDone={() => setIsOfferAnswered(true)} />;
    return <PermissionPage />;
  }

  return <Screen>{renderPage()}</Screen>;
}
