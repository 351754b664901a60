import { expect, test } from "vitest";
import { downloads } from "../../apps/mobile/src/db/schema";
import { photographing } from "../support/items";
import type { Phone } from "../support/phone";
import { tinyJpeg } from "../support/tinyJpeg";
import { useRealSite } from "./realSite";

const realSite = useRealSite();

/** The painter had synced past the tilers' task and its photo, and now stands in for the tiler. */
async function withNewSubstitute() {
  const { server, admin, supervisor, site, task, phoneOf } = await realSite();
  const photo = await supervisor.save(photographing(task));
  await supervisor.upload("photo", photo.id, tinyJpeg());
  const phone = await phoneOf("painter");
  const people = { memberId: site.tiler.id, substituteMemberId: site.painter.id };
  await admin.create("substitution", { ...people, from: "2027-03-01", to: "2027-03-05" });
  await phone.sync();
  return { server, phone };
}

async function holdingsOf(phone: Phone) {
  return {
    tasks: (await phone.rows("task")).length,
    history: (await phone.rows("historyEntry")).filter(({ rootId }) => rootId !== null).length,
    photos: (await phone.rows("photo")).length,
    files: (await phone.db().select().from(downloads)).filter(({ isDone }) => isDone).length,
  };
}

test("a new substitute gets the older tasks, with all that hangs on them", async () => {
  const { phone } = await withNewSubstitute();

  expect(await holdingsOf(phone)).toEqual({ tasks: 1, history: 3, photos: 1, files: 1 });
});

test("they leave the substitute's phone the day after the end date", async () => {
  const { server, phone } = await withNewSubstitute();
  server.clock.freeze("2027-03-06T06:00:00Z");

  await phone.sync();

  expect(await holdingsOf(phone)).toEqual({ tasks: 0, history: 0, photos: 0, files: 0 });
});
