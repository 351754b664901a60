import { runCommand } from "./runCommand";
import { parseSettings } from "./settings";
import { startServer } from "./startServer";

await runCommand(async () => {
  const server = await startServer(parseSettings(process.env));
  // The listeners stay, because npm passes on a signal that the terminal has sent already.
  await new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  await server.stop();
  server.dependencies.log.info("Server stopped");
});
