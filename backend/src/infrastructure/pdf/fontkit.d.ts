// fontkit ships no types. This is the part that we call.
declare module "fontkit" {
  export function create(file: Buffer): { hasGlyphForCodePoint(codePoint: number): boolean };
}
