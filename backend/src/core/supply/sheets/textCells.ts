import { fold } from "@staydesk/domain/common/text";
import { CellFault } from "./faults";
import type { CellReader } from "./rows";

/** What a decoder leaves behind when it is given the wrong encoding. */
const UNDECODED = /[\uFFFD\p{Cc}\p{Cs}]/u;
/** UTF-8 that was once read as Windows-1252: `Ã´` for `ô`. */
const MISDECODED = /[ÂÃ][\u00A1-\u00BF‚ƒ„…†‡ˆ‰Š‹Œ]|â€/;
const FAILED_FORMULA = /^#(N\/A|[A-Z/0]+[!?])$/;

/** One line of text, with its spacing and its accents in a single form. */
export const textReader =
  (maxLength: number): CellReader<string> =>
  (cell) => {
    const text = String(cell).normalize().replaceAll("\u200B", "").replace(/\s+/g, " ").trim();
    if (UNDECODED.test(text) || MISDECODED.test(text)) {
      throw new CellFault(
        'This text is garbled. Save the file as "CSV UTF-8", or name its encoding, ' +
          "as in --encoding windows-1252."
      );
    }
    if (!text) throw new CellFault("This cell is empty.");
    if (FAILED_FORMULA.test(text)) throw new CellFault("This cell's formula has failed.");
    if (text.length > maxLength) throw new CellFault(`Use at most ${maxLength} characters.`);
    // A copy, since a slice would keep its whole chunk of the file in memory.
    return structuredClone(text);
  };

/** One of a few values, each under any of its names, in any case. */
export function choiceReader<Value>(
  names: [Value, string[]][],
  expected: string
): CellReader<Value> {
  const values = new Map(names.flatMap(([value, all]) => all.map((name) => [fold(name), value])));
  return (cell) => {
    const value = values.get(fold(String(cell)));
    if (value === undefined) throw new CellFault(`Use ${expected}.`);
    return value;
  };
}

export const readYesOrNo = choiceReader(
  [
    [true, ["yes", "y", "true", "t", "1", "ja", "wahr", "oui", "vrai", "sí", "verdadero"]],
    [false, ["no", "n", "false", "f", "0", "nein", "falsch", "non", "faux", "falso"]],
  ],
  "yes or no"
);
