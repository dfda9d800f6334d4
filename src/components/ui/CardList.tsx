import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { borderWidths, createThemedStyles, radius, spacing } from '../../styles';
import { SectionHeader } from './SectionHeader';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

export interface CardListSection<Item> {
  key: string;
  title?: string;
  /** Trailing text of the section header, such as a count. */
  detail?: string;
  /** A section without items is not rendered. */
  items: readonly Item[];
}

interface CardListProps<Item> {
  sections: readonly CardListSection<Item>[];
  getItemKey: (item: Item) => string;
  /** Row components are recycled, so they must not keep per-item state. */
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list, above the first section. */
  header?: ReactNode;
  /** Rendered when no section has items: an EmptyState, ErrorState or ListSkeleton. */
  empty?: ReactElement;
  footer?: ReactNode;
  onRefresh?: RefreshHandler;
  onEndReached?: () => void;
  testID?: string;
}

type Entry<Item> =
  | { type: 'header'; key: string; title: string; detail?: string }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function flattenSections<Item>(
  sections: readonly CardListSection<Item>[],
  getItemKey: (item: Item) => string,
): Entry<Item>[] {
  return sections.flatMap(({ key, title, detail, items }) => {
    const rows = items.map<Entry<Item>>((item, index) => ({
      type: 'row',
      key: `${key}:${getItemKey(item)}`,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return title && rows.length > 0 ? [{ type: 'header', key, title, detail }, ...rows] : rows;
  });
}

/** A virtualized list with one card per section. Use it in a Screen with `scrollable={false}`. */
export function CardList<Item>({
  sections,
  getItemKey,
  renderItem,
  header,
  empty,
  footer,
  onRefresh,
  onEndReached,
  testID,
}: CardListProps<Item>) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const entries = useMemo(() => flattenSections(sections, getItemKey), [sections, getItemKey]);

  function renderEntry({ item: entry }: { item: Entry<Item> }) {
    if (entry.type === 'header') {
      return (
        <View style={styles.block}>
          <SectionHeader title={entry.title} detail={entry.detail} />
        </View>
      );
    }
    return (
      <View style={[styles.row, entry.isFirst && styles.firstRow, entry.isLast && styles.lastRow]}>
        {renderItem(entry.item)}
      </View>
    );
  }

  return (
    <FlashList
      testID={testID}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
      ListEmptyComponent={empty}
      ListFooterComponent={footer ? <View style={styles.block}>{footer}</View> : null}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Anchoring to a visible row would scroll the list away from the top when a filter is cleared.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.md,
  },
  block: { gap: spacing.md, paddingBottom: spacing.md },
  row: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: borderWidths.thin,
    borderTopWidth: 0,
  },
  firstRow: {
    borderTopWidth: borderWidths.thin,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
