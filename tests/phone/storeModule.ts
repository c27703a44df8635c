import { FakeBilling } from "../../dev/FakeBilling";

export const billing = new FakeBilling();
