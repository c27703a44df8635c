import { expect, test } from "@jest/globals";
import { acceptanceChecks } from "../support/acceptance";
import { PhoneRep } from "./PhoneRep";

for (const [name, check] of Object.entries(acceptanceChecks(expect)))
  test(name, () => check(new PhoneRep()));
