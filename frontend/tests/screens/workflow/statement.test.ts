import { exportStatement, getStatement } from "@staydesk/domain/workflow/endpoints";
import { screen } from "@testing-library/react-native";
import { renderApp } from "../../support/renderApp";
import { createStandIn } from "../../support/standIn/standIn";
import { press } from "../../support/steps";

function inCurrency(currency, [net, selling, margin, charges]) {
  const figures = { stays: 2, net, selling, margin, charges };
  return {
    currency,
    ...figures,
    byAgent: [{ id: "ana", name: "Ana Agent", ...figures }],
    bySupplier: [{ id: "alpha", name: "Alpha Beds", ...figures }],
  };
}

const MARCH = [
  inCurrency("EUR", ["1000.00", "1100.00", "100.00", "206.45"]),
  inCurrency("JPY", ["30000", "33000", "3000", "0"]),
];

test("the statement shows one currency at a time, exports, and steps through months", async () => {
  const server = createStandIn();
  server.on(getStatement, ({ params: { month } }) => ({
    month,
    currencies: month === "2027-03" ? MARCH : [],
  }));
  await renderApp({ server, url: "/reservations/statement?month=2027-03" });
  expect(screen.getByLabelText("Alpha Beds: EUR 1,000.00")).toBeOnTheScreen();
  expect(screen.getByText("EUR 206.45")).toBeOnTheScreen();

  await press("Currency: EUR");
  await press("JPY", "radio");
  expect(screen.getByLabelText("Alpha Beds: JPY 30,000")).toBeOnTheScreen();
  expect(screen.queryByText(/206.45/)).toBeNull();

  await press("Export CSV");
  expect(server.callsTo(exportStatement)).toMatchObject([{ params: { month: "2027-03" } }]);

  await press("Next month");
  expect(screen.getByText("No stays check out in April 2027")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Export CSV" })).toBeDisabled();
});
