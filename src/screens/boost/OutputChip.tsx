import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OutputOptions } from './OutputOptions';
import { Chip } from '../../components/Chip';
import { ROUTE_ICONS } from '../../components/routeIcons';
import { Sheet } from '../../components/sheet/Sheet';
import { useProfileLabels } from '../../components/sound/useProfileLabels';
import { useProfileStore } from '../../hooks/useStores';
import { joinDetails } from '../../i18n/format';

/** Shows the route and its preset, and opens the output sheet. */
export function OutputChip(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfileStore((state) => state.activeProfile);
  const { routeName, presetName } = useProfileLabels(profile);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = joinDetails(routeName, presetName);

  function openProfile(): void {
    setIsSheetOpen(false);
    navigation.navigate('Tabs', {
      screen: 'Settings',
      // `initial: false` keeps the Settings list under the profile when that tab has not opened yet.
      params: { screen: 'Profile', params: { outputRoute: profile.route }, initial: false },
    });
  }

  return (
    <>
      <Chip
        label={summary}
        accessibilityLabel={t('boost.output.open', { summary })}
        leadingIcon={ROUTE_ICONS[profile.route]}
        numberOfLines={2}
        onPress={() => setIsSheetOpen(true)}
        style={styles.chip}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('boost.output.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <OutputOptions onEditProfile={openProfile} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
