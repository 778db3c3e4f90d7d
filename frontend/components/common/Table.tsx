import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsWide } from "@/hooks/useIsWide";
import { width } from "@/theme/tokens";
import { Icon } from "./Icon";
import { cells, fixedCell, sharingCell, useStyles } from "./Table.styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useRowKeys } from "./useRowKeys";

export interface TableColumn<Item, Sort = never> {
  title: string;
  /** Text, or anything else. */
  cell: (item: Item) => ReactNode;
  /** Its share of the room, 1 by default, unless it has a fixed `width`. */
  flex?: number;
  width?: number;
  /** As wide as its content, for the last of two columns. */
  fit?: boolean;
  /** Starts at the top of its row, to line up with a neighbour of several lines. */
  top?: boolean;
  /** For money and counts. */
  right?: boolean;
  /** Makes its header a button that asks for this order. */
  sort?: Sort;
  /** Left out until the window is as wide as a desk's. */
  minor?: boolean;
}

export interface TableLayout<Item, Sort> {
  columns: TableColumn<Item, Sort>[];
  sort?: Sort;
  descending?: boolean;
  onSort?: (sort: Sort) => void;
}

interface TableProps<Item, Sort> extends TableLayout<Item, Sort> {
  label: string;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  onPress?: (item: Item) => void;
  /** Rows hold buttons, which keyboards and screen readers then reach in place of the row. */
  hasControls?: boolean;
}

/** A bordered table that shows all its rows. A long list is a `PagedList`. */
export function Table<Item, Sort = never>(props: TableProps<Item, Sort>) {
  const { label, items, keyOf, onPress, hasControls, ...layout } = props;
  const rowMark = useRowKeys(onPress !== undefined);
  return (
    <View role="table" aria-label={label} style={useStyles().table}>
      <TableHeader {...layout} />
      {items.map((item) => (
        <TableRow
          key={keyOf(item)}
          item={item}
          columns={layout.columns}
          onPress={onPress}
          hasControls={hasControls}
          mark={rowMark}
        />
      ))}
    </View>
  );
}

function useShown<Item, Sort>(columns: TableColumn<Item, Sort>[]) {
  return useIsWide(width.desk) ? columns : columns.filter(({ minor }) => !minor);
}

const cellBox = (column: Omit<TableColumn<never, unknown>, "cell">) => [
  column.width ? fixedCell(column.width) : column.fit ? cells.fit : sharingCell(column.flex ?? 1),
  column.right && cells.right,
];

export function TableHeader<Item, Sort>(props: TableLayout<Item, Sort>) {
  const { columns, sort, descending, onSort } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const direction = descending ? "descending" : "ascending";
  return (
    <View role="row" style={[styles.row, styles.header]}>
      {useShown(columns).map((column) => {
        const order = column.sort;
        const sorted = order !== undefined && order === sort;
        const title = (
          <Text
            variant="overline"
            tone={sorted ? "accent" : "muted"}
            align={column.right ? "right" : undefined}
          >
            {column.title}
          </Text>
        );
        return (
          <View
            key={column.title}
            role="columnheader"
            aria-sort={sorted ? direction : undefined}
            style={cellBox(column)}
          >
            {order !== undefined && onSort ? (
              <Touchable
                aria-label={t("common.sortBy", { column: column.title })}
                onPress={() => onSort(order)}
                style={styles.sorter}
              >
                {title}
                <Icon
                  name={sorted ? (descending ? "arrow-down" : "arrow-up") : "swap-vertical"}
                  size="xs"
                  tone={sorted ? "accent" : undefined}
                />
              </Touchable>
            ) : (
              title
            )}
          </View>
        );
      })}
    </View>
  );
}

interface TableRowProps<Item, Sort> {
  item: Item;
  columns: TableColumn<Item, Sort>[];
  onPress?: (item: Item) => void;
  hasControls?: boolean;
  /** From `useRowKeys`. */
  mark: object;
}

export function TableRow<Item, Sort>(props: TableRowProps<Item, Sort>) {
  const { item, columns, onPress, hasControls, mark } = props;
  const styles = useStyles();
  const shown = useShown(columns).map((column) => {
    const content = column.cell(item);
    return (
      <View key={column.title} role="cell" style={[cellBox(column), column.top && cells.top]}>
        {typeof content === "string" || typeof content === "number" ? (
          <Text tabular={column.right} align={column.right ? "right" : undefined}>
            {content}
          </Text>
        ) : (
          content
        )}
      </View>
    );
  });
  const style = [styles.row, styles.body];
  return onPress ? (
    <Touchable
      role="row"
      {...mark}
      {...(hasControls && { accessible: false, tabIndex: -1 })}
      onPress={() => onPress(item)}
      style={style}
    >
      {shown}
    </Touchable>
  ) : (
    <View role="row" style={style}>
      {shown}
    </View>
  );
}
