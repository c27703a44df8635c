import { expect } from "@playwright/test";
import { acceptanceChecks } from "../support/acceptance";
import { journeys } from "../support/journeys";
import { test } from "./WebRep";

for (const [name, journey] of Object.entries({
  ...acceptanceChecks(expect),
  ...journeys(expect)
})) {
  test(name, ({ rep }) => journey(rep));
}
