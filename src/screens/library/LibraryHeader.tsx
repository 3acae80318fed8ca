import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentTabs, type SegmentTabsProps } from './SegmentTabs';
import { useRescan } from './useRescan';
import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { spacing } from '../../theme/tokens';

/** The title, Rescan and the segments. In landscape they share one line. */
export function LibraryHeader(tabsProps: SegmentTabsProps): ReactNode {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const rescan = useRescan();
  const tabs = (
    <View style={isLandscape ? styles.inlineTabs : styles.stackedTabs}>
      <SegmentTabs {...tabsProps} />
    </View>
  );
  return (
    <>
      <TabHeader
        title={t('common.tabs.library')}
        trailing={
          <>
            {isLandscape && tabs}
            <View style={styles.rescan}>
              <IconButton
                icon="refresh-outline"
                label={t('library.scan.rescan')}
                onPress={rescan}
              />
            </View>
          </>
        }
      />
      {!isLandscape && tabs}
    </>
  );
}

const styles = StyleSheet.create({
  inlineTabs: { flex: 1, marginTop: spacing.lg },
  stackedTabs: { marginTop: -spacing.sm },
  rescan: { marginRight: -spacing.md },
});
