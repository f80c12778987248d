import DateTimePicker from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { LanguageProvider } from "@/i18n/LanguageProvider";

import { NativeDatePicker } from "../NativeDatePicker";

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");

const INITIAL_DATE = new Date(2027, 0, 8, 12);
const PICKED_DATE = new Date(2027, 0, 4, 12);
const onSelect = jest.fn();
const onDismiss = jest.fn();

function createPickerElement() {
  return (
    <LanguageProvider language="en">
      <NativeDatePicker
        value={INITIAL_DATE}
        onSelect={(date) => onSelect(date)}
        onDismiss={() => onDismiss()}
      />
    </LanguageProvider>
  );
}

function renderPicker(platform: "ios" | "android") {
  jest.replaceProperty(Platform, "OS", platform);
  render(createPickerElement());
  return screen.UNSAFE_getByType(DateTimePicker);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe("on Android", () => {
  it("selects the date that the dialog confirms", () => {
    fireEvent(renderPicker("android"), "valueChange", {}, PICKED_DATE);
    expect(onSelect).toHaveBeenCalledWith(PICKED_DATE);
  });

  it.each(["dismiss", "error"])("closes on the %s event", (eventName) => {
    fireEvent(renderPicker("android"), eventName);
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it("keeps its handlers across renders, since new ones reset the open dialog", () => {
    const initialProps = renderPicker("android").props;
    screen.rerender(createPickerElement());
    expect(screen.UNSAFE_getByType(DateTimePicker).props).toEqual(initialProps);
  });
});

describe("on iOS", () => {
  it.each([
    ["Done", [[PICKED_DATE]]],
    ["Cancel", []],
  ])("answers %s with the selections %j", (name, expectedCalls) => {
    fireEvent(renderPicker("ios"), "valueChange", {}, PICKED_DATE);
    fireEvent.press(screen.getByRole("button", { name }));
    expect(onSelect.mock.calls).toEqual(expectedCalls);
  });
});
