import { afterAll, afterEach } from "vitest";
import { startTestServer, type TestServer } from "./testServer";

/**
 * One server for a Vitest file. After each test its sink is healthy and its clock is
 * right again.
 */
export async function serverForThisFile(
  options?: Parameters<typeof startTestServer>[0],
): Promise<TestServer> {
  const server = await startTestServer(options);
  afterEach(() => {
    server.sink.behave("accept");
    server.clock.set(new Date());
  });
  afterAll(() => server.stop());
  return server;
}
