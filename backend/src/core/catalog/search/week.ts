import type { NightColumns } from "@staydesk/domain/catalog/pricing";
import { MAX_ROOMS } from "@staydesk/domain/catalog/stay";
import type { MinorUnits } from "@staydesk/domain/common/money";
import type { HotelOffers } from "./listedHotel";

export const WEEK = 7;

const MAX_UINT32 = 2 ** 32 - 1;

/** `column`, or a copy with room to spare if it is shorter than `length`. */
function fitting<Column extends Uint8Array | Uint32Array | Float64Array>(
  column: Column,
  length: number
): Column {
  if (length <= column.length) return column;
  const larger = new (column.constructor as new (length: number) => Column)(
    Math.ceil(length * 1.25)
  );
  larger.set(column);
  return larger;
}

/**
 * Seven nights of the hotels that have been read for them. A hotel has one block of cells, seven
 * to an offer, and a city's blocks lie side by side, so that a search walks memory in order.
 */
export class Week implements NightColumns {
  rate: Uint32Array | Float64Array = new Uint32Array();
  roomsLeft = new Uint8Array();
  maxAdults = new Uint8Array();
  private usedCells = 0;

  // The blocks, by their hotel's `place`.
  private starts = new Uint32Array();
  private lengths = new Uint32Array();
  private readings = new Float64Array();

  /** `firstNight` is a day number. */
  constructor(readonly firstNight: number) {}

  get bytes() {
    const { rate, roomsLeft, maxAdults, starts, lengths, readings } = this;
    const columns = [rate, roomsLeft, maxAdults, starts, lengths, readings];
    return columns.reduce((bytes, column) => bytes + column.byteLength, 1);
  }

  has({ place, reading }: HotelOffers): boolean {
    return this.readings[place] === reading;
  }

  firstCell({ place }: HotelOffers, offerIndex: number): number {
    return this.starts[place]! + offerIndex * WEEK;
  }

  /** Gives the hotel a block of unpriced nights: its old one, if that still fits. */
  clearBlock({ place, reading, keys }: HotelOffers) {
    const length = keys.length * WEEK;
    if (this.lengths[place] !== length) this.allocate(place, length);
    this.rate.fill(0, this.starts[place], this.starts[place]! + length);
    this.readings[place] = reading;
  }

  setNight(cell: number, rate: MinorUnits, roomsLeft: number, maxAdults: number) {
    // Four bytes hold nearly every rate. A suite priced in rupiah can need eight.
    if (rate > MAX_UINT32 && this.rate instanceof Uint32Array) {
      this.rate = Float64Array.from(this.rate);
    }
    this.rate[cell] = rate;
    this.roomsLeft[cell] = Math.min(roomsLeft, MAX_ROOMS);
    this.maxAdults[cell] = maxAdults;
  }

  private allocate(place: number, length: number) {
    this.starts = fitting(this.starts, place + 1);
    this.lengths = fitting(this.lengths, place + 1);
    this.readings = fitting(this.readings, place + 1);
    this.starts[place] = this.usedCells;
    this.lengths[place] = length;

    this.usedCells += length;
    this.rate = fitting(this.rate, this.usedCells);
    this.roomsLeft = fitting(this.roomsLeft, this.usedCells);
    this.maxAdults = fitting(this.maxAdults, this.usedCells);
  }
}
