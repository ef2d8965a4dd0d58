import type { InstallmentPosition } from "@lending/core/loan/installment.ts";

const WINDOW_SIZE = 6;

/** The part of a long schedule that is shown at first. It starts at the last paid installment and hides no late one. */
export function getScheduleWindow(installments: InstallmentPosition[]): InstallmentPosition[] {
  const lastPaidIndex = installments.findLastIndex(({ status }) => status === "paid");
  const lastPayableIndex = installments.findLastIndex(({ status }) => status === "late" || status === "due");
  const startIndex = Math.max(Math.min(lastPaidIndex, installments.length - WINDOW_SIZE), 0);
  return installments.slice(startIndex, Math.max(startIndex + WINDOW_SIZE, lastPayableIndex + 1));
}
