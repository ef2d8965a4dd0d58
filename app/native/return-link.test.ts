import { expect, test } from "vitest";
import { parseReturnLink } from "./return-link.ts";

const REPAYMENT_ID = "01920000-0000-7000-8000-00000000abcd";

test.each([
  `lendingsavings://payment-return?repaymentId=${REPAYMENT_ID}`,
  `lendingsavings://payment-return/?repaymentId=${REPAYMENT_ID}`,
  `lendingsavings://payment-return?repaymentId=${REPAYMENT_ID}#done`,
])("reads the repayment's id from %s", (url) => {
  expect(parseReturnLink(url)).toBe(REPAYMENT_ID);
});

test.each([
  "lendingsavings://payment-return",
  "lendingsavings://payment-return?repaymentId=../me",
  `lendingsavings://payment-return?repaymentId=${REPAYMENT_ID}/cancel`,
  `lendingsavings://other?repaymentId=${REPAYMENT_ID}`,
])("ignores %s", (url) => {
  expect(parseReturnLink(url)).toBeUndefined();
});
