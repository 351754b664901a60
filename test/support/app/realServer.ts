import { afterAll, beforeAll } from "@jest/globals";
import { fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import type { Offered } from "./serverProcess";

export interface RemoteCall {
  id: number;
  remoteFunction: number;
  inputs: unknown[];
}

type Reply = { id: number; value?: unknown; error?: string };

/** A value of the server's process. Its functions run there, so each gives a promise. */
export type Remote<Value> = Value extends (...inputs: infer Inputs) => infer Result
  ? (...inputs: Inputs) => Promise<Remote<Awaited<Result>>>
  : { [Key in keyof Value]: Remote<Value[Key]> };

export type RealServer = Remote<Offered>;

/** The real API, its workers and the mail sink, for the tests of one file. */
export function realServer(): RealServer {
  const child = fork(join(__dirname, "serverProcess.ts"), {
    execArgv: ["--import", "tsx"],
    serialization: "advanced",
  });
  const exited = once(child, "exit");
  const waiting = new Map<number, (reply: Reply) => void>();
  child.on("message", (reply: Reply) => waiting.get(reply.id)?.(reply));

  async function replyTo(id: number) {
    const reply = await Promise.race([
      new Promise<Reply>((resolve) => waiting.set(id, resolve)),
      exited.then((): Reply => ({ id, error: "The server's process has ended." })),
    ]);
    if (reply.error) throw new Error(reply.error);
    return fromSent(reply.value);
  }

  function fromSent(value: unknown): unknown {
    if (Array.isArray(value)) return Array.from(value, fromSent);
    if (Object.prototype.toString.call(value) !== "[object Object]") return value;
    const parts = value as Record<string, unknown>;
    if (!("remoteFunction" in parts))
      return Object.fromEntries(Object.entries(parts).map(([key, part]) => [key, fromSent(part)]));

    return (...inputs: unknown[]) => {
      const id = waiting.size;
      child.send({ id, remoteFunction: parts.remoteFunction, inputs });
      return replyTo(id);
    };
  }

  const server = {} as RealServer;
  const started = replyTo(0);
  beforeAll(async () => void Object.assign(server, await started));
  afterAll(async () => {
    if (child.connected) child.disconnect();
    await exited;
  });
  return server;
}
