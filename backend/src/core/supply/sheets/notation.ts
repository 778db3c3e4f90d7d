import { describePlace, type Faults, type Place } from "./faults";

/** A cell's value under each notation in which it is valid. */
export type Readings<Choice extends string, Value> = Partial<Record<Choice, Value>>;

/**
 * One thing that a file may write in two ways, such as its decimal mark. A cell that is valid
 * only one way shows which it is; a cell that is valid both ways depends on that.
 */
export class Notation<Choice extends string> {
  private readonly shownAt = new Map<Choice, Place>();
  private firstDoubt: Place | undefined;
  private firstGuess: Place | undefined;
  private metTooEarly = false;

  constructor(
    private readonly choices: readonly [Choice, Choice],
    private readonly flag: string,
    readonly given: Choice | undefined
  ) {}

  /**
   * Undefined if the cell is valid in neither notation, or not in the one given. `customary` is
   * the reading to take in a file that shows neither; without it, such a file is refused.
   */
  resolve<Value>(readings: Readings<Choice, Value>, place: Place, customary?: Choice) {
    if (this.given) return readings[this.given];
    const [first, second] = this.choices;
    if (readings[first] === readings[second]) return readings[first];
    if (readings[first] === undefined || readings[second] === undefined) {
      const shown = readings[first] === undefined ? second : first;
      if (!this.shownAt.has(shown)) this.shownAt.set(shown, place);
      return readings[shown];
    }

    this.firstDoubt ??= place;
    const [shown] = this.shownAt.keys();
    if (shown) return readings[shown];
    this.metTooEarly = true;
    if (!customary) this.firstGuess ??= place;
    return readings[customary ?? first];
  }

  /** Some cells were read on a guess, in a file that shows no notation so far. */
  get isGuessed() {
    return this.firstGuess !== undefined;
  }

  /** The notation has shown itself only after cells that depend on it. */
  get needsSecondReading() {
    return this.metTooEarly && this.shownAt.size > 0;
  }

  startAgain() {
    this.metTooEarly = false;
    this.firstGuess = undefined;
  }

  reportDoubt(faults: Faults) {
    const fix = `Say which with ${this.choices.map((it) => `${this.flag} ${it}`).join(" or ")}.`;
    if (this.firstGuess) faults.add(this.firstGuess, `This can be read in two ways. ${fix}`);
    else if (this.firstDoubt && this.shownAt.size > 1) {
      const examples = [...this.shownAt.values()].map(describePlace).join("; ");
      const mixed = `This can be read in two ways, and the file uses both (${examples}).`;
      faults.add(this.firstDoubt, `${mixed} Make them agree. ${fix}`);
    }
  }
}
