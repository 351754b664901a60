const { cpSync } = require("node:fs");
const { dirname, join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

// sqlite-wasm loads its own parts by address, so it is served as it is and not bundled.
cpSync(
  dirname(require.resolve("@sqlite.org/sqlite-wasm/package.json")),
  join(module.path, "public/dist/sqlite-wasm"),
  { recursive: true },
);

module.exports = getDefaultConfig(module.path);
