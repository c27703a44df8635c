import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("./src", import.meta.url)) } },
  test: {
    include: ["tests/{rules,store,release}/**/*.test.ts"],
    env: { TZ: "America/Los_Angeles" },
    testTimeout: 300_000
  }
});
