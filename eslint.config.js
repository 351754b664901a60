import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "test/**"];

const toolingImports = {
  regex: "^(\\.\\./)+(dev|test|bench)/",
  message: "The product runs without dev/, test/ and bench/.",
};
const reactImports = {
  regex: "^(react|react-native|react-native-.*|expo|expo-.*)$",
  message: "This layer also runs in Node, without React or Expo.",
};
const serverImports = {
  regex: "^(node:|pg$|drizzle-orm)",
  message: "This package runs on the phone and on the server.",
};
const screenImports = {
  regex: "/screens/",
  message: "Imports point from screens to the layers under them.",
};
const interfaceImports = {
  regex: "/(components|hooks|providers)/",
  message: "Imports point from the interface to the data, never back.",
};
const otherFeatureImports = {
  regex:
    "^(\\.\\./)+(account|admin|checklists|dailyLogs|drawings|more|projects|reports|siteWalks|syncStatus|tasks)/",
  message: "A part that two features share belongs in components/ or hooks/.",
};

function forbidImports(files, patterns) {
  return {
    files,
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns: [toolingImports, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "**/expo-env.d.ts"]),
  js.configs.recommended,
  {
    files: ["apps/mobile/**/*.{ts,tsx}", "dev/preview/**/*.{ts,tsx}"],
    extends: [expo],
    // tsc already checks imports, and far faster.
    rules: {
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  { files: ["**/*.{ts,tsx}"], extends: [typescript.configs.strict] },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/consistent-type-assertions": ["error", { assertionStyle: "never" }],
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "no-nested-ternary": "error",
      eqeqeq: "error",
    },
  },
  { files: ["**/*.cjs", "**/babel.config.js"], languageOptions: { sourceType: "commonjs" } },
  forbidImports(["apps/**/*.{ts,tsx}", "packages/**/*.ts"], []),
  forbidImports(["packages/{shared,report}/**/*.ts"], [reactImports, serverImports]),
  forbidImports(["apps/mobile/src/{components,hooks,providers}/**/*.{ts,tsx}"], [screenImports]),
  forbidImports(["apps/mobile/src/screens/**/*.{ts,tsx}"], [otherFeatureImports]),
  forbidImports(
    ["apps/mobile/src/{db,sync,services}/**/*.ts"],
    [reactImports, screenImports, interfaceImports],
  ),
);
