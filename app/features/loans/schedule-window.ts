import type { InstallmentPosition } from "@lending/core/loan/installment.ts";

const WINDOW_SIZE = 6;

/** The part of a long schedule that is shown at first: from just before the oldest unpaid installment, with every late one. */
export function getScheduleWindow(installments: InstallmentPosition[]): InstallmentPosition[] {
  const firstUnpaidIndex = installments.findIndex(({ status }) => status !== "paid");
  const lastPayableIndex = installments.findLastIndex(({ status }) => status === "late" || status === "due");
  const startIndex = Math.max(Math.min(firstUnpaidIndex - 1, installments.length - WINDOW_SIZE), 0);
  return installments.slice(startIndex, Math.max(startIndex + WINDOW_SIZE, lastPayableIndex + 1));
}
