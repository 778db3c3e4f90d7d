import { renderHook } from "@testing-library/react-native";
import { useNeighbours } from "@/components/requests/useNeighbours";

test.each([
  ["stays where it is", "abcd", { previous: "a", next: "c" }],
  ["leaves the list", "acd", { previous: "a", next: "c" }],
  ["sinks to the end", "acdb", { previous: "a", next: "c" }],
  ["loses its neighbours", "bd", { previous: undefined, next: "d" }],
  ["is followed only by a new page", "abe", { previous: "a", next: "e" }],
])("the queue is worked on in order when the selected request %s", (_, after, neighbours) => {
  const { result, rerender } = renderHook((ids) => useNeighbours([...ids], "b"), {
    initialProps: "abcd",
  });
  rerender(after);
  expect(result.current).toEqual(neighbours);
});
