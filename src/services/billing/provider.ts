import type { BillingService } from "./BillingService";

/** metro.config.js puts the module that DIALSTEP_BILLING_MODULE names in place of this file. */
export const billing: BillingService | null = null;
