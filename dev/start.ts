import { spawn, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";
import { resolve } from "node:path";
import { runCommand } from "@plumbmark/api/runCommand";
import { parseSettings } from "@plumbmark/api/settings";
import { startServer } from "@plumbmark/api/startServer";
import { DATABASE_URL, ensureDevDatabase } from "./database";
import { loadDemoOnce } from "./demo/loadDemo";
import { DEMO_LOGINS, DEMO_PASSWORD } from "./demo/logins";
import { startSmtpSink } from "./smtp-sink";

const host = process.env.HOST || "127.0.0.1";
const ports = { api: Number(process.env.PORT || 3000), inbox: 8025, metro: 8081, preview: 8090 };
const apiUrl = `http://${host}:${ports.api}`;
const previewUrl = `http://localhost:${ports.preview}`;

function startExpo(folder: string, options: string[], env: NodeJS.ProcessEnv): ChildProcess {
  const expo = createRequire(resolve(folder, "package.json")).resolve("expo/bin/cli");
  return spawn(process.execPath, [expo, "start", "--offline", ...options], {
    cwd: folder,
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      ...env,
    },
    stdio: ["ignore", "inherit", "inherit"],
  });
}

function describeSetup(inboxUrl: string): string {
  const logins = Object.values(DEMO_LOGINS).map(
    ({ email, name }) => `  ${email.padEnd(26)}${name}`,
  );
  return `
Plumbmark is running. Ctrl-C stops it.

  Preview in a browser      ${previewUrl}
  Inbox                     ${inboxUrl}
  API                       ${apiUrl}
  Metro, for a phone        http://${host}:${ports.metro}

Test logins, all with the password ${DEMO_PASSWORD}

${logins.join("\n")}
`;
}

await runCommand(async () => {
  await ensureDevDatabase();
  const sink = await startSmtpSink({ inboxPort: ports.inbox });
  const server = await startServer(
    parseSettings({
      DATABASE_URL,
      AUTH_SECRET: "a secret that only ever signs development tokens",
      SMTP_URL: sink.smtpUrl,
      MAIL_FROM: "Plumbmark <plumbmark@example.com>",
      PUBLIC_URL: apiUrl,
      MEDIA_DIR: resolve(".data/media"),
      HOST: host,
      PORT: String(ports.api),
      CORS_ORIGINS: `${previewUrl},http://127.0.0.1:${ports.preview}`,
      RVT_TO_IFC_COMMAND: process.env.RVT_TO_IFC_COMMAND,
      LOG_LEVEL: "warn",
    }),
  );
  await loadDemoOnce(server, sink);

  const bundlers = [
    startExpo("apps/mobile", ["--dev-client", "--port", String(ports.metro)], {
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    }),
    startExpo("dev/preview", ["--web", "--port", String(ports.preview)], { BROWSER: "none" }),
  ];
  console.log(describeSetup(`http://localhost:${ports.inbox}`));

  await new Promise((stop) => {
    process.on("SIGINT", stop).on("SIGTERM", stop);
    bundlers.forEach((bundler) => bundler.on("exit", stop));
  });
  bundlers.forEach((bundler) => bundler.kill());
  await server.stop();
  await sink.stop();
});
