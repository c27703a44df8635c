// The fixture is what version 1.0.0 stored. Neither it nor these expectations may change.
import { expect, test } from "vitest";
import { stepUndone } from "@/store/events";
import stored from "../fixtures/format-1.json";
import { Device } from "../support/Device";

const summary = ({
  rowNumber,
  name,
  firstName,
  phoneRaw,
  phoneKey,
  extension,
  duplicateOf,
  state
}) => [rowNumber, name, firstName, phoneRaw, phoneKey, extension, duplicateOf, state].join("|");

test("format 1 opens whole", async () => {
  const device = new Device(stored);
  device.time = Date.parse("2027-01-08T12:00Z");
  device.billing.failure = "unreachable";
  await device.launch();

  expect(device.list("call")).toMatchObject({
    id: "b1d6fe13-2545-4d6a-9175-ea3b61ec3ef8",
    fileName: "leads.csv",
    importedAt: "2027-01-07T03:36:36.331Z",
    cursor: 2,
    status: "awaitingReturn",
    pendingIndex: 2
  });
  expect(device.list("call").contacts.map(summary)).toEqual([
    "2|Dana Whitfield||(415) 555-0142|4155550142|||done",
    "3|Marcus Oyelaran||(415) 555-0118|4155550118|||skippedManual",
    "4|Priya Nair||(628) 555-0163|6285550163|||pending",
    "5|Tomás Reyes||(510) 555-0127|5105550127|||pending",
    "6|Lena Kowalski||(650) 555-0109|6505550109|12||pending",
    "7|Owen Baptiste||||||skippedEmpty",
    "8|Mei Tanaka||+1 925 555 0136|+19255550136|||pending",
    "9|Ruth Adler||(707) 555-0155|7075550155|||pending",
    "10|D. Whitfield||415.555.0142|4155550142||2|skippedDuplicate",
    "12|Amara Okafor||(408) 555-0171|4085550171|||pending",
    "13|Jonas Berg||(916) 555-0184|9165550184|||pending"
  ]);
  expect(device.list("text")).toMatchObject({
    fileName: "crm-export.csv",
    cursor: 3,
    status: "active",
    pendingIndex: null
  });
  expect(device.list("text").contacts.map(summary)).toEqual([
    "2|Marcus Oyelaran|Marcus|(415) 555-0118|4155550118|||done",
    "3|Priya Nair|Priya|(628) 555-0163|6285550163|||pending",
    "4|Tomás Reyes|Tomás|(510) 555-0127|5105550127|||pending",
    "5|Lena Kowalski|Lena|(650) 555-0109|6505550109|||pending",
    "7|Mei Tanaka|Mei|(925) 555-0136|9255550136|||pending"
  ]);
  expect(device.state).toMatchObject({
    stats: [{ date: "2027-01-07", calls: 2, texts: 1 }],
    template: {
      body: "Hi {first}, 50% off 🌵\nAsk for {name}",
      updatedAt: "2027-01-07T03:36:43.480Z"
    },
    entitlement: {
      active: true,
      productId: "dialstep.monthly",
      expiresAt: "2027-02-06T03:36:38.100Z",
      checkedAt: "2027-01-07T03:36:38.100Z"
    }
  });

  await device.do(stepUndone({ kind: "text" }));
  expect(device.list("text")).toMatchObject({ cursor: 0, status: "ready" });
});
