import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { PlayerHeader } from './PlayerHeader';
import { Deck } from '../../components/deck/Deck';
import { STOPPED_MOTION } from '../../components/deck/deckMotion';
import { EmptyState } from '../../components/EmptyState';
import { spacing } from '../../theme/tokens';

const DECK_HEIGHT_FRACTION = 0.3;

export function NothingPlaying(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const motion = useSharedValue(STOPPED_MOTION);
  const deckSize = Math.round(useWindowDimensions().height * DECK_HEIGHT_FRACTION);
  return (
    <>
      <PlayerHeader />
      <EmptyState
        illustration={
          <View style={styles.deck}>
            <Deck deckStyle="vinyl" size={deckSize} track={undefined} motion={motion} />
          </View>
        }
        title={t('player.empty.title')}
        message={t('player.empty.message')}
        action={{
          label: t('player.empty.openLibrary'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Library' }),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  deck: { marginBottom: spacing.md },
});
