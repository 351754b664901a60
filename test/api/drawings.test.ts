import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { aProject, create, remove, restore, update, waitFor, type Person } from "../support/server";
import { scriptedConverter } from "../support/server/converter";
import { serverForThisFile } from "../support/server/suite";

const converter = scriptedConverter();
const server = await serverForThisFile({ handedIn: { convert: converter.convert } });
let admin: Person;
let areaId: string;
let planId: string;
beforeEach(async () => {
  const project = await aProject(server);
  admin = project.admin;
  areaId = await project.addArea({ kind: "floor", name: "Floor 2" });
  planId = await addDrawing("Plan");
});

async function addDrawing(name: string) {
  const drawing = create("drawing", { areaId, name });
  await admin.save(drawing);
  return drawing.entityId;
}

async function convert(file: string, drawingId = planId) {
  await admin.upload("drawing", drawingId, file);
  await server.idle();
}

const drawing = async (id = planId) => (await admin.call(`/drawings/${id}`)).body;
const download = async (address: string | null) =>
  (await admin.call(`${address}`)).bytes.toString();
const pages = async () => (await admin.rows("drawing")).sort((a, b) => a.page - b.page);

/** Uploads a file whose conversion goes on until the returned function is called. */
async function startSlowConversion(file: string) {
  const release = converter.hold(file);
  await admin.upload("drawing", planId, file);
  await waitFor("the conversion to start", () => converter.started.includes(file));
  return () => Promise.all([release(), server.idle()]);
}

test("a drawing that doesn't exist is a 404", async () => {
  expect((await admin.call(`/drawings/${randomUUID()}`)).status).toBe(404);
});

test("the first file that converts is version 1", async () => {
  await convert("This PDF is locked.");
  await convert("pages 1");

  expect(await drawing()).toMatchObject({
    state: "ready",
    error: null,
    format: "pdf",
    version: 1,
    width: 4000,
    earlierVersions: [],
  });
});

describe("a drawing that has a version", () => {
  beforeEach(() => convert("pages 1 A"));

  test("keeps that version's files beside the next", async () => {
    await convert("pages 1 B");

    const {
      version,
      tilesUrl,
      earlierVersions: [earlier],
    } = await drawing();
    expect([version, await download(tilesUrl)]).toEqual([2, "page 1 of pages 1 B"]);
    expect([
      earlier.version,
      await download(earlier.tilesUrl),
      await download(earlier.fileUrl),
    ]).toEqual([1, "page 1 of pages 1 A", "pages 1 A"]);
  });

  const georef = { lat: 59.9, lng: 10.7, rotation: 0, scale: 80 };

  test.each([
    ["keeps its georeference for a sheet of the same shape", "pages 1 B", georef],
    ["loses its georeference to a sheet of another shape", "pages 1 square", null],
  ])("%s", async (_name, file, expected) => {
    await admin.save(update("drawing", planId, { georef: { from: null, to: georef } }));

    await convert(file);

    expect(await drawing()).toMatchObject({ version: 2, georef: expected });
  });

  test("has the sender of the next in its history", async () => {
    await convert("pages 1 B");

    const { fileUrl, earlierVersions } = await drawing();
    expect((await admin.rows("historyEntry")).at(-1)).toMatchObject({
      entityId: planId,
      actorId: admin.memberId,
      diffJson: JSON.stringify({ fileUrl: { from: earlierVersions[0].fileUrl, to: fileUrl } }),
    });
  });

  test("is dated with the upload while the next is converted", async () => {
    const before = await drawing();

    const finish = await startSlowConversion("pages 1 dated");
    const during = await drawing();
    await finish();

    expect(Date.parse(during.updatedAt)).toBeGreaterThan(Date.parse(before.updatedAt));
  });

  test("gets no new version from the same bytes", async () => {
    await convert("pages 1 A");

    expect(await drawing()).toMatchObject({ state: "ready", version: 1 });
  });

  test("stays in use while the next is processing", async () => {
    const { tilesUrl } = await drawing();
    const finish = await startSlowConversion("pages 1 slow");

    const meanwhile = await drawing();
    await finish();

    expect(meanwhile).toMatchObject({ state: "processing", version: 1, tilesUrl });
  });

  test("stays in use when the next fails", async () => {
    const { tilesUrl } = await drawing();

    await convert("This PDF is locked.");

    expect(await drawing()).toMatchObject({
      state: "failed",
      error: "This PDF is locked.",
      version: 1,
      tilesUrl,
    });
  });

  test("can't become a model, which would lose its pins", async () => {
    await convert("model");

    expect(await drawing()).toMatchObject({
      state: "failed",
      error: expect.stringContaining("Add it as a new drawing"),
      format: "pdf",
    });
  });
});

describe("when a second upload finishes before the first", () => {
  async function overtake(first: string, second: string) {
    const finishFirst = await startSlowConversion(first);
    await admin.upload("drawing", planId, second);
    await waitFor("the second to finish", async () => (await drawing()).state !== "processing");
    await finishFirst();
    const { state, fileUrl } = await drawing();
    return [state, await download(fileUrl)];
  }

  test("the drawing ends on the second", async () => {
    expect(await overtake("pages 1 first", "pages 1 second")).toEqual(["ready", "pages 1 second"]);
  });

  test("the first is used if the second failed", async () => {
    expect(await overtake("pages 1 sound", "Broken.")).toEqual(["failed", "pages 1 sound"]);
  });
});

