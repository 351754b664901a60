import { spawn, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";
import { homedir } from "node:os";
import { resolve } from "node:path";
import { runCommand } from "@plumbmark/api/runCommand";
import { parseSettings } from "@plumbmark/api/settings";
import { startServer } from "@plumbmark/api/startServer";
import { DATABASE_NAME, DATABASE_URL, ensureDevDatabase } from "./database";
import { loadDemoOnce } from "./demo/loadDemo";
import { DEMO_LOGINS, DEMO_PASSWORD } from "./demo/logins";
import { startSmtpSink } from "./smtp-sink";
import { startWmts } from "./wmts";

const host = process.env.HOST || "127.0.0.1";
const ports = {
  api: Number(process.env.PORT || 3000),
  inbox: Number(process.env.INBOX_PORT || 8025),
  metro: Number(process.env.METRO_PORT || 8081),
  preview: Number(process.env.PREVIEW_PORT || 8090),
  wmts: Number(process.env.WMTS_PORT || 8091),
};
const apiUrl = `http://${host}:${ports.api}`;
const metroReach = host === "127.0.0.1" ? "--localhost" : "--lan";
const previewUrl = `http://localhost:${ports.preview}`;

function startExpo(folder: string, options: string[], env: NodeJS.ProcessEnv): ChildProcess {
  const expo = createRequire(resolve(folder, "package.json")).resolve("expo/bin/cli");
  return spawn(process.execPath, [expo, "start", ...options], {
    cwd: folder,
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      ...env,
    },
    stdio: ["ignore", "inherit", "inherit"],
  });
}

function describeSetup(wmtsUrl: string): string {
  const logins = Object.values(DEMO_LOGINS).map(
    ({ email, name }) => `  ${email.padEnd(26)}${name}`,
  );
  return `
Plumbmark is running. Ctrl-C stops it.

  Preview in a browser      ${previewUrl}
  Inbox                     http://localhost:${ports.inbox}
  API                       ${apiUrl}
  Metro, for a phone        http://${host}:${ports.metro}
  A map service to add      ${wmtsUrl}

Test logins, all with the password ${DEMO_PASSWORD}

${logins.join("\n")}
`;
}

await runCommand(async () => {
  await ensureDevDatabase();
  const sink = await startSmtpSink({ inboxPort: ports.inbox });
  const wmts = await startWmts({ host, port: ports.wmts });
  const server = await startServer(
    parseSettings({
      DATABASE_URL,
      AUTH_SECRET: "a secret that only ever signs development tokens",
      SMTP_URL: sink.smtpUrl,
      MAIL_FROM: "Plumbmark <plumbmark@example.com>",
      PUBLIC_URL: apiUrl,
      // Outside the clone, as the database is, so that a second clone finds the files of its rows.
      MEDIA_DIR: process.env.MEDIA_DIR || resolve(homedir(), ".plumbmark", DATABASE_NAME),
      HOST: host,
      PORT: String(ports.api),
      CORS_ORIGINS: `${previewUrl},http://127.0.0.1:${ports.preview}`,
      RVT_TO_IFC_COMMAND: process.env.RVT_TO_IFC_COMMAND,
      LOG_LEVEL: "warn",
    }),
  );
  await loadDemoOnce(server, sink, wmts.url);

  const bundlers = [
    startExpo("apps/mobile", ["--dev-client", metroReach, "--port", String(ports.metro)], {
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    }),
    startExpo("dev/preview", ["--web", "--localhost", "--port", String(ports.preview)], {
      BROWSER: "none",
    }),
  ];
  console.log(describeSetup(wmts.url));

  await new Promise((stop) => {
    process.on("SIGINT", stop).on("SIGTERM", stop);
    bundlers.forEach((bundler) => bundler.on("exit", stop));
  });
  bundlers.forEach((bundler) => bundler.kill());
  await server.stop();
  await Promise.all([sink.stop(), wmts.stop()]);
});
