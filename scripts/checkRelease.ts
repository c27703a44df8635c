// Exports the release for all three platforms, checks what is in it, and prints its sizes.
import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { sampleCsv } from "../dev/sampleLists";
import { BrowserRep } from "./lib/BrowserRep";
import { FAKE_BILLING, run, runOrExit } from "./lib/run";
import { withSite } from "./lib/withSite";

const PLATFORMS = ["ios", "android", "web"];
// Hermes's compiler is not shipped for Linux on Arm.
const BYTECODE = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];

const exportArguments = (platform: string): string[] => [
  "export",
  "--platform",
  platform,
  "--source-maps",
  "--output-dir",
  `dist/release/${platform}`,
  ...BYTECODE
];
const kilobytes = (bytes: number): string => `${Math.round(bytes / 1024)} KB`;

function checkFakeBillingIsRefused(platform: string): void {
  const { status, stdout, stderr } = run("expo", exportArguments(platform), {
    capture: true,
    env: { DIALSTEP_BILLING_MODULE: FAKE_BILLING }
  });
  assert.notEqual(status, 0, `A ${platform} release was built with FakeBilling.`);
  assert.match(stdout + stderr, /cannot hold anything from dev/);
}

function checkExport(platform: string): void {
  runOrExit("expo", exportArguments(platform), {
    capture: true,
    env: { DIALSTEP_BILLING_MODULE: "" }
  });
  const folder = `dist/release/${platform}`;
  const files = readdirSync(folder, { recursive: true, encoding: "utf8" }).map((name) =>
    join(folder, name)
  );
  const map = files.find((file) => file.endsWith(".map"));
  assert(map, `The ${platform} export has no source map.`);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(map, "utf8"));
  assert(sources.includes("/src/services/billing/provider.ts"));
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|tests|scripts|bench)\//.test(source)),
    []
  );

  const bundle = readFileSync(map.replace(/\.map$/, ""));
  assert(!bundle.includes("FakeBilling"));
  const assets = files
    .filter((file) => file.startsWith(join(folder, "assets")))
    .map((file) => statSync(file));
  const assetBytes = assets.reduce((sum, asset) => sum + (asset.isFile() ? asset.size : 0), 0);
  console.log(
    `${platform}: nothing from dev/. Code ${kilobytes(bundle.length)} (${kilobytes(gzipSync(bundle).length)} gzipped), assets ${kilobytes(assetBytes)}.`
  );
}

async function checkLockedWithoutAStore(): Promise<void> {
  await withSite("dist/release/web", async (browser, url) => {
    const rep = new BrowserRep(await browser.newPage(), url);
    await rep.open("/queue/call", { call: { csv: sampleCsv(3) } });
    await rep.tap("Start / Call Next");
    await rep.sees(/^Purchases are unavailable/).waitFor();
    assert.deepEqual(rep.links, []);
  });
  console.log("Without a store module, Start stays locked.");
}

PLATFORMS.forEach(checkFakeBillingIsRefused);
PLATFORMS.forEach(checkExport);
void checkLockedWithoutAStore();
