import type { NightColumns } from "@staydesk/domain/catalog/pricing";
import { MAX_ROOMS } from "@staydesk/domain/catalog/stay";
import type { MinorUnits } from "@staydesk/domain/common/money";
import type { HotelOffers } from "./listedHotel";

export const WEEK = 7;

const CELLS_PER_PAGE = 8192;
const MAX_UINT8 = 2 ** 8 - 1;
const MAX_UINT32 = 2 ** 32 - 1;

/** Cells, each one night of one offer. Pages let a week grow without being copied. */
class Page implements NightColumns {
  rate: Uint32Array | Float64Array;
  readonly roomsLeft: Uint8Array;
  readonly maxAdults: Uint8Array;
  freeCancelDays: Uint8Array | Uint16Array;
  usedCells = 0;

  constructor(readonly cells: number) {
    this.rate = new Uint32Array(cells);
    this.roomsLeft = new Uint8Array(cells);
    this.maxAdults = new Uint8Array(cells);
    this.freeCancelDays = new Uint8Array(cells);
  }

  get bytes() {
    const columns = [this.rate, this.roomsLeft, this.maxAdults, this.freeCancelDays];
    return columns.reduce((bytes, column) => bytes + column.byteLength, 0);
  }

  setTerms(cell: number, rate: MinorUnits, freeCancelDays: number) {
    // Four bytes hold nearly every rate. A suite priced in rupiah can need eight.
    if (rate > MAX_UINT32 && this.rate instanceof Uint32Array) {
      this.rate = Float64Array.from(this.rate);
    }
    if (freeCancelDays > MAX_UINT8 && this.freeCancelDays instanceof Uint8Array) {
      this.freeCancelDays = Uint16Array.from(this.freeCancelDays);
    }
    this.rate[cell] = rate;
    this.freeCancelDays[cell] = freeCancelDays;
  }

  setStock(cell: number, roomsLeft: number, maxAdults: number) {
    this.roomsLeft[cell] = Math.min(roomsLeft, MAX_ROOMS);
    this.maxAdults[cell] = maxAdults;
  }
}

/** `column`, or a copy with room to spare if it has no such index. */
function reaching(column: Uint32Array, index: number) {
  if (index < column.length) return column;
  const longer = new Uint32Array(2 * index + 1);
  longer.set(column);
  return longer;
}

/**
 * Seven nights of the hotels that have been read for them. A hotel has one block of cells, seven
 * to an offer, and a city's blocks lie side by side, so that a search walks memory in order.
 */
export class Week {
  private readonly pages: Page[] = [];

  // The blocks, by their hotel's `place`.
  private pageNumbers: Uint32Array = new Uint32Array();
  private starts: Uint32Array = new Uint32Array();
  private lengths: Uint32Array = new Uint32Array();
  private readings: Uint32Array = new Uint32Array();

  /** `firstNight` is a day number. */
  constructor(readonly firstNight: number) {}

  get bytes() {
    return this.pages.reduce((bytes, page) => bytes + page.bytes, 4 * this.starts.byteLength);
  }

  has({ place, reading }: HotelOffers): boolean {
    return this.readings[place] === reading;
  }

  pageOf({ place }: HotelOffers): Page {
    return this.pages[this.pageNumbers[place]!]!;
  }

  startOf({ place }: HotelOffers): number {
    return this.starts[place]!;
  }

  /** Gives the hotel a block of unpriced nights: its old one, if that still fits. */
  clearBlock(hotel: HotelOffers) {
    const length = hotel.keys.length * WEEK;
    if (!this.readings[hotel.place] || this.lengths[hotel.place] !== length) {
      this.allocate(hotel.place, length);
    }
    const start = this.startOf(hotel);
    this.pageOf(hotel).rate.fill(0, start, start + length);
    this.readings[hotel.place] = hotel.reading;
  }

  private allocate(place: number, length: number) {
    let page = this.pages.at(-1);
    if (!page || page.usedCells + length > page.cells) {
      this.pages.push((page = new Page(Math.max(length, CELLS_PER_PAGE))));
    }
    this.pageNumbers = reaching(this.pageNumbers, place);
    this.starts = reaching(this.starts, place);
    this.lengths = reaching(this.lengths, place);
    this.readings = reaching(this.readings, place);

    this.pageNumbers[place] = this.pages.length - 1;
    this.starts[place] = page.usedCells;
    this.lengths[place] = length;
    page.usedCells += length;
  }
}
