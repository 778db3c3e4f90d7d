import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { fonts, printable } from "./fonts";

const color = {
  ink: "#111214",
  muted: "#4b5563",
  accent: "#086a8a",
  bar: "#0a7ea4",
  stars: "#d97706",
};
const surface = { rule: "#d9dce1", plain: "#f5f6f8", accent: "#e3f1f6" };

interface TextStyle {
  font: keyof typeof fonts;
  size: number;
  color: string;
}

const styles = {
  title: { font: "bold", size: 24, color: color.ink },
  figure: { font: "bold", size: 17, color: color.accent },
  heading: { font: "bold", size: 14, color: color.ink },
  strong: { font: "bold", size: 10.5, color: color.ink },
  body: { font: "regular", size: 10.5, color: color.ink },
  muted: { font: "regular", size: 9.5, color: color.muted },
  label: { font: "bold", size: 8, color: color.muted },
  stars: { font: "regular", size: 10, color: color.stars },
  small: { font: "regular", size: 8, color: color.muted },
} satisfies Record<string, TextStyle>;

/** Empty text takes no room. */
export type Line = [style: keyof typeof styles, text: string];

/** Lines, one under another. Columns share a row's width by `share`, which defaults to 1. */
export interface Column {
  lines: Line[];
  share?: number;
  align?: "left" | "right";
}

const MARGIN = 48;
const PADDING = 14;
const GUTTER = 16;
const LINE_GAP = 2.5;

/** A4 pages, filled from the top with rows of columns. A row or panel is never split by a page end. */
export class Paper {
  private readonly pdf: PDFKit.PDFDocument;
  private top = MARGIN;

  constructor(info: { Title: string; Author: string; CreationDate: Date }) {
    this.pdf = new PDFDocument({ size: "A4", margin: 0, bufferPages: true, lang: "en", info });
    for (const [name, file] of Object.entries(fonts)) this.pdf.registerFont(name, file);
  }

  private get width() {
    return this.pdf.page.width - 2 * MARGIN;
  }

  space(height: number) {
    this.top += height;
    return this;
  }

  rule(spaceAround: number) {
    this.pdf.rect(MARGIN, this.top + spaceAround, this.width, 0.6).fill(surface.rule);
    return this.space(2 * spaceAround);
  }

  row(...columns: Column[]) {
    this.makeRoom(this.layOut(columns, 0));
    return this.space(this.layOut(columns, 0, this.top));
  }

  /** Rows on a tinted ground. */
  panel(tint: "plain" | "accent", ...rows: Column[][]) {
    const height = rows.reduce((sum, row) => sum + this.layOut(row, PADDING) + PADDING, PADDING);
    this.makeRoom(height);
    this.pdf.roundedRect(MARGIN, this.top, this.width, height, 8).fill(surface[tint]);
    for (const row of rows) this.space(PADDING).space(this.layOut(row, PADDING, this.top));
    return this.space(PADDING);
  }

  finish(footer: string): Promise<Buffer> {
    const { pdf } = this;
    const { count } = pdf.bufferedPageRange();
    for (let page = 0; page < count; page++) {
      pdf.switchToPage(page);
      pdf.rect(0, 0, pdf.page.width, 6).fill(color.bar);
      const columns: Column[] = [
        { lines: [["small", footer]], share: 5 },
        { lines: [["small", `Page ${page + 1} of ${count}`]], align: "right" },
      ];
      this.layOut(columns, 0, pdf.page.height - MARGIN + 8);
    }
    pdf.end();
    return buffer(pdf);
  }

  private makeRoom(height: number) {
    if (this.top + height <= this.pdf.page.height - MARGIN) return;
    this.pdf.addPage();
    this.top = MARGIN;
  }

  /** The row's height. It is also drawn if `top` is given. */
  private layOut(columns: Column[], inset: number, top?: number) {
    const shares = columns.reduce((sum, { share = 1 }) => sum + share, 0);
    const perShare = (this.width - 2 * inset - GUTTER * (columns.length - 1)) / shares;
    let left = MARGIN + inset;
    let tallest = 0;
    for (const { lines, share = 1, align } of columns) {
      const options = { width: perShare * share, align };
      let height = 0;
      for (const [name, written] of lines.filter(([, text]) => text)) {
        const text = printable(written);
        this.pdf.font(styles[name].font).fontSize(styles[name].size).fillColor(styles[name].color);
        if (top !== undefined) this.pdf.text(text, left, top + height, options);
        height += this.pdf.heightOfString(text, options) + LINE_GAP;
      }
      tallest = Math.max(tallest, height - LINE_GAP);
      left += options.width + GUTTER;
    }
    return tallest;
  }
}
