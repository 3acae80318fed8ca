import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsActive } from 'react-native-reorderable-list';

import { DragHandle } from './DragHandle';
import type { Direction } from '../../domain/player/queue';
import type { TrackId } from '../../domain/track';
import { useLibraryStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { applyAlpha } from '../../theme/tokens';
import { getAdjustableProps } from '../slider/getAdjustableProps';
import { PlayableTrackRow } from '../track/PlayableTrackRow';

interface ReorderableTrackRowProps {
  trackId: TrackId;
  index: number;
  rowCount: number;
  height: number;
  isCurrent?: boolean;
  trailing?: ReactNode;
  onPlay(): void;
  onOpenMenu(): void;
  onMove(fromIndex: number, toIndex: number): void;
}

export function ReorderableTrackRow({
  index,
  rowCount,
  height,
  onMove,
  ...rowProps
}: ReorderableTrackRowProps): ReactNode {
  const { t } = useTranslation();
  const { accent, sheetBackground } = useTheme();
  const isDragged = useIsActive();
  const title = useLibraryStore((state) => state.getTrack(rowProps.trackId)?.title);

  const canMove = (direction: Direction): boolean =>
    index + direction >= 0 && index + direction < rowCount;

  function moveRow(direction: Direction): void {
    if (canMove(direction)) onMove(index, index + direction);
  }

  const moveActions = [
    ...(canMove(-1) ? [{ name: 'moveUp', label: t('common.moveUp') }] : []),
    ...(canMove(1) ? [{ name: 'moveDown', label: t('common.moveDown') }] : []),
  ];
  const handleProps = getAdjustableProps({
    label: t('playlists.reorder', { title }),
    valueText: t('playlists.position', { position: index + 1, total: rowCount }),
    onAdjust: moveRow,
  });
  const draggedStyle = {
    backgroundColor: sheetBackground,
    boxShadow: `0 0 16px ${applyAlpha(accent, 0.35)}`,
  };

  return (
    <View style={[styles.row, { height }, isDragged && draggedStyle]}>
      <PlayableTrackRow
        {...rowProps}
        leading={<DragHandle {...handleProps} />}
        accessibilityActions={moveActions}
        onAccessibilityAction={(event) =>
          moveRow(event.nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});
