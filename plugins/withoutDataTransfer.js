// From Android 12 on, allowBackup="false" no longer stops a device-to-device transfer. These rules do.
const { mkdir, writeFile } = require("node:fs/promises");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const RESOURCE = "data_extraction_rules";
const DOMAINS = [
  "root",
  "file",
  "database",
  "sharedpref",
  "external",
  "device_root",
  "device_file",
  "device_database",
  "device_sharedpref"
];
const EXCLUDES = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join("\n");
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDES}
  </cloud-backup>
  <device-transfer>
${EXCLUDES}
  </device-transfer>
</data-extraction-rules>
`;

function nameRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:dataExtractionRules"] = `@xml/${RESOURCE}`;
  return config;
}

async function writeRules(config) {
  const folder = join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, `${RESOURCE}.xml`), RULES);
  return config;
}

module.exports = (config) =>
  withDangerousMod(withAndroidManifest(config, nameRules), ["android", writeRules]);
