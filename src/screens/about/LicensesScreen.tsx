import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

// Written on install by scripts/generateLicenses.ts.
import notices from './licenses.generated.json';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/sheet/Sheet';
import { SheetSection } from '../../components/sheet/SheetSection';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../theme/tokens';

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const [openNotice, setOpenNotice] = useState<(typeof notices)[number] | null>(null);
  return (
    <Screen>
      <StackHeader title={t('settings.licenses.title')} />
      <FlashList
        data={notices}
        keyExtractor={(notice) => notice.name}
        ListHeaderComponent={
          <Text variant="paragraph" color={colors.textMuted} style={styles.introduction}>
            {t('settings.licenses.introduction')}
          </Text>
        }
        renderItem={({ item: notice }) => (
          <ListRow
            title={notice.name}
            subtitle={notice.license}
            onPress={() => setOpenNotice(notice)}
          />
        )}
      />
      <Sheet
        isOpen={openNotice !== null}
        title={openNotice?.name}
        onClose={() => setOpenNotice(null)}
      >
        <SheetSection>
          <Text variant="paragraph" color={colors.textMuted}>
            {openNotice?.text || t('settings.licenses.fallback', { license: openNotice?.license })}
          </Text>
        </SheetSection>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { padding: spacing.lg },
});
