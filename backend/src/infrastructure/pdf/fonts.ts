import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import anyAscii from "any-ascii";
import { create, type Font } from "fontkit";

const FONT_FILES = {
  regular: "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf",
  bold: "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf",
};

declare global {
  namespace PDFKit.Mixins {
    // pdfkit takes a parsed font, though its published types do not say so.
    interface PDFFont {
      registerFont(name: string, font: Font): this;
    }
  }
}

const open = (file: string) =>
  create(readFileSync(createRequire(import.meta.url).resolve(file))) as Font;

/** Shared by every document, since parsing them takes longer than drawing a page. */
export const fonts = { regular: open(FONT_FILES.regular), bold: open(FONT_FILES.bold) };

/** Inter covers Latin, Greek and Cyrillic. Anything else is transliterated, or it would be boxes. */
export const printable = (text: string): string =>
  text
    .normalize("NFC")
    .replace(/[^\S\n]+/g, " ")
    .replace(/[^\n -~]/gu, (character) =>
      fonts.regular.hasGlyphForCodePoint(character.codePointAt(0)!)
        ? character
        : anyAscii(character)
    );