test("a message that quotes a NUL from the file is still stored", async () => {
  await convert("Unknown layer \0walls");

  expect((await drawing()).error).toBe("Unknown layer walls");
});

describe("a PDF of three pages", () => {
  beforeEach(() => convert("pages 3 A"));

  test("gives three drawings in its area", async () => {
    expect(await pages()).toMatchObject([
      { name: "Plan", page: 1, firstPageId: null },
      { name: "Plan (page 2)", page: 2, firstPageId: planId, areaId, state: "ready" },
      { name: "Plan (page 3)", page: 3, firstPageId: planId, areaId, state: "ready" },
    ]);
  });

  test("renews the same drawings with its next version", async () => {
    await convert("pages 4 B");

    expect((await pages()).map(({ version }) => version)).toEqual([2, 2, 2, 1]);
  });

  test("says so on a page that its next version lacks", async () => {
    await convert("pages 2 B");

    expect((await pages())[2]).toMatchObject({
      version: 1,
      warnings: [expect.stringContaining("doesn't have this page")],
    });
  });

  test.each([
    ["pages 3 B", "page 2 of pages 3 B"],
    ["pages 1 B", "page 1 of pages 1 B"],
  ])("takes the fitting page of '%s' when that is sent to page 2", async (file, tiles) => {
    const [, { id }] = await pages();

    await convert(file, id);

    expect(await download((await drawing(id)).tilesUrl)).toBe(tiles);
  });
});

describe("a job that is handed out again", () => {
  const latestUpload = async () =>
    (await server.sql('select * from upload where "entityId" = $1', [planId]))[0];

  /** Leaves an upload as a server does that dies in mid-conversion, and lets its claim run out. */
  async function afterDeaths(count: number) {
    await convert("pages 1");
    const { id } = await latestUpload();
    await server.sql("update upload set state = 'processing', starts = $2 where id = $1", [
      id,
      count,
    ]);
    await server.sql("update drawing set state = 'processing' where id = $1", [planId]);
    server.clock.advance(30_000);
    await server.dependencies.jobs.add(server.dependencies.db, "conversion", [id]);
    await server.idle();
    return drawing();
  }

  test("finishes the conversion of a server that died", async () => {
    expect((await afterDeaths(1)).state).toBe("ready");
  });

  test("fails a file that three servers have died on", async () => {
    expect(await afterDeaths(3)).toMatchObject({
      state: "failed",
      error: expect.stringContaining("Upload it again"),
    });
  });

  test("leaves a conversion alone whose server is alive", async () => {
    const finish = await startSlowConversion("pages 1 long");
    await server.dependencies.jobs.add(server.dependencies.db, "conversion", [
      (await latestUpload()).id,
    ]);
    const putOff = "select 1 from pgboss.job where name = 'conversion' and start_after > now()";
    await waitFor("the second job to be put off", async () => (await server.sql(putOff))[0]);

    await finish();

    expect((await latestUpload()).starts).toBe(1);
  });
});

describe("the model set", () => {
  let structureId: string;
  beforeEach(async () => {
    structureId = await addDrawing("Structure");
    await admin.upload("drawing", structureId, "model S");
    await convert("model A", await addDrawing("Architecture"));
  });

  async function disciplineNames() {
    const [{ disciplines }] = await admin.rows("modelSet");
    return disciplines.map(({ name }) => name);
  }

  test("has a manifest of each discipline's model at its origin", async () => {
    const [{ assembledUrl }] = await admin.rows("modelSet");
    const { modelUrl } = await drawing(structureId);

    expect((await admin.call(assembledUrl)).body.disciplines).toMatchObject([
      { name: "Architecture" },
      { name: "Structure", drawingId: structureId, modelUrl, origin: [1, 2, 3] },
    ]);
  });

  test("follows a rename", async () => {
    await admin.save(update("drawing", structureId, { name: { from: "Structure", to: "Steel" } }));

    expect(await disciplineNames()).toEqual(["Architecture", "Steel"]);
  });

  test("loses a deleted model", async () => {
    await admin.save(remove("drawing", structureId));

    expect(await disciplineNames()).toEqual(["Architecture"]);
  });

  test("regains a restored model", async () => {
    await admin.save(remove("drawing", structureId));
    await admin.save(restore("drawing", structureId));

    expect(await disciplineNames()).toEqual(["Architecture", "Structure"]);
  });
});

describe("a map layer", () => {
  async function uploadTo(kind: string, file: string) {
    const layer = create("mapLayer", { kind });
    await admin.save(layer);
    const answer = await admin.upload("mapLayer", layer.entityId, file);
    await server.idle();
    return { answer, layer: (await admin.rows("mapLayer"))[0] };
  }

  test("of shapes gets its GeoJSON", async () => {
    const { layer } = await uploadTo("gis", "shapes");

    expect([layer.state, await download(layer.geoJsonUrl)]).toEqual(["ready", "shapes of shapes"]);
  });

  test("whose file is unusable says why", async () => {
    expect((await uploadTo("gis", "No coordinates.")).layer).toMatchObject({
      state: "failed",
      error: "No coordinates.",
    });
  });

  test("of WMTS tiles takes no file", async () => {
    expect((await uploadTo("wmts", "shapes")).answer.status).toBe(400);
  });
});
