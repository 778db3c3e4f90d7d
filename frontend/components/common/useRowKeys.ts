import { useId } from "react";
import { useTranslation } from "react-i18next";
import { useShortcuts } from "@/hooks/useShortcuts";

const topOf = (element: Element) => element.getBoundingClientRect().top;

function focusRow(list: string, step: 1 | -1) {
  // A list recycles its rows, so their order in the page says nothing of their order on screen.
  const rows = [...document.querySelectorAll<HTMLElement>(`[data-row-of="${list}"]`)].sort(
    (a, b) => topOf(a) - topOf(b)
  );
  const at = rows.findIndex((row) => row.contains(document.activeElement));
  const row = rows[at < 0 ? 0 : at + step];
  const target = row?.tabIndex === 0 ? row : [...(row?.querySelectorAll("button") ?? [])].at(-1);
  target?.focus({ preventScroll: true });
  row?.scrollIntoView({ block: "nearest" });
}

/** Lets the up and down arrows move through rows. Returns the props that mark each row. */
export function useRowKeys(enabled: boolean): object {
  const { t } = useTranslation();
  const list = useId();
  useShortcuts(
    enabled
      ? [
          {
            keys: ["ArrowDown"],
            label: t("common.shortcuts.nextRow"),
            run: () => focusRow(list, 1),
          },
          {
            keys: ["ArrowUp"],
            label: t("common.shortcuts.previousRow"),
            run: () => focusRow(list, -1),
          },
        ]
      : []
  );
  return { dataSet: { rowOf: list } };
}
