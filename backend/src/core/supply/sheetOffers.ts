import { boardNames, boards, type Board } from "@staydesk/domain/catalog/schemas";
import { isCurrency } from "@staydesk/domain/common/money";
import { toFlag, type Flag } from "#infrastructure/database/tables/columns";
import type { Cell } from "#infrastructure/spreadsheets";
import { readHotelCode } from "./hotelSheet";
import { CellFault } from "./sheets/faults";
import type { CellReader, Row } from "./sheets/rows";
import { choiceReader, readYesOrNo, textReader } from "./sheets/textCells";
import type { SpanList } from "./spans";

export const offerColumns = [
  "hotel_code",
  "supplier",
  "room_type",
  "board",
  "refundable",
  "currency",
] as const;

type OfferRow = Pick<Row<(typeof offerColumns)[number]>, "cell" | "required">;

export interface OfferFacts {
  supplier: string;
  roomType: string;
  board: Board;
  refundable: Flag;
  currency: string;
}

export interface SheetOffer {
  facts: OfferFacts;
  spans: SpanList;
}

export interface SheetHotel {
  id: string;
  code: string;
  offers: Map<string, SheetOffer>;
}

/** What is stored before the load. */
export interface Catalogue {
  hotelIds: Map<string, string>;
  suppliers: string[];
}

/** Case makes no second offer, which would put the same rooms on sale twice. */
export const offerIdentity = ({ supplier, roomType, board, refundable, currency }: OfferFacts) =>
  [supplier, roomType, board, refundable, currency].join("\n").toLowerCase();

const readName = textReader(120);

const readBoard = choiceReader(
  boards.map((code) => [code, [code, boardNames[code]]]),
  `one of ${boards.join(", ")}`
);

const readCurrency: CellReader<string> = (cell) => {
  const code = String(cell).toUpperCase();
  if (isCurrency(code)) return code;
  throw new CellFault("Use a three-letter currency code, such as EUR.");
};

/** The offers that a rate sheet names, by hotel. */
export class SheetOffers {
  readonly hotels = new Map<string, SheetHotel>();
  private readonly byCells = new Map<string, SheetOffer>();
  private latest: { cells: Cell[]; offer: SheetOffer } | undefined;
  private readonly supplierSpellings: Map<string, string>;

  constructor(private readonly catalogue: Catalogue) {
    this.supplierSpellings = new Map(catalogue.suppliers.map((it) => [it.toLowerCase(), it]));
  }

  /** An offer's cells repeat on hundreds of rows, and are checked on the first. */
  of(row: OfferRow): SheetOffer | undefined {
    const cells = offerColumns.map((column) => row.cell(column));
    if (this.latest?.cells.every((cell, at) => cell === cells[at])) return this.latest.offer;
    const key = cells.join("\0");
    const offer = this.byCells.get(key) ?? this.read(row);
    if (!offer) return undefined;
    this.byCells.set(key, offer);
    this.latest = { cells, offer };
    return offer;
  }

  private read(row: OfferRow) {
    const hotel = row.required("hotel_code", this.readHotel);
    const supplier = row.required("supplier", this.readSupplier);
    const roomType = row.required("room_type", readName);
    const board = row.required("board", readBoard);
    const refundable = row.required("refundable", readYesOrNo);
    const currency = row.required("currency", readCurrency);
    if (!hotel || !supplier || !roomType || !board || refundable === undefined || !currency) return;

    const facts = { supplier, roomType, board, refundable: toFlag(refundable), currency };
    const offer = hotel.offers.get(offerIdentity(facts)) ?? { facts, spans: 0 };
    hotel.offers.set(offerIdentity(facts), offer);
    return offer;
  }

  private readHotel: CellReader<SheetHotel> = (cell, place) => {
    const code = readHotelCode(cell, place);
    const id = this.catalogue.hotelIds.get(code);
    if (!id) throw new CellFault("Unknown hotel. Add it first, with staydesk import hotels.");
    const hotel = this.hotels.get(code) ?? { id, code, offers: new Map() };
    this.hotels.set(code, hotel);
    return hotel;
  };

  /** A supplier keeps the spelling that it first had, so that it counts once. */
  private readSupplier: CellReader<string> = (cell, place) => {
    const name = readName(cell, place);
    const spelling = this.supplierSpellings.get(name.toLowerCase()) ?? name;
    this.supplierSpellings.set(name.toLowerCase(), spelling);
    return spelling;
  };
}
