import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { build } from "esbuild";

const PAGE_DIR = join(import.meta.dirname, "src/page");
const DIST_DIR = join(import.meta.dirname, "dist");

const { outputFiles } = await build({
  entryPoints: [join(PAGE_DIR, "main.ts")],
  bundle: true,
  minify: true,
  format: "iife",
  target: ["safari16", "chrome90"],
  write: false,
});
const script = outputFiles.map((file) => file.text).join("\n");
const shell = await readFile(join(PAGE_DIR, "page.html"), "utf8");
// A function, because replace() would expand the "$" patterns in a string.
const html = shell.replace("<!-- script -->", () => `<script>${script}</script>`);

await mkdir(DIST_DIR, { recursive: true });
await writeFile(join(DIST_DIR, "modelPage.js"), `export default ${JSON.stringify(html)};\n`);
