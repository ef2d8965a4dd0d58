import { expect, test } from "vitest";
import { resolveCountry } from "./location.ts";

const US_ADDRESS = "8.8.8.8";

test.each([
  ["Manila", 14.6, 120.98, "PH"],
  ["Itbayat", 20.79, 121.84, "PH"],
  ["Sitangkai", 4.66, 119.39, "PH"],
  ["Pag-asa", 11.05, 114.28, "PH"],
  ["the Turtle Islands", 6.07, 118.31, "PH"],
  ["the Sulu Sea", 8.8, 120, "PH"],
  ["the Sibuyan Sea", 12.7, 122.5, "PH"],
  ["the Bohol Sea", 9.2, 124, "PH"],
  ["Sandakan", 5.84, 118.1, "MY"],
  ["Kaohsiung", 22.62, 120.3, "TW"],
  ["the open Pacific", 25, 170, null],
])(
  "a position in %s (%d, %d) resolves to %s whatever the IP address",
  (_name, latitude, longitude, expectedCountry) => {
    expect(resolveCountry({ latitude, longitude }, US_ADDRESS)).toBe(expectedCountry);
  },
);

test.each([
  ["112.198.0.1", "PH"],
  [US_ADDRESS, "US"],
  [`::ffff:${US_ADDRESS}`, "US"],
  ["127.0.0.1", null],
  ["192.168.1.20", null],
  ["2001:db8::1", null],
])("with no position, %s resolves to %s", (ipAddress, expectedCountry) => {
  expect(resolveCountry(undefined, ipAddress)).toBe(expectedCountry);
});
