import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { NameSheet } from '../../components/sheet/NameSheet';
import { Text } from '../../components/Text';
import type { Playlist } from '../../domain/library/playlist';
import { usePlaylistStore } from '../../hooks/useStores';
import { colors, sizes, spacing } from '../../theme/tokens';

interface PlaylistNameProps {
  playlist: Playlist;
  isCentered: boolean;
}

/** The name with its Rename button. */
export function PlaylistName({ playlist, isCentered }: PlaylistNameProps): ReactNode {
  const { t } = useTranslation();
  const renamePlaylist = usePlaylistStore((state) => state.renamePlaylist);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={[styles.line, isCentered && styles.centeredLine]}>
      <Text
        variant="display"
        role="heading"
        isCentered={isCentered}
        numberOfLines={isCentered ? undefined : 1}
        style={styles.name}
      >
        {playlist.name}
      </Text>
      <IconButton
        icon="pencil"
        iconSize={18}
        color={colors.textMuted}
        label={t('playlists.rename')}
        onPress={() => setIsSheetOpen(true)}
      />
      <NameSheet
        isOpen={isSheetOpen}
        title={t('playlists.rename')}
        initialName={playlist.name}
        onSubmit={(name) => renamePlaylist(playlist.id, name)}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  // The padding balances the button, so that the text itself is centered.
  centeredLine: {
    justifyContent: 'center',
    marginHorizontal: spacing.sm,
    paddingLeft: sizes.touchTarget,
  },
  name: { flexShrink: 1, fontSize: 28 },
});
