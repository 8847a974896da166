import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { ACTION_BUTTON_CLEARANCE } from '@/components/ui/ActionButton';
import { COLORS, MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useIsTablet } from '@/hooks/app/useIsTablet';
import { useGrowingList } from '@/hooks/sheets/useGrowingList';
import { useSheetActions } from '@/hooks/sheets/useSheetActions';
import type { SheetSummary } from '@/types/document';

import { SheetRow } from './SheetRow';

const ROW_PADDING = 10;
const PHONE_THUMBNAIL_SIZE = 92;
const TABLET_THUMBNAIL_RATIO = 0.18;
/** A row's three labels at the default text size, with a name of two lines. */
const LABELS_HEIGHT = 88;
const MIN_TWO_COLUMN_WIDTH = 640;
/** Mounting 200 sortable cards at once would block touches for half a second. */
const MOUNT_BATCH_SIZE = 40;

interface SheetListProps {
  projectId: string;
  sheets: readonly SheetSummary[];
}

/**
 * The sortable grid is not virtualized, so rows that are far from the screen are empty cards. The
 * dragged row keeps its content, because its handle owns the gesture.
 */
export function SheetList({ projectId, sheets }: SheetListProps): ReactElement {
  const { moveSheet } = useSheetActions(projectId);
  const mountedSheets = useGrowingList(sheets, MOUNT_BATCH_SIZE);
  const isTablet = useIsTablet();
  const { width, height, fontScale } = useWindowDimensions();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [pageIndex, setPageIndex] = useState(0);
  const [draggedId, setDraggedId] = useState<string | null>(null);
  // The grid keeps a dragged order while `sheets` is unchanged, so a failed move remounts it.
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  const columnCount = width >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
  const thumbnailSize = isTablet
    ? Math.round(width * TABLET_THUMBNAIL_RATIO)
    : PHONE_THUMBNAIL_SIZE;
  const rowHeight =
    Math.max(thumbnailSize, LABELS_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE)) + 2 * ROW_PADDING;
  const pageSheetCount = (height / (rowHeight + SPACING.sm)) * columnCount;
  const startIndex = (pageIndex - 1) * pageSheetCount;
  const endIndex = (pageIndex + 2) * pageSheetCount;
  const lastIndex = sheets.length - 1;

  const renderItem = useCallback<SortableGridRenderItem<SheetSummary>>(
    ({ item, index }) => (
      <View style={[styles.card, { height: rowHeight }]}>
        {((index >= startIndex && index < endIndex) || item.id === draggedId) && (
          <SheetRow
            projectId={projectId}
            sheet={item}
            thumbnailSize={thumbnailSize}
            index={index}
            isLast={index === lastIndex}
          />
        )}
      </View>
    ),
    [projectId, startIndex, endIndex, draggedId, lastIndex, rowHeight, thumbnailSize],
  );

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      scrollEventThrottle={16}
      contentContainerStyle={styles.content}
      onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.y / height))}
    >
      <Sortable.Grid
        key={failedMoveCount}
        customHandle
        data={mountedSheets}
        renderItem={renderItem}
        columns={columnCount}
        rowGap={SPACING.sm}
        columnGap={SPACING.sm}
        scrollableRef={scrollViewRef}
        overDrag={columnCount === 1 ? 'vertical' : 'both'}
        dragActivationDelay={0}
        activeItemScale={1.02}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
        itemsLayoutTransitionMode="reorder"
        onDragStart={({ key }) => setDraggedId(key)}
        onDragEnd={async ({ fromIndex, toIndex }) => {
          if (!(await moveSheet(fromIndex, toIndex))) setFailedMoveCount((count) => count + 1);
        }}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: ACTION_BUTTON_CLEARANCE },
  card: {
    paddingLeft: ROW_PADDING,
    paddingRight: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.surface,
  },
});
