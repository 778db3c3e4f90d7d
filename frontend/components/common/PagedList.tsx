import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useDeferredValue, type ReactElement, type ReactNode, type Ref } from "react";
import { ActivityIndicator, View } from "react-native";
import { useIsWide } from "@/hooks/useIsWide";
import { useTheme } from "@/theme/useTheme";
import { Card } from "./Card";
import { Column } from "./Flex";
import { styles } from "./PagedList.styles";
import { TableHeader, TableRow, type TableLayout } from "./Table";
import { useStyles as useTableStyles } from "./Table.styles";
import { useRowKeys } from "./useRowKeys";

/** The part of a `usePagedQuery` result that a list needs. */
interface Pages<Item> {
  items: Item[];
  loadMore: () => unknown;
  loadingMore: boolean;
  refresh: () => unknown;
  refreshing: boolean;
}

export interface PagedListProps<Item, Sort> {
  label: string;
  query: Pages<Item>;
  /** The inside of an item's card. */
  card: (item: Item) => ReactNode;
  /** Used when wide. Without it, the list is cards at any width. */
  table?: TableLayout<Item, Sort>;
  onPress?: (item: Item) => void;
  /** The card to outline, when its detail is open beside the list. */
  selectedId?: string;
  /** Filters and summaries. They scroll away with cards, and stay above a table. */
  header?: ReactNode;
  /** Shown while there are no items: the skeleton, the error or the empty state. */
  empty: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

const DRAWN_AHEAD = 250;

const idOf = ({ id }: { id: string }) => id;

/** A long list, for a `<Screen scroll={false}>`: cards when narrow, and a table when wide. */
export function PagedList<Item extends { id: string }, Sort = never>(
  props: PagedListProps<Item, Sort>
) {
  const { label, query, card, table, onPress, selectedId, header, empty, ref } = props;
  const tableStyles = useTableStyles();
  const { tones } = useTheme();
  const wide = useIsWide();
  const rowMark = useRowKeys(onPress !== undefined);
  // The rows in view are painted first, and those just beyond them afterwards.
  const painted = useDeferredValue(query.items.length > 0, false);

  const paging = {
    ref,
    data: query.items,
    keyExtractor: idOf,
    drawDistance: painted ? DRAWN_AHEAD : 0,
    onEndReached: () => void query.loadMore(),
    onEndReachedThreshold: 1,
    refreshing: query.refreshing,
    onRefresh: () => void query.refresh(),
    keyboardShouldPersistTaps: "handled",
    // Left on, a change of order would follow the top row to its new place.
    maintainVisibleContentPosition: { disabled: true },
    ListFooterComponent: query.loadingMore ? (
      <ActivityIndicator aria-hidden color={tones.accent.mark} style={styles.spinner} />
    ) : null,
  } as const;

  if (wide && table) {
    return (
      <Column fill gap="md">
        {header}
        {query.items.length === 0 ? (
          empty
        ) : (
          <View role="table" aria-label={label} style={[tableStyles.table, styles.fill]}>
            <TableHeader {...table} />
            <FlashList
              {...paging}
              renderItem={({ item }) => (
                <TableRow item={item} columns={table.columns} onPress={onPress} mark={rowMark} />
              )}
            />
          </View>
        )}
      </Column>
    );
  }

  const selected = { borderColor: tones.accent.mark, backgroundColor: tones.accent.tint };
  return (
    <View role="group" aria-label={label} style={[styles.fill, !wide && styles.bleed]}>
      <FlashList
        {...paging}
        contentContainerStyle={wide ? undefined : styles.inset}
        ListHeaderComponent={
          header ? (
            <Column gap="md" style={styles.header}>
              {header}
            </Column>
          ) : null
        }
        ListEmptyComponent={empty}
        renderItem={({ item }) => (
          <Card
            {...rowMark}
            onPress={onPress && (() => onPress(item))}
            style={[styles.card, item.id === selectedId && selected]}
          >
            {card(item)}
          </Card>
        )}
      />
    </View>
  );
}
