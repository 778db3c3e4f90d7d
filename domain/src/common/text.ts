/** Letters that Unicode does not decompose, so that stripping marks would miss them. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: "ae",
  œ: "oe",
  ß: "ss",
  þ: "th",
  ð: "d",
  đ: "d",
  ħ: "h",
  ı: "i",
  ł: "l",
  ø: "o",
  ς: "σ",
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");

/** The words of `text` without case, accents, ligatures or punctuation. */
export function foldedWords(text: string): string[] {
  const plain = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{M}/gu, "")
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

export const fold = (text: string): string => foldedWords(text).join(" ");

/** The rule of every search box: each typed word begins a word of the text. Both come folded. */
export const beginsWords = (typedWords: string[], foldedText: string): boolean =>
  typedWords.every((word) => foldedText.startsWith(word) || foldedText.includes(` ${word}`));
