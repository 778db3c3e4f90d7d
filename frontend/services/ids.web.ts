/** A version 4 UUID. `crypto.randomUUID` is missing from pages served over plain HTTP. */
export function newId(): string {
  const random = crypto.getRandomValues(new Uint8Array(36));
  return "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx".replace(/[xy]/g, (slot, index: number) => {
    const digit = random[index]! % 16;
    return (slot === "y" ? 8 + (digit % 4) : digit).toString(16);
  });
}
