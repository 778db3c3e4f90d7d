import type { Page } from "@staydesk/domain/common/paging";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { Dialog, type DialogProps } from "@/components/common/Dialog";
import { SearchBox } from "@/components/common/SearchBox";
import { Text } from "@/components/common/Text";
import { QueryView } from "@/components/connection/QueryView";
import { useIsWide } from "@/hooks/useIsWide";
import type { Query } from "@/hooks/useQuery";

export const PICKER_ROWS = 20;

export interface PickerProps {
  /** Already linked, and so left out. */
  linkedIds?: string[];
  onPick: (id: string) => void;
  onClose: () => void;
}

interface LinkPickerProps<Item> extends PickerProps, Pick<DialogProps, "title" | "actions"> {
  searchLabel: string;
  search: string;
  onSearch: (text: string) => void;
  query: Query<Page<Item>>;
  row: (item: Item, pick: () => void) => ReactNode;
}

/** A dialog that searches for the record to link. */
export function LinkPicker<Item extends { id: string }>(props: LinkPickerProps<Item>) {
  const { searchLabel, search, onSearch, query, linkedIds = [], onPick, row, ...dialog } = props;
  const { t } = useTranslation();
  const wide = useIsWide();

  function pick(id: string) {
    dialog.onClose();
    onPick(id);
  }

  function results({ items }: Page<Item>) {
    const unlinked = items.filter(({ id }) => !linkedIds.includes(id));
    if (unlinked.length === 0) return <Text tone="muted">{t("requests.links.nothingToLink")}</Text>;
    return (
      <Card flush>
        {unlinked.map((item) => (
          <Fragment key={item.id}>{row(item, () => pick(item.id))}</Fragment>
        ))}
      </Card>
    );
  }

  return (
    <Dialog roomy {...dialog}>
      <SearchBox autoFocus={wide} label={searchLabel} value={search} onChange={onSearch} />
      <QueryView query={query}>{results}</QueryView>
    </Dialog>
  );
}
