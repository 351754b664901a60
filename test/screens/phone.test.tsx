import { afterEach, describe, expect, jest, test } from "@jest/globals";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo, BackHandler } from "react-native";
import { TextField } from "../../apps/mobile/src/components/fields/TextField";
import { aFakeSite, openApp, see, tap, type } from "../support/app";

afterEach(() => {
  jest.restoreAllMocks();
});

async function openFixedTask() {
  const scene = aFakeSite();
  const task = scene.backend.put(
    "task",
    scene.site.aTask({ title: "Loose rail", status: "fixed" }),
  );
  const phone = await scene.openAs("supervisor", `/tasks/${task.id}`);
  await see("Loose rail");
  return { ...scene, phone };
}

test("the database is opened only once when Android mounts the app again", async () => {
  const { phone, home } = await openFixedTask();
  const openSqlite = jest.spyOn(phone, "openSqlite");

  openApp(phone, `${home}/tasks`);
  await see("Loose rail");

  expect(openSqlite).not.toHaveBeenCalled();
});

test("a field shows a keystroke before its owner hands the text back", () => {
  render(<TextField label="Reason" value="Stil" />);

  fireEvent.changeText(screen.getByLabelText("Reason"), "Still");

  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Still");
});

test("a screen reader is told of a field's error", () => {
  render(<TextField label="Title" error="Enter a title." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Enter a title.");
});

describe("a sheet with typed text", () => {
  async function typeReason() {
    const scene = await openFixedTask();
    await tap("Reject");
    await type(/Reason/, "Still loose");
    await screen.findByDisplayValue("Still loose");
    return scene;
  }

  async function followLink(home: string) {
    await act(async () => router.push(`${home}/settings`));
    await see("Settings");
  }

  test("doesn't cover a screen that a link opens", async () => {
    const { home } = await typeReason();

    await followLink(home);

    expect(screen.queryByDisplayValue("Still loose")).toBeNull();
  });

  test("is there again on the way back from a link", async () => {
    const { home } = await typeReason();
    await followLink(home);

    await tap("Back");

    expect(await screen.findByDisplayValue("Still loose")).toBeOnTheScreen();
  });

  test("keeps a screen reader from the screen under it", async () => {
    await typeReason();

    expect(screen.queryByRole("button", { name: "Back" })).toBeNull();
  });

  test("asks before Android's back button drops it", async () => {
    const listen = jest.spyOn(BackHandler, "addEventListener");
    await typeReason();

    await act(async () => listen.mock.lastCall?.[1]({ type: "hardwareBackPress", timeStamp: 0 }));

    expect(await see("Keep editing")).toBeOnTheScreen();
  });
});

describe("iOS's swipe back", () => {
  function nativeScreen(route: string) {
    const [found] = screen.UNSAFE_root.findAll(({ props }) => props.screenId?.startsWith(route));
    return found.props;
  }

  test("starts only at the screen's edge", async () => {
    await openFixedTask();

    expect(nativeScreen("tasks/")).toMatchObject({ fullScreenSwipeEnabled: false });
  });

  test("never leaves the project", async () => {
    await openFixedTask();

    expect(nativeScreen("projects/[projectId]")).toMatchObject({ gestureEnabled: false });
  });
});
