import { afterEach } from "@jest/globals";
import { render } from "@testing-library/react-native";
import { getMockContext } from "expo-router/testing-library";
import { ExpoRoot } from "expo-router";
import { AppProviders } from "../../../apps/mobile/src/providers/AppProviders";
import { nodeDevice } from "../device/nodeDevice";
import { storeSession } from "../phone";

export type TestDevice = ReturnType<typeof nodeDevice>;
export type DeviceOptions = Omit<Parameters<typeof nodeDevice>[0], "apiUrl">;

/** The real server, or the fake backend. */
interface Backend {
  url: string;
  connect?: (device: TestDevice) => TestDevice;
}

const devices: TestDevice[] = [];
let running: ReturnType<typeof render> | undefined;

function closeApp() {
  running?.unmount();
  running = undefined;
}

afterEach(async () => {
  closeApp();
  for (const device of devices.splice(0)) await device.controls.discard();
});

export function aPhone(backend: Backend, options: DeviceOptions = {}) {
  const device = nodeDevice({ apiUrl: backend.url, ...options });
  devices.push(device);
  return backend.connect?.(device) ?? device;
}

/** A phone on which this person has signed in before. */
export async function phoneOf(
  backend: Backend,
  person: { email: string; password?: string },
  options?: DeviceOptions,
) {
  const device = aPhone(backend, options);
  await storeSession(device, person.email, person.password);
  return device;
}

/** Starts the app with its real routes, as a tap on its icon or on a link would. */
export function openApp(device: TestDevice, link = "/") {
  closeApp();
  // Not renderRouter: it starts the app on fake timers, and what waits on those never goes on.
  running = render(
    <AppProviders device={device}>
      <ExpoRoot context={getMockContext("apps/mobile/app")} location={link} />
    </AppProviders>,
  );
  // SQLite and the server answer when they will, so React can't expect each update inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
}

/** Kills the app, and gives the same phone to start it on again. */
export async function killApp(backend: Backend, device: TestDevice, options: DeviceOptions = {}) {
  // Closed first, so that nothing gets to tidy up on its way out.
  await device.controls.close();
  closeApp();
  return aPhone(backend, { ...options, folder: device.controls.folder });
}
