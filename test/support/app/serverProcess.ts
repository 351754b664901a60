// The real server for screen tests. It runs outside Jest, whose globals are React Native's.
import { anAccount, aSite, startTestServer } from "../server";
import type { RemoteCall } from "./realServer";

const server = await startTestServer();
const held: unknown[] = [];

/** Functions can't cross to the test, so each is kept here and sent as its number. */
function toSendable(value: unknown): unknown {
  if (typeof value === "function") return { remoteFunction: held.push(value) - 1 };
  if (Array.isArray(value)) return value.map(toSendable);
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(Object.entries(value).map(([key, part]) => [key, toSendable(part)]));
}

process.on("message", async ({ id, remoteFunction, inputs }: RemoteCall) => {
  try {
    const call = held[remoteFunction] as (...inputs: unknown[]) => unknown;
    process.send?.({ id, value: toSendable(await call(...inputs)) });
  } catch (error) {
    process.send?.({ id, error: String(error) });
  }
});
process.on("disconnect", () => server.stop());

const offered = {
  url: server.url,
  clock: server.clock,
  idle: server.idle,
  waitForMail: server.waitForMail,
  aSite: () => aSite(server),
  anAccount: () => anAccount(server),
};
export type Offered = typeof offered;

process.send?.({ id: 0, value: toSendable(offered) });
