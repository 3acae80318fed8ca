import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveBoost } from './useActiveBoost';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ROUTE_ICONS } from '../../components/routeIcons';
import { SheetOption } from '../../components/sheet/SheetOption';
import { SheetSection } from '../../components/sheet/SheetSection';
import { InUseBadge } from '../../components/sound/InUseBadge';
import { OptionGroup } from '../../components/sound/OptionGroup';
import { useProfileLabels } from '../../components/sound/useProfileLabels';
import { useProfileStore } from '../../hooks/useStores';
import { formatPercent, joinDetails } from '../../i18n/format';

const BLUETOOTH_ROUTES = ['earbuds', 'bluetooth'] as const;

function DeviceTypeOptions(): ReactNode {
  const { t } = useTranslation();
  const activeRoute = useProfileStore((state) => state.activeProfile.route);
  const setBluetoothSpeaker = useProfileStore((state) => state.setBluetoothSpeaker);
  return (
    <OptionGroup title={t('boost.output.deviceType')}>
      {BLUETOOTH_ROUTES.map((route) => (
        <SheetOption
          key={route}
          icon={ROUTE_ICONS[route]}
          label={t(`common.routes.${route}`)}
          description={t(`boost.output.protection.${route}`)}
          isSelected={route === activeRoute}
          onPress={() => setBluetoothSpeaker(route === 'bluetooth')}
        />
      ))}
    </OptionGroup>
  );
}

export function OutputOptions({ onEditProfile }: { onEditProfile(): void }): ReactNode {
  const { t } = useTranslation();
  const device = useProfileStore((state) => state.device);
  const profile = useProfileStore((state) => state.activeProfile);
  const { routeName, presetName, profileCaption } = useProfileLabels(profile);
  const { percent } = useActiveBoost();

  // Android reports the phone's model as the name of its speaker and of its headphone jack.
  const isWireless = device.type === 'bluetooth' || device.type === 'hearingAid';
  const deviceName = isWireless && device.name !== '' ? device.name : routeName;
  return (
    <>
      <SheetSection>
        <Card>
          <ListRow
            icon={ROUTE_ICONS[profile.route]}
            title={deviceName}
            subtitle={joinDetails(formatPercent(percent), presetName)}
            trailing={<InUseBadge />}
          />
          <ListRow
            icon="options-outline"
            title={t('boost.output.editProfile')}
            subtitle={profileCaption}
            onPress={onEditProfile}
          />
        </Card>
      </SheetSection>
      {device.type === 'bluetooth' && <DeviceTypeOptions />}
    </>
  );
}
