import { useState } from "react";

/**
 * The ids before and after the selected one. Working on a request can move it, or take it off the
 * list, so they go by the order in which it was selected.
 */
export function useNeighbours(ids: string[], selectedId: string | undefined) {
  const [selection, setSelection] = useState<{ id: string; among: string[] }>();
  if (selectedId && selection?.id !== selectedId && ids.includes(selectedId)) {
    setSelection({ id: selectedId, among: ids });
  }
  if (!selection || selection.id !== selectedId) return { next: ids[0] };

  const order = [...new Set([...selection.among, ...ids])];
  const place = order.indexOf(selection.id);
  const isListed = (id: string) => ids.includes(id);
  return {
    previous: order.slice(0, place).reverse().find(isListed),
    next: order.slice(place + 1).find(isListed),
  };
}
