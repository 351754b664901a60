import { describe, expect, test } from "@jest/globals";
import type { EntityName } from "@plumbmark/shared";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { aFakeSite, button, pickDay, see, tap, type } from "../support/app";
import { aDailyLog, aListField, aStandardText } from "../support/builders";

function aScene() {
  const scene = aFakeSite();
  const expectStored = (entity: EntityName, fields: Record<string, unknown>) =>
    waitFor(() =>
      expect(scene.backend.rows(entity)).toContainEqual(expect.objectContaining(fields)),
    );
  return { ...scene, expectStored };
}

describe("More", () => {
  const ROWS = /^(Daily logs|Reports|Areas|Failed mail|Deleted items|Settings)$/;

  test.each([
    ["admin", ["Daily logs", "Reports", "Areas", "Failed mail", "Deleted items", "Settings"]],
    ["supervisor", ["Daily logs", "Reports", "Deleted items", "Settings"]],
    ["viewer", ["Daily logs", "Reports", "Settings"]],
    ["tiler", ["Reports", "Settings"]],
  ] as const)("offers the %s the rows of their role", async (person, titles) => {
    await aScene().openAs(person, "/more");

    const rows = await screen.findAllByText(ROWS);

    expect(rows.map(({ props }) => props.children)).toEqual(titles);
  });

  test("says that reviews need a handover date", async () => {
    await aScene().openAs("supervisor", "/more");

    expect(await see("Needs a handover date")).toBeOnTheScreen();
  });

  test("gives each review's date with its count", async () => {
    const { backend, site, openAs } = aScene();
    backend.put("project", { ...site.project, handoverDate: "2027-02-26" });
    backend.put("task", site.aTask({ type: "review1y" }));

    await openAs("supervisor", "/more");

    expect(await see("1-year: 26 Feb 2028 · 1 task")).toBeOnTheScreen();
    expect(await see("5-year: 26 Feb 2032 · no tasks")).toBeOnTheScreen();
  });

  test("doesn't take a draft for the last submitted log", async () => {
    const { backend, site, openAs } = aScene();
    backend.put("dailyLog", aDailyLog({ date: "2025-05-05", status: "submitted" }));
    backend.put("dailyLog", aDailyLog({ date: "2025-05-06", createdBy: site.supervisor.id }));

    await openAs("supervisor", "/more");

    await waitFor(async () =>
      expect(await button(/Last submitted for 5 May 2025/)).toHaveTextContent(/1 draft/),
    );
  });
});

describe("Settings", () => {
  test("lets a contractor turn off mail about their own changes", async () => {
    const { openAs, expectStored } = aScene();
    await openAs("tiler", "/settings");

    fireEvent(await screen.findByLabelText("Mail me about my own changes"), "valueChange", false);

    await expectStored("member", { name: "Tom Dahl", mailOwnChanges: false });
  });

  test("signs out", async () => {
    await aScene().openAs("tiler", "/settings");

    await tap("Sign out");
    await see("Sign out?");
    await tap("Sign out");

    expect(await button("Sign in")).toBeOnTheScreen();
  });
});

