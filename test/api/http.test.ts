import { randomUUID } from "node:crypto";
import { describe, expect, test, vi } from "vitest";
import { aSite, create } from "../support/server";
import { serverForThisFile } from "../support/server/suite";

const server = await serverForThisFile({
  environment: { CORS_ORIGINS: "http://localhost:8090", LOG_LEVEL: "silent" },
});
const site = await aSite(server);

const push = (items: object[]) =>
  site.admin.call("/sync/push", { projectId: site.id, sentAt: "2027-01-14T09:00:00Z", items });

test("the health check passes while PostgreSQL answers", async () => {
  expect((await server.call("/health")).status).toBe(200);
});

describe("a link's page", () => {
  const task = `projects/${randomUUID()}/tasks/${randomUUID()}`;

  test.each([
    ["an invitation", "/invite/aB3_-x", "plumbmark://invite/aB3_-x"],
    ["a reset", "/reset/aB3_-x", "plumbmark://reset/aB3_-x"],
    ["a task", `/open/${task}`, `plumbmark://${task}`],
  ])("opens %s in the app", async (_name, path, appLink) => {
    expect((await server.call(path)).bytes.toString()).toContain(`href="${appLink}"`);
  });

  test("is the same for a real task as for none", async () => {
    const pageOf = async (id: string) =>
      (await server.call(`/open/projects/${site.id}/tasks/${id}`)).bytes.toString().replace(id, "");

    expect(await pageOf(await site.openTask())).toBe(await pageOf(randomUUID()));
  });

  test("takes no markup for a token", async () => {
    expect((await server.call(`/invite/${encodeURIComponent('"><script>')}`)).status).toBe(400);
  });
});

describe("an error has a code and a message", () => {
  test("for an unknown address", async () => {
    expect((await server.call("/tasks")).body).toEqual({
      code: "notFound",
      message: "There is nothing at this address.",
    });
  });

  test("for an address that can't be decoded", async () => {
    expect((await server.call("/invite/%E0%A4%A")).body).toEqual({
      code: "invalid",
      message: "The request can't be read.",
    });
  });

  test("for broken JSON", async () => {
    const response = await fetch(`${server.url}/auth/login`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: "{",
    });

    expect(await response.json()).toEqual({
      code: "invalid",
      message: "The request can't be read.",
    });
  });

  test("for a push of more than 8 MB", async () => {
    const answer = await push([{ id: randomUUID(), padding: "x".repeat(9 * 1024 * 1024) }]);

    expect(answer).toMatchObject({
      status: 413,
      body: { code: "tooLarge", message: "The request is too large." },
    });
  });

  test("for a push of 501 items", async () => {
    const answer = await push(Array.from({ length: 501 }, () => ({ id: randomUUID() })));

    expect(answer).toMatchObject({
      status: 400,
      body: { code: "invalid", message: expect.stringContaining("500") },
    });
  });

  test("for a fault of the server's, without its details", async () => {
    vi.spyOn(server.dependencies.jobs, "add").mockRejectedValueOnce(
      new Error("select secret from account"),
    );

    const { body } = await server.call("/auth/password/forgot", { email: site.admin.email });

    expect(body).toEqual({
      code: "serverFault",
      message: "The server has a problem. Try again in a moment.",
    });
  });
});

test("a large pull arrives whole, in gzip even where Brotli is accepted", async () => {
  const texts = Array.from({ length: 500 }, () => create("standardText", { text: randomUUID() }));
  await site.admin.save(...texts);

  const { headers, body } = await server.call(`/sync/pull?projectId=${site.id}`, undefined, {
    authorization: `Bearer ${site.admin.accessToken()}`,
    "accept-encoding": "br, gzip",
  });

  expect([headers.get("content-encoding"), body.rows.standardText.length]).toEqual(["gzip", 500]);
});

test.each([
  ["http://localhost:8090", "http://localhost:8090"],
  ["https://elsewhere.example.com", null],
])("a page on %s is told that it may call from %s", async (origin, allowed) => {
  const { headers } = await server.call("/projects", undefined, { origin });

  expect(headers.get("access-control-allow-origin")).toBe(allowed);
});

describe("the OpenAPI description", async () => {
  const { paths } = (await server.call("/openapi.json")).body;

  test("has the fields of the shared schemas", () => {
    expect(
      paths["/sync/push"].post.requestBody.content["application/json"].schema.required,
    ).toEqual(["projectId", "sentAt", "items"]);
  });

  test("has no route that removes anything", () => {
    expect(new Set(Object.values<object>(paths).flatMap(Object.keys))).toEqual(
      new Set(["get", "post"]),
    );
  });
});
