import type { PartnerStore } from "@lending/core/api/stores.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/params.ts";
import { useDraft } from "../../runtime/use-draft.ts";
import { Screen } from "../../ui/screen.tsx";
import { StoreList } from "../products/store-list.tsx";
import { PRODUCT_LOAN_DRAFT } from "./drafts.ts";

export function StoreSearchScreen({ navigation, route }: ScreenProps<"StoreSearch">): ReactNode {
  const { t } = useTranslation();
  const { updateDraft } = useDraft(PRODUCT_LOAN_DRAFT);

  function selectStore({ id, name, city }: PartnerStore): void {
    const store = { id, name, city };
    updateDraft({ store });
    // Returns to the review if Change led here, and otherwise replaces this screen with it.
    navigation.popTo("ApplicationReview", { product: "product", request: route.params.request, store });
  }

  return (
    <Screen title={t("applications.chooseStore")}>
      <StoreList accepts="product" onSelect={selectStore} />
    </Screen>
  );
}
