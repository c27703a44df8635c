import { type Browser, chromium } from "@playwright/test";
import { chromiumOptions } from "./chromium";
import { serve } from "./serve";

/** Serves an exported web build and runs Chromium for as long as the work takes. */
export async function withSite(
  folder: string,
  work: (browser: Browser, url: string) => Promise<void>
): Promise<void> {
  const site = await serve(folder);
  const browser = await chromium.launch(chromiumOptions());
  try {
    await work(browser, site.url);
  } finally {
    await browser.close();
    site.close();
  }
}
