import { buildApp } from "./app";
import { closeDependencies, openDependencies, type Dependencies } from "./dependencies";
import { SetupFault, type Settings } from "./settings";
import { startWorkers } from "./workers";

export interface RunningServer {
  /** Where it listens. With PORT=0 this tells the port that it was given. */
  url: string;
  dependencies: Dependencies;
  /** Gives requests and jobs a few seconds to finish. What is cut off is done again later. */
  stop(): Promise<void>;
}

const STOP_GRACE_MS = 8_000;

/** Migrates the database, serves the API and works the queues. */
export async function startServer(
  settings: Settings,
  handedIn: Partial<Dependencies> = {},
): Promise<RunningServer> {
  const opened = await openDependencies(settings);
  const dependencies = { ...opened, ...handedIn };
  const app = await buildApp(dependencies);
  const url = await app
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch(async (error: Error) => {
      await closeDependencies(opened);
      throw new SetupFault(`The server can't listen (${error.message}): change HOST or PORT.`);
    });
  const workers = settings.RUN_JOBS ? startWorkers(dependencies) : [];

  async function stop(): Promise<void> {
    const cutOff = setTimeout(() => {
      app.server.closeAllConnections();
      workers.forEach((worker) => worker.abort());
    }, STOP_GRACE_MS);
    await Promise.all([app.close(), ...workers.map((worker) => worker.finish())]);
    clearTimeout(cutOff);
    await closeDependencies(opened);
  }
  return { url, dependencies, stop };
}
