import { FAKE_BILLING, runOrExit } from "./lib/run";

runOrExit("expo", ["export", "--platform", "web", "--output-dir", "dist/demo"], {
  env: { DIALSTEP_BILLING_MODULE: FAKE_BILLING }
});
