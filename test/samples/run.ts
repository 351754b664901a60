import { spawnSync } from "node:child_process";
import { statSync } from "node:fs";
import { resolve } from "node:path";

const [folder, ...filters] = process.argv.slice(2);
// npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
const samplesDir = folder && resolve(process.env.INIT_CWD ?? ".", folder);

if (!samplesDir || !statSync(samplesDir, { throwIfNoEntry: false })?.isDirectory()) {
  console.error("Name a folder of sample files: npm run test:samples -- DIR");
  process.exit(1);
}

const { status } = spawnSync("vitest", ["run", "--root", import.meta.dirname, ...filters], {
  env: { ...process.env, SAMPLES_DIR: samplesDir },
  stdio: "inherit",
});
process.exit(status ?? 1);
