import { fetchWhole } from "./fetch";

let request;

beforeEach(() => {
  request = {
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: () => request.onabort(),
  };
  globalThis.XMLHttpRequest = jest.fn(() => request);
});

function push(signal = new AbortController().signal) {
  const headers = { authorization: "Bearer abc" };
  return fetchWhole("https://api.test/sync/push", { method: "POST", headers, body: "{}", signal });
}

test("a request is sent as it was given", () => {
  void push();

  expect(request.open).toHaveBeenCalledWith("POST", "https://api.test/sync/push");
  expect(request.setRequestHeader).toHaveBeenCalledWith("authorization", "Bearer abc");
  expect(request.send).toHaveBeenCalledWith("{}");
});

test("a refusal is an answer like any other", async () => {
  const answering = push();

  Object.assign(request, { status: 422, responseText: "No title" }).onload();

  const answer = await answering;
  expect([answer.status, await answer.text()]).toEqual([422, "No title"]);
});

test.each(["onerror", "ontimeout"])("a request fails at %s", async (event) => {
  const answering = push();

  request[event]();

  await expect(answering).rejects.toThrow("Network request failed");
});

test("aborting ends a request that is under way", async () => {
  const controller = new AbortController();
  const answering = push(controller.signal);

  controller.abort();

  await expect(answering).rejects.toThrow("Network request failed");
});

test("a request that was aborted beforehand is never sent", async () => {
  await expect(push(AbortSignal.abort())).rejects.toThrow();

  expect(request.send).not.toHaveBeenCalled();
});

test("each part of an answer is reported as it arrives", () => {
  const onProgress = jest.fn();
  const { signal } = new AbortController();
  void fetchWhole("https://api.test/sync/pull", { method: "GET", headers: {}, signal, onProgress });

  request.onprogress();

  expect(onProgress).toHaveBeenCalledTimes(1);
});
