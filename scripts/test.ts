// Runs the three levels of tests and adds them up. A skipped test counts as a failure.
import { existsSync, mkdirSync, readFileSync, rmSync } from "node:fs";
import { run } from "./lib/run";

interface Totals {
  passed: number;
  failed: number;
}

const REPORT = "dist/test-report.json";

function readReport(): Totals {
  if (!existsSync(REPORT)) return { passed: 0, failed: 0 };
  const { stats, numPassedTests, numTotalTests } = JSON.parse(readFileSync(REPORT, "utf8"));
  // Playwright's report has its own form. Vitest's follows Jest's.
  return stats
    ? { passed: stats.expected, failed: stats.unexpected + stats.flaky + stats.skipped }
    : { passed: numPassedTests, failed: numTotalTests - numPassedTests };
}

function runLevel(command: string, ...args: string[]): Totals {
  rmSync(REPORT, { force: true });
  const { status } = run(command, args, { env: { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT } });
  const { passed, failed } = readReport();
  return { passed, failed: status === 0 && passed > 0 ? failed : Math.max(1, failed) };
}

mkdirSync("dist", { recursive: true });
const levels = [
  runLevel("vitest", "run", "--reporter=default", "--reporter=json", `--outputFile.json=${REPORT}`),
  runLevel("jest", "--json", `--outputFile=${REPORT}`),
  run("npm", ["run", "build:demo"]).status === 0
    ? runLevel("playwright", "test", "--reporter=dot,json")
    : { passed: 0, failed: 1 }
];

const total = (key: keyof Totals): number => levels.reduce((sum, level) => sum + level[key], 0);
console.log(`${total("passed")} passed, ${total("failed")} failed`);
process.exitCode = total("failed") === 0 ? 0 : 1;
