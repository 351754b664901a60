import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { waitFor } from "./waitFor";

export interface Command {
  /** All that it has printed so far. */
  output(): string;
  hasEnded(): boolean;
  exitCode: Promise<number | null>;
  /** Sends the signal, and waits for the process to end. */
  kill(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs one of the server's entry points as a process of its own, with only these settings. */
export function runEntryPoint(
  name: "server" | "inviteAdmin",
  environment: Record<string, string>,
  ...args: string[]
): Command {
  const script = fileURLToPath(new URL(`../../../apps/api/src/${name}.ts`, import.meta.url));
  const child = spawn(process.execPath, ["--import", "tsx", script, ...args], {
    env: { PATH: process.env.PATH, ...environment },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  const exitCode = once(child, "close").then(([code]) => code);
  return {
    output: () => output,
    hasEnded: () => child.stderr.closed,
    exitCode,
    kill(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** What `npm start` runs, once it is listening. */
export async function startServerProcess(
  environment: Record<string, string>,
): Promise<Command & { url: string }> {
  const command = runEntryPoint("server", { ...environment, LOG_LEVEL: "info" });
  try {
    const url = await waitFor("the server to listen", () => {
      if (command.hasEnded()) throw new Error("It has ended");
      return /listening at (http[^"]+)/.exec(command.output())?.[1];
    });
    return { ...command, url };
  } catch (error) {
    await command.kill("SIGKILL");
    throw new Error(`The server did not start: ${command.output()}`, { cause: error });
  }
}
