import fc from "fast-check";
import { expect, test } from "vitest";
import { beginsWords, fold, foldedWords } from "../src/common/text";

test.each([
  ["GRAND CŒUR", "grand coeur"],
  ["Łódź", "lodz"],
  ["Weißes RÖSSL, Tromsø", "weisses rossl tromso"],
  ["  L’Haÿ-les-Roses ", "l hay les roses"],
  ["İstanbul Şişli", "istanbul sisli"],
  ["Paciﬁc ＴＯＫＹＯ", "pacific tokyo"],
  ["Ρόδος", "ροδοσ"],
  ["東京 ホテル", "東京 ホテル"],
  ["%_?", ""],
])("%s folds to %s", (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test("any text is found by itself, composed or not", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(beginsWords(foldedWords(text.normalize("NFD")), fold(text))).toBe(true);
    }),
    { seed: 1 }
  );
});

test.each([
  ["coe gra", true],
  ["grand coeur", true],
  ["rand", false],
  ["grand coeurs", false],
])("each word of %s begins one of Grand Cœur: %s", (typed, expected) => {
  expect(beginsWords(foldedWords(typed), fold("Grand Cœur"))).toBe(expected);
});
