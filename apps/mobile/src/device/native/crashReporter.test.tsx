import { NativeModules } from "react-native";

const DSN = "https://key@sentry.test/1";

// All of Sentry's JavaScript is real. Only its native half, which would send, stands in.
const native = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeRelease: async () => ({ id: "com.plumbmark.app", version: "1.0.0", build: "1" }),
  fetchNativeDeviceContexts: async () => ({
    contexts: { device: { name: "Sara's phone", model: "Pixel 9" }, os: { name: "Android" } },
    breadcrumbs: [{ category: "deeplink", message: "plumbmark://invite?token=secret-token" }],
  }),
};
NativeModules.RNSentry = new Proxy(native, { get: (known, name) => known[name] ?? jest.fn() });

// Loaded only now, since Sentry looks for its native half as it loads.
const Sentry = jest.requireActual("@sentry/react-native");
const { startCrashReporter } = jest.requireActual("./crashReporter");

async function sentText() {
  await Sentry.flush();
  return Buffer.from(native.captureEnvelope.mock.lastCall[0], "base64").toString();
}

const sentEvent = async () => JSON.parse((await sentText()).trim().split("\n").at(-1));

function startForSara() {
  const reporter = startCrashReporter(DSN);
  reporter.tagUser("user-1");
  reporter.tagProject("project-1");
  return reporter;
}

beforeAll(() => jest.replaceProperty(globalThis, "__DEV__", false));
beforeEach(() => jest.clearAllMocks());
afterEach(() => Sentry.getCurrentScope().setClient(undefined));

test("without a DSN nothing is sent", async () => {
  startCrashReporter(undefined).report(new Error("Broken"));
  await Sentry.flush();

  expect(native.initNativeSdk).not.toHaveBeenCalled();
  expect(native.captureEnvelope).not.toHaveBeenCalled();
});

test("an event is tagged with the two ids alone", async () => {
  startForSara().report(new Error("Broken"));

  const { user, tags } = await sentEvent();

  expect({ user, tags }).toEqual({ user: { id: "user-1" }, tags: { projectId: "project-1" } });
});

test("an event says where its error was thrown", async () => {
  function saveTask() {
    return new RangeError("Broken");
  }
  startForSara().report(saveTask());

  const [{ type, stacktrace }] = (await sentEvent()).exception.values;

  expect([type, stacktrace.frames.at(-1).function]).toEqual(["RangeError", "saveTask"]);
});

test.each([
  ["an error's message", new Error("Failed query, params: Cracked tile")],
  ["a line that looks like a frame", new Error("Failed query\nparams: Cracked tile,photos/a.jpg")],
  ["a line that ends like a frame", new Error("Failed query\nparams: Cracked tile 1/3 10:05:30")],
  ["an error's cause", new Error("Not saved", { cause: new Error("Cracked tile") })],
  ["a thrown object", { title: "Cracked tile" }],
  ["a thrown text", "Cracked tile"],
])("typed text in %s stays on the phone", async (_where, thrown) => {
  startForSara().report(thrown);

  expect(await sentText()).not.toContain("Cracked tile");
});

test.each(["Sara's phone", "secret-token", "sara@example.com"])(
  "an event doesn't hold %s",
  async (personal) => {
    const reporter = startForSara();
    Sentry.addBreadcrumb({ message: "Signed in as sara@example.com" });

    reporter.report(new Error("Broken"));

    expect(await sentText()).not.toContain(personal);
  },
);

test("after signing out an event names nobody", async () => {
  const reporter = startForSara();
  reporter.tagUser(null);

  reporter.report(new Error("Broken"));

  expect(await sentText()).not.toContain("user-1");
});

test("the native crash reporter is told to keep no breadcrumbs", () => {
  startForSara();

  expect(native.initNativeSdk.mock.lastCall[0]).toMatchObject({
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
  });
});
