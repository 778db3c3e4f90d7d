import type { NightColumns } from "@staydesk/domain/catalog/pricing";
import type { Board } from "@staydesk/domain/catalog/schemas";
import { MAX_ROOMS } from "@staydesk/domain/catalog/stay";
import type { MinorUnits } from "@staydesk/domain/common/money";

export const WEEK = 7;

const MAX_UINT32 = 2 ** 32 - 1;
const BYTES_PER_MAP_ENTRY = 40;

export interface IndexedOffer {
  key: number;
  supplier: string;
  board: Board;
  refundable: boolean;
  currency: string;
}

/** A hotel's offers as of one version. */
export interface HotelOffers {
  /** Counts the hotels in the order that searches first met them. */
  place: number;
  version: number;
  offers: IndexedOffer[];
}

interface Block {
  version: number;
  start: number;
  length: number;
}

function resized<Column extends Uint8Array | Uint32Array | Float64Array>(
  column: Column,
  length: number
): Column {
  const larger = new (column.constructor as new (length: number) => Column)(length);
  larger.set(column);
  return larger;
}

/**
 * Seven nights of the hotels that have been searched for them. A hotel has one block of cells,
 * seven to an offer, and a city's blocks lie side by side, so a search reads memory in order.
 */
export class Week implements NightColumns {
  rate: Uint32Array | Float64Array = new Uint32Array();
  roomsLeft = new Uint8Array();
  maxAdults = new Uint8Array();
  private readonly blocks = new Map<number, Block>();
  private usedCells = 0;

  /** `firstNight` is a day number. */
  constructor(readonly firstNight: number) {}

  get bytes() {
    const columns = this.rate.byteLength + this.roomsLeft.byteLength + this.maxAdults.byteLength;
    return columns + (this.blocks.size + 1) * 2 * BYTES_PER_MAP_ENTRY;
  }

  /** The hotel's first cell, unless its nights are missing or from another version. */
  startOf({ place, version }: HotelOffers): number | undefined {
    const block = this.blocks.get(place);
    return block?.version === version ? block.start : undefined;
  }

  /** Gives the hotel a block of unpriced nights, its old one if that fits, and returns its start. */
  clearBlock({ place, version, offers }: HotelOffers): number {
    const length = offers.length * WEEK;
    const old = this.blocks.get(place);
    const start = old?.length === length ? old.start : this.allocate(length);
    this.rate.fill(0, start, start + length);
    this.blocks.set(place, { version, start, length });
    return start;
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

  private allocate(length: number): number {
    const start = this.usedCells;
    this.usedCells += length;
    if (this.usedCells > this.rate.length) {
      const capacity = Math.ceil(this.usedCells * 1.25);
      this.rate = resized(this.rate, capacity);
      this.roomsLeft = resized(this.roomsLeft, capacity);
      this.maxAdults = resized(this.maxAdults, capacity);
    }
    return start;
  }
}
