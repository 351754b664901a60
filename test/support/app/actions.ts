import { expect } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

type Words = string | RegExp;

/** The size that a drawing or a photo gets on the screen. */
export const VIEWPORT = { width: 400, height: 600 };
const PHOTO_CORNER = { x: 20, y: 250 };

/** Waits until the text is on the screen. */
export async function see(text: Words) {
  const [first] = await screen.findAllByText(text);
  return first;
}

export function seeNo(text: Words) {
  return waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
}

/** Waits for a button that can be pressed. Of several, the last is the one on top. */
export async function button(name: Words) {
  const found = await screen.findAllByRole(/^(button|tab)$/, { name, disabled: false });
  return found[found.length - 1];
}

export async function tap(...names: Words[]) {
  for (const name of names) {
    const target = await button(name);
    await act(async () => fireEvent.press(target));
  }
}

export async function type(label: Words, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Nothing is laid out under Jest, and a drawing or a photo shows once it knows its room. */
export async function layOutViewport() {
  fireEvent(await screen.findByTestId("viewport"), "layout", { nativeEvent: { layout: VIEWPORT } });
}

export async function longPress(at = { x: 200, y: 300 }) {
  // A gesture gets the callbacks of the latest render only on the next turn.
  await new Promise((resolve) => setImmediate(resolve));
  const steps = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...at }));
  await act(async () => fireGestureHandler(getByGestureTestId("longPress"), steps));
}

/** Drags a finger over the photo in the markup screen. */
export async function drawOnPhoto(...points: [x: number, y: number][]) {
  const canvas = await screen.findByLabelText("Photo to draw on");
  // As on Android, only the first touch's location is sure to be measured from the photo.
  const [[locationX, locationY]] = points;
  const touches = points.map(([x, y]) => ({
    nativeEvent: { locationX, locationY, pageX: PHOTO_CORNER.x + x, pageY: PHOTO_CORNER.y + y },
  }));
  touches.forEach((touch, index) =>
    fireEvent(canvas, index === 0 ? "responderGrant" : "responderMove", touch),
  );
  fireEvent(canvas, "responderRelease", touches.at(-1));
}

export async function pickDay(day: string) {
  fireEvent(await screen.findByTestId("date-picker"), "pick", day);
}
