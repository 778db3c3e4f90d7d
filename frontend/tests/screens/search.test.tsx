import { getOffers, searchHotels } from "@staydesk/domain/catalog/endpoints";
import { CHECK_IN_PASSED } from "@staydesk/domain/catalog/stay";
import { Refusal } from "@staydesk/domain/refusal";
import { render, screen, within } from "@testing-library/react-native";
import { AdvisoryBadge } from "@/components/search/Advisory";
import { pathTo } from "@/navigation/links";
import { renderApp } from "../support/renderApp";
import { createStandIn } from "../support/standIn/standIn";
import { hotels, inDays } from "../support/standIn/world";
import { button, expectText, pickDate, press, type } from "../support/steps";

const stay = { checkIn: inDays(30), checkOut: inDays(33), rooms: 1, adults: 2 };
const resultsUrl = (destination) => pathTo({ name: "Results", params: { destination, ...stay } });
const compareUrl = pathTo({ name: "Compare", params: { hotelId: hotels.grand.id, ...stay } });
const lastQuery = (server, endpoint = searchHotels) => server.callsTo(endpoint).at(-1).query;

describe("Search", () => {
  test("a suggested hotel is searched alone, and check-out follows check-in", async () => {
    const { server } = await renderApp();
    await type("Destination", "grand coeur");
    await press(/Grand Cœur/, "option");
    await pickDate("Check-in", inDays(30));
    await press("Increase Rooms");
    await press("4+", "radio");
    await press("Search");
    await expectText("EUR 200.00");
    expect(lastQuery(server)).toMatchObject({
      hotelId: hotels.grand.id,
      checkOut: inDays(31),
      rooms: 2,
      stars: 4,
    });
  });

  test.each([
    { checkIn: 3, checkOut: 4 },
    { checkIn: 4, checkOut: 7 },
  ])("a picked check-out moves only once check-in reaches it: %o", async (days) => {
    const { server } = await renderApp();
    await type("Destination", "Paris");
    await pickDate("Check-out", inDays(4));
    await pickDate("Check-in", inDays(days.checkIn));
    await press("Search");
    await expectText("2 hotels");
    expect(lastQuery(server).checkOut).toBe(inDays(days.checkOut));
  });

  test("it asks for a destination, and allows 30 nights but not 31", async () => {
    const { server } = await renderApp();
    await press("Search");
    await expectText("Enter a city or a hotel name");
    expect(server.callsTo(searchHotels)).toEqual([]);

    await pickDate("Check-out", inDays(31));
    expect(button("Search")).toBeEnabled();
    await pickDate("Check-out", inDays(32));
    await expectText("A stay is at most 30 nights");
    expect(button("Search")).toBeDisabled();
  });

  test("a recent search runs again in one tap", async () => {
    const server = createStandIn();
    server.world.searches.push({ id: "1", destination: "Paris", createdAt: "", ...stay });
    await renderApp({ server });
    await press(/Paris/);
    await expectText("2 hotels");
  });
});

describe("Results", () => {
  test("a filter changes the lowest total, and Compare keeps it", async () => {
    await renderApp({ url: resultsUrl("Paris") });
    await expectText("Low risk 2.1");
    await expectText("Paris, France");
    await press("Refundable", "checkbox");
    await expectText("EUR 360.00");
    await press("Grand Cœur");
    await expectText("1 offer");
  });

  test("rows stay while a filter loads, and never while another search does", async () => {
    const { server } = await renderApp({ url: resultsUrl("Paris") });
    await expectText("Petit Jardin");
    server.force("late", { on: searchHotels });
    await press("Refundable", "checkbox");
    expect(screen.getByText("Petit Jardin")).toBeOnTheScreen();

    await press("Edit search");
    await type("Destination", "Atlantis");
    await press("Search");
    expect(screen.queryByText("Petit Jardin")).toBeNull();
  });

  test("a search that finds nothing is edited in place", async () => {
    await renderApp({ url: resultsUrl("Atlantis") });
    await expectText("No availability for these dates");
    await press("Edit search");
    await type("Destination", "Paris");
    await press("Search");
    await expectText("Petit Jardin");
  });

  test("a link whose check-in has passed offers other dates", async () => {
    const server = createStandIn();
    server.on(searchHotels, () => {
      throw new Refusal("invalid_input", { fields: { checkIn: CHECK_IN_PASSED } });
    });
    await renderApp({ server, url: resultsUrl("Paris") });
    await expectText("This stay can no longer be booked");
    await press("Edit search");
    expect(screen.getByLabelText("Destination")).toHaveDisplayValue("Paris");
  });

  test.each([
    [2.4, "Low risk 2.4"],
    [2.5, "Medium risk 2.5"],
    [3.5, "High risk 3.5"],
    [4.5, "Extreme risk 4.5"],
  ])("an advisory of %s is put into words", (score, words) => {
    render(<AdvisoryBadge advisory={{ score, message: "" }} />);
    expect(screen.getByText(words)).toBeOnTheScreen();
  });
});

describe("Compare", () => {
  const listed = () =>
    screen
      .getAllByRole("button", { name: /^Select / })
      .map(({ props }) => props.accessibilityLabel);

  test("it marks the best offers, names the difference and sorts", async () => {
    const server = createStandIn();
    server.world.offers[0].allotment = 3;
    server.world.offers[1].allotment = 4;
    await renderApp({ server, url: compareUrl });
    await expectText("EUR 60.00 more");
    expect(screen.getAllByText(/rooms left$/)).toHaveLength(1);
    expect(listed()[0]).toMatch("Beta Rooms");
    await press("Sort by Supplier");
    expect(listed()[0]).toMatch("Alpha Beds");
  });

  test("each currency has its own chart", async () => {
    const server = createStandIn();
    server.world.offers[0].currency = "JPY";
    await renderApp({ server, url: compareUrl });
    const yen = within(await screen.findByLabelText("Totals by supplier in JPY"));
    expect(yen.getByText("JPY 36,000")).toBeOnTheScreen();
    expect(yen.queryByText(/EUR/)).toBeNull();
  });

  test("other dates are priced without leaving the hotel", async () => {
    const { server } = await renderApp({ url: compareUrl });
    await press("Edit dates and rooms");
    await pickDate("Check-out", inDays(35));
    await press("Show offers");
    await expectText("EUR 500.00");
    expect(lastQuery(server, getOffers).checkOut).toBe(inDays(35));
  });
});
