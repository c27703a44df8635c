import { ESLint } from "eslint";
import { expect, test } from "vitest";

const eslint = new ESLint();

test.each([
  ["src/services/a.ts", "void fetch('/');", "no-restricted-globals"],
  ["app/a.tsx", "void globalThis.fetch('/');", "no-restricted-properties"],
  ["src/hooks/a.ts", "navigator.sendBeacon('/');", "no-restricted-properties"],
  ["src/store/a.ts", "console.log('Dana');", "no-console"],
  ["src/services/a.ts", "import '../../dev/billing';", "no-restricted-imports"],
  ["src/rules/a.ts", "import '@/store/events';", "no-restricted-imports"],
  ["src/components/a.ts", "import 'expo-sms';", "no-restricted-imports"],
  ["src/rules/a.ts", "export const now = Date.now();", "no-restricted-syntax"]
])("lint refuses in %s: %s", async (filePath, code, rule) => {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  expect(messages.map(({ ruleId }) => ruleId)).toContain(rule);
});
