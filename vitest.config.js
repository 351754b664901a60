import { defineConfig } from "vitest/config";

// Vitest runs every *.test.ts. Jest runs every *.test.tsx, since those need React Native.
export default defineConfig({
  test: {
    include: ["{apps,packages,dev,test}/**/*.test.ts"],
    exclude: ["**/node_modules/**", "test/samples/**"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
