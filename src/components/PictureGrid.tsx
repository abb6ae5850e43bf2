import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_CONTENT_WIDTH, space } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { FilteredList } from './FilteredList';
import { Stack } from './Stack';

const CELL_PADDING = space.sm / 2;
const MIN_TEXT_WIDTH_FOR_THREE_COLUMNS = 560;

function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  if (useIsLargeText()) {
    return 1;
  }
  return Math.min(width, MAX_CONTENT_WIDTH) / fontScale < MIN_TEXT_WIDTH_FOR_THREE_COLUMNS ? 2 : 3;
}

interface PictureGridProps<Item> {
  items: readonly Item[];
  renderCard: (item: Item) => ReactElement;
  /** Scrolls with the grid. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown instead of the cards when `items` is empty. */
  emptyState: ReactNode;
}

/** A recycling grid of `PictureCard`s. Use it in a `Screen` with `hasOwnScrolling`. */
export function PictureGrid<Item extends { id: string }>({
  items,
  renderCard,
  header,
  footer,
  emptyState,
}: PictureGridProps<Item>): ReactElement {
  const columnCount = useColumnCount();
  return (
    <FilteredList
      data={items}
      numColumns={columnCount}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
      ListHeaderComponent={<Stack style={styles.section}>{header}</Stack>}
      footer={footer ? <Stack style={styles.section}>{footer}</Stack> : null}
      ListEmptyComponent={<View style={styles.section}>{emptyState}</View>}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md - CELL_PADDING, paddingTop: space.xs, paddingBottom: space.xl * 2 },
  section: { padding: CELL_PADDING },
  cell: { flex: 1, padding: CELL_PADDING },
});
