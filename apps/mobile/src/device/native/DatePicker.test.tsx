import { i18n } from "@plumbmark/shared";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { Platform } from "react-native";
import { Portal } from "react-native-paper";
import { DatePicker } from "./DatePicker";

jest.mock("@react-native-community/datetimepicker", () => {
  const { View } = jest.requireActual("react-native");
  return {
    __esModule: true,
    default: (props) => <View testID="calendar" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

jest.mock("expo-router", () => ({ useIsFocused: () => true }));

const onPick = jest.fn();
const onCancel = jest.fn();
const LATE_ON_THE_12TH = new Date(2027, 2, 12, 23, 30);

const aPicker = () => (
  <I18nextProvider i18n={i18n}>
    <Portal.Host>
      <DatePicker
        title="Due"
        value="2027-03-01"
        onPick={(day) => onPick(day)}
        onCancel={onCancel}
      />
    </Portal.Host>
  </I18nextProvider>
);

function openOn(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, "OS", platform);
  render(aPicker());
}

describe("on Android", () => {
  const dialog = () => DateTimePickerAndroid.open.mock.calls[0][0];

  beforeEach(() => openOn("android"));

  test("the dialog opens on the given day in the phone's own zone", () => {
    expect(dialog().value).toEqual(new Date(2027, 2, 1));
  });

  test("the chosen date is given as a day", () => {
    dialog().onValueChange({}, LATE_ON_THE_12TH);

    expect(onPick).toHaveBeenCalledWith("2027-03-12");
  });

  test("dismissing the dialog cancels", () => {
    dialog().onDismiss();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test("another render leaves the open dialog alone", () => {
    screen.rerender(aPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe("on iOS", () => {
  beforeEach(() => openOn("ios"));

  test("a change in the calendar picks nothing yet", () => {
    fireEvent(screen.getByTestId("calendar"), "valueChange", {}, LATE_ON_THE_12TH);

    expect(onPick).not.toHaveBeenCalled();
  });

  test("Done picks the day that the calendar shows", () => {
    fireEvent(screen.getByTestId("calendar"), "valueChange", {}, LATE_ON_THE_12TH);

    fireEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(onPick).toHaveBeenCalledWith("2027-03-12");
  });
});
