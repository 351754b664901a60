import { SetupFault } from "./settings";

/** Runs an entry point. A fault in its setup ends it with one sentence instead of a stack trace. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof SetupFault)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
