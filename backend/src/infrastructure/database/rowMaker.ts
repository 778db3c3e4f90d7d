/** Copying a blank row keeps V8's fast layout, which a wide object loses when it grows key by key. */
export function rowMaker(names: string[]) {
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  return (values: unknown[]) => {
    const row = { ...blank };
    for (let at = 0; at < names.length; at++) row[names[at]!] = values[at];
    return row;
  };
}
