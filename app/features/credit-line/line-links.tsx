import { useNavigation } from "@react-navigation/native";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Store from "lucide-react-native/icons/store";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "../../ui/card.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import type { LineParams } from "./routes.ts";

export function LineLinks({ params, canBuy }: { params: LineParams; canBuy: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon={ReceiptText}
        title={t("creditLine.statements.title")}
        onPress={() => navigation.navigate("Statements", params)}
      />
      {canBuy && (
        <ListRow
          icon={Store}
          title={t("products.stores.find.credit")}
          onPress={() => navigation.navigate("PartnerStores", { accepts: "credit" })}
        />
      )}
      <ListRow
        icon={ScrollText}
        title={t("creditLine.terms.title")}
        onPress={() => navigation.navigate("CreditTerms", params)}
      />
    </ListCard>
  );
}
