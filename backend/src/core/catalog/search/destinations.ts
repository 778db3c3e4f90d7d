import type { Search } from "@staydesk/domain/catalog/endpoints";
import { byText } from "@staydesk/domain/catalog/ordering";
import { beginsWords, foldedWords } from "@staydesk/domain/common/text";
import { firstInOrder } from "./firstInOrder";
import { byName, summaryOf, type ListedHotel } from "./listedHotel";

const SUGGESTED_CITIES = 5;
const SUGGESTED_HOTELS = 5;

interface City {
  city: string;
  countryCode: string;
  folded: string;
  /** With those of its districts: Paris has the hotels of Paris 10e Arrondissement. */
  hotels: ListedHotel[];
}

/** `paris`, `paris 10e` and `paris 10e arrondissement`. */
const leadingPhrases = (folded: string) =>
  folded.split(" ").map((_, last, words) => words.slice(0, last + 1).join(" "));

/** What a typed destination means, for one fixed list of hotels. */
export class Destinations {
  private readonly cities: City[];
  /** By a city's whole name, in every country: the hotels of all cities that begin with it. */
  private readonly byCityName = new Map<string, ListedHotel[]>();

  constructor(private readonly hotels: ReadonlyMap<string, ListedHotel>) {
    const cities = new Map<string, City>();
    for (const hotel of hotels.values()) {
      const { city, countryCode, foldedCity: folded } = hotel;
      this.byCityName.set(folded, []);
      if (!cities.has(countryCode + folded)) {
        cities.set(countryCode + folded, { city, countryCode, folded, hotels: [] });
      }
    }
    for (const hotel of hotels.values()) {
      for (const phrase of leadingPhrases(hotel.foldedCity)) {
        cities.get(hotel.countryCode + phrase)?.hotels.push(hotel);
        this.byCityName.get(phrase)?.push(hotel);
      }
    }
    this.cities = [...cities.values()];
  }

  hotelsAt(search: Pick<Search, "destination" | "countryCode" | "hotelId">): ListedHotel[] {
    const { destination, countryCode, hotelId } = search;
    if (hotelId) return [this.hotels.get(hotelId)].filter((hotel) => hotel !== undefined);

    const words = foldedWords(destination);
    if (words.length === 0) return [];
    const hotels = this.byCityName.get(words.join(" ")) ?? this.hotelsMatching(words);
    return countryCode ? hotels.filter((hotel) => hotel.countryCode === countryCode) : hotels;
  }

  /** A city typed in full leads, then the largest. Hotels whose name starts with the text lead. */
  suggest(typed: string) {
    const words = foldedWords(typed);
    if (words.length === 0) return { cities: [], hotels: [] };
    const text = words.join(" ");

    const cities = firstInOrder(
      this.cities.filter((city) => beginsWords(words, city.folded)),
      SUGGESTED_CITIES,
      (a, b) =>
        Number(b.folded === text) - Number(a.folded === text) ||
        b.hotels.length - a.hotels.length ||
        byText(a.folded, b.folded)
    );
    const hotels = firstInOrder(
      this.hotelsMatching(words),
      SUGGESTED_HOTELS,
      (a, b) =>
        Number(b.sortName.startsWith(text)) - Number(a.sortName.startsWith(text)) ||
        b.stars - a.stars ||
        byName(a, b)
    );
    return {
      cities: cities.map(({ city, countryCode, hotels }) => ({
        city,
        countryCode,
        hotelCount: hotels.length,
      })),
      hotels: hotels.map(summaryOf),
    };
  }

  private hotelsMatching(words: string[]) {
    return [...this.hotels.values()].filter((hotel) => beginsWords(words, hotel.foldedNameAndCity));
  }
}
