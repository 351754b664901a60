import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    // A folder may hold files of only one kind.
    passWithNoTests: true,
    // Each conversion already uses several cores.
    fileParallelism: false,
    testTimeout: 300_000,
  },
});
