import { expect, test } from "vitest";
import { brokenBillingClauses } from "../../dev/billingContract";
import { FakeBilling } from "../../dev/FakeBilling";

test("FakeBilling keeps the contract", async () => {
  expect(await brokenBillingClauses(Object.assign(new FakeBilling(), { delayMs: 1 }))).toEqual([]);
});

test("the contract names what a module gets wrong", async () => {
  const forgetful = Object.assign(new FakeBilling(), { restore: async () => null });
  expect(await brokenBillingClauses(forgetful)).toEqual(["restores the purchase"]);
});