describe("project details", () => {
  test("save a handover date", async () => {
    const { openAs, expectStored } = aScene();
    await openAs("admin", "/details");

    await tap("Handover date");
    await pickDay("2027-02-26");
    await tap("Save");

    await expectStored("project", { handoverDate: "2027-02-26" });
  });

  test("archive the project", async () => {
    await aScene().openAs("admin", "/details");

    await tap("Archive project", "Archive");

    expect(await see("This project is archived and read-only.")).toBeOnTheScreen();
  });

  test("reopen an archived project", async () => {
    const { backend, site, openAs, expectStored } = aScene();
    backend.put("project", { ...site.project, archived: true });
    await openAs("admin", "/details");

    await tap("Reopen project");

    await expectStored("project", { archived: false });
  });

  test("send a logo from the gallery", async () => {
    const { openAs, expectStored } = aScene();
    await openAs("admin", "/details");

    await tap("Gallery");

    await expectStored("project", { logoUrl: expect.stringContaining("/media/") });
  });

  test("remove the logo", async () => {
    const { backend, site, openAs, expectStored } = aScene();
    const logoUrl = backend.putFile("project", site.project.id, Uint8Array.of(1));
    backend.put("project", { ...site.project, logoUrl });
    await openAs("admin", "/details");

    await tap("Remove logo");

    await expectStored("project", { logoUrl: null });
  });

  test("remove a logo that has yet to be sent", async () => {
    const { backend, openAs } = aScene();
    await openAs("admin", "/details");
    await see("No logo yet");
    backend.setMode("offline");

    await tap("Gallery", "Remove logo");

    expect(await see("No logo yet")).toBeOnTheScreen();
  });

  test("refuse a logo that isn't a picture", async () => {
    const phone = await aScene().openAs("admin", "/details");
    phone.controls.nextDocuments([{ name: "Logo.pdf", content: "%PDF" }]);

    await tap("Choose a file");

    expect(await see("“Logo.pdf” is not a PNG, JPEG or WebP picture.")).toBeOnTheScreen();
  });
});

describe("areas", () => {
  test("take sixty flats in one paste", async () => {
    const flats = Array.from({ length: 60 }, (_, index) => ` Flat ${index + 1}\t\r\n\r\n`);
    await aScene().openAs("admin", "/areas");

    await tap("Add areas in Floor 1");
    await type("Area names", flats.join(""));
    await tap("Add 60 areas");

    expect(await see("Floor · 60 areas")).toBeOnTheScreen();
  });

  test("can be renamed", async () => {
    const { openAs, expectStored } = aScene();
    await openAs("admin", "/areas");

    await tap(/^Floor 1/, "Rename");
    await type("Name", "Ground floor");
    await tap("Save");

    await expectStored("area", { name: "Ground floor" });
  });

  test("say why one that is in use can't be deleted", async () => {
    await aScene().openAs("admin", "/areas");

    await tap(/^Building A/, "Delete");
    await see("Delete Building A?");
    await tap("Delete");

    expect(await see(/^Building A still holds/)).toBeOnTheScreen();
  });
});

describe("texts and lists", () => {
  test("a pasted text that is there already isn't added again", async () => {
    const { backend, openAs } = aScene();
    backend.put("standardText", aStandardText({ text: "Sealant missing" }));
    await openAs("admin", "/texts");

    await tap("Add standard texts");
    await type("Texts", "sealant missing\nCracked tile");
    await tap("Add 1 text");

    expect(await see("2 texts")).toBeOnTheScreen();
  });

  test("closing the sheet asks before pasted lines are lost", async () => {
    await aScene().openAs("admin", "/texts");

    await tap("Add standard texts");
    await type("Texts", "Cracked tile");
    await tap("Close");

    expect(await see("Discard changes?")).toBeOnTheScreen();
  });

  test("changing a list leaves what a task recorded", async () => {
    const { backend, site, openAs, expectStored } = aScene();
    backend.put("listField", aListField({ name: "Room", values: ["Bath"] }));
    backend.put("task", site.aTask({ listValues: { Room: "Bath" } }));
    await openAs("admin", "/lists");

    await tap(/Room/);
    await type("Values", "Bathroom\r\n\r\n Hall ");
    await tap("Save");

    await expectStored("listField", { values: ["Bathroom", "Hall"] });
    await expectStored("task", { listValues: { Room: "Bath" } });
  });

  test("two lists can't share a name", async () => {
    const { backend, openAs } = aScene();
    backend.put("listField", aListField({ name: "Room" }));
    await openAs("admin", "/lists");

    await tap("New list");
    await type("List name", "room");
    await tap("Save");

    expect(await see("Another list has this name.")).toBeOnTheScreen();
  });
});

test("an author restores their own deleted draft", async () => {
  const { backend, site, openAs, expectStored } = aScene();
  backend.put("task", site.aTask({ status: "draft", deleted: true }));
  await openAs("supervisor", "/deleted");

  await tap("Restore");

  await expectStored("task", { deleted: false });
});
