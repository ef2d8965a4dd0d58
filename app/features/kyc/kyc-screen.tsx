import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../ui/screen.tsx";

export function KycScreen(): ReactNode {
  return <Screen title={useTranslation().t("kyc.title")}>{null}</Screen>;
}
