import { screen } from "@testing-library/react-native";
import { renderApp, setOnline } from "../support/renderApp";

test("the banner shows while offline", async () => {
  await renderApp();
  await setOnline(false);
  expect(await screen.findByText("Offline")).toBeOnTheScreen();
});
