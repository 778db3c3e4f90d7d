import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { parseISO } from "date-fns/parseISO";
import { Platform } from "react-native";
import { settle } from "./settle";

/** Of several with this name, the last, which is the one in a dialog. */
export const button = (name, role = "button") => screen.getAllByRole(role, { name }).at(-1);

export async function press(name, role = "button") {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await settle();
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

export const expectText = async (text) =>
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

/** Opens the date field with this label, and answers the platform's own picker. */
export async function pickDate(label, date) {
  await press(new RegExp(`^${label}`));
  if (Platform.OS === "android") {
    const [{ onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
    await act(async () => onValueChange({}, parseISO(date)));
  } else {
    fireEvent(screen.getByTestId("date-picker"), "valueChange", {}, parseISO(date));
    await press("Done");
  }
}
