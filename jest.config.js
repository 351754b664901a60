import { fileURLToPath, URL } from "node:url";

const BABEL_CONFIG = fileURLToPath(new URL("apps/mobile/babel.config.js", import.meta.url));

/** Packages that ship Flow, TypeScript or ES modules, by the start of their names. */
const UNCOMPILED = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@sentry/react-native",
  "@shopify/flash-list",
  "lucide-react-native",
  "color",
];

function project(platform) {
  const babel = [
    "babel-jest",
    { configFile: BABEL_CONFIG, caller: { name: "metro", bundler: "jest", platform } },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/apps/mobile", "<rootDir>/test"],
    testMatch: ["**/*.test.tsx"],
    transform: { "\\.[jt]sx?$": babel, "\\.mjs$": babel },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join("|")})`,
      // These are large and already compiled, so skipping them shortens a cold start.
      "/node_modules/react-native-(paper|screens|svg)/lib/commonjs/.*\\.js$",
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/jest/setup.ts"],
  };
}

export default { projects: [project("ios"), project("android")], testTimeout: 120_000 };
