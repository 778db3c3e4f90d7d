import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import anyAscii from "any-ascii";
import { create } from "fontkit";

const FONT_FILES = {
  regular: "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf",
  bold: "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf",
};

const read = (file: string) => readFileSync(createRequire(import.meta.url).resolve(file));

export const fonts = { regular: read(FONT_FILES.regular), bold: read(FONT_FILES.bold) };

const inter = create(fonts.regular);

/** Inter covers Latin, Greek and Cyrillic. Anything else is transliterated, or it would be boxes. */
export const printable = (text: string): string =>
  text
    .normalize("NFC")
    .replace(/[^\S\n]+/g, " ")
    .replace(/[^\n -~]/gu, (character) =>
      inter.hasGlyphForCodePoint(character.codePointAt(0)!) ? character : anyAscii(character)
    );
