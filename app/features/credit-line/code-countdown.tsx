import { CREDIT_CODE_LIFETIME_MS } from "@lending/core/credit-line/purchase.ts";
import { SECOND_MS } from "@lending/core/day.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSecondsUntil } from "../../api/use-server-time.ts";
import { Row } from "../../ui/row.tsx";

/** A component of its own, so that the QR code does not render again every second. */
export function CodeCountdown({ expiresAt }: { expiresAt: string }): ReactNode {
  const { t } = useTranslation();
  // The app's clock ticks once a second, so it can lag the instant at which the code was issued.
  const remainingSeconds = Math.min(useSecondsUntil(expiresAt), CREDIT_CODE_LIFETIME_MS / SECOND_MS);
  const minutes = Math.floor(remainingSeconds / 60);
  const seconds = String(remainingSeconds % 60).padStart(2, "0");
  return <Row label={t("creditLine.code.timeLeft")} value={`${minutes}:${seconds}`} />;
}
