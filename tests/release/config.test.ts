import { execSync } from "node:child_process";
import { mkdtempSync, readFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, test } from "vitest";
import withoutDataTransfer from "../../plugins/withoutDataTransfer";

const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", DIALSTEP_DEV_BUILD: "" };
const config = JSON.parse(
  execSync("npx expo config --type introspect --json", { env, encoding: "utf8" })
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

test("Android is asked for no permission, not even the network", () => {
  const permissions = manifest["uses-permission"].map(({ $ }) => $);
  expect(permissions.filter((permission) => permission["tools:node"] !== "remove")).toEqual([]);
  expect(permissions.map((permission) => permission["android:name"])).toContain(
    "android.permission.INTERNET"
  );
});

test("iOS is asked for no permission", () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual([]);
  expect(ios.entitlements).toEqual({});
});

test("lists stay out of backups and transfers", async () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  expect(application.$["android:allowBackup"]).toBe("false");

  const platformProjectRoot = mkdtempSync(join(tmpdir(), "dialstep-"));
  await withoutDataTransfer({}).mods.android.dangerous({
    mods: {},
    modRequest: { platformProjectRoot }
  });
  const resource = application.$["android:dataExtractionRules"].slice(1);
  const rules = readFileSync(join(platformProjectRoot, `app/src/main/res/${resource}.xml`), "utf8");
  for (const route of ["cloud-backup", "device-transfer"]) {
    expect(rules).toMatch(new RegExp(`<${route}>.*<exclude domain="database".*</${route}>`, "s"));
  }
});

test("over-the-air updates are off", () => {
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(application["meta-data"]).toContainEqual({
    $: { "android:name": "expo.modules.updates.ENABLED", "android:value": "false" }
  });
});

test("the privacy manifest declares no collection and no tracking", () => {
  expect(config.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: []
  });
});
