import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/params.ts";
import { Screen } from "../../ui/screen.tsx";
import { StoreList } from "./store-list.tsx";

export function PartnerStoresScreen({ route }: ScreenProps<"PartnerStores">): ReactNode {
  const { t } = useTranslation();
  const { accepts } = route.params;
  return (
    <Screen title={t(`products.stores.find.${accepts}`)}>
      <StoreList accepts={accepts} />
    </Screen>
  );
}
