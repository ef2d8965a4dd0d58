import { formatAmount } from "@lending/core/money-text.ts";
import type { Centavos } from "@lending/core/money.ts";
import type { TFunction } from "i18next";

/** An amount for screen readers, some of which do not know ₱: "5,000 pesos and 50 centavos". */
export function describeAmount(t: TFunction, amount: Centavos): string {
  const [pesos = "", centavos = ""] = formatAmount(amount).split(".");
  if (centavos === "00") return t("common.spokenAmount.whole", { pesos });
  return t("common.spokenAmount.withCentavos", { pesos, centavos: Number(centavos) });
}
