import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./scripts/lib/chromium";

export default defineConfig({
  testDir: "tests/browser",
  outputDir: "dist/browser-results",
  fullyParallel: true,
  forbidOnly: true,
  workers: "100%",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 360, height: 640 },
    locale: "en-US",
    actionTimeout: 20_000
  }
});
