import type { Offer } from "@lending/core/api/offers.ts";
import type { ProductType } from "@lending/core/api/schemas.ts";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StackParams } from "../../navigation/params.ts";
import { Button } from "../../ui/button.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { PRODUCT_ILLUSTRATIONS } from "../../ui/product-visuals.ts";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { useHome } from "../home/queries.ts";
import { EligibilityGate } from "./eligibility-gate.tsx";
import { type Duplicate, findDuplicate } from "./eligibility.ts";
import { NotOffered } from "./not-offered.tsx";
import { useOffers } from "./queries.ts";

const DUPLICATE_ROUTES: Record<Duplicate["kind"], keyof StackParams> = {
  application: "Application",
  creditLine: "CreditLine",
  unfundedDeposit: "Deposit",
};

interface OfferGateProps<Product extends ProductType> {
  product: Product;
  children: (offer: Offer<Product>) => ReactNode;
}

/**
 * Loads the offer for a form, or replaces the form with the reason that the customer cannot apply.
 * A successful application closes the gate, so its mutation must live in a component above it.
 */
export function OfferGate<Product extends ProductType>({
  product,
  children,
}: OfferGateProps<Product>): ReactNode {
  const offersQuery = useOffers();
  const { data: home } = useHome();
  const duplicate = home && findDuplicate(home, product);
  if (duplicate) return <AlreadyHeld product={product} duplicate={duplicate} />;
  return (
    <EligibilityGate needsVerified={product === "deposit"}>
      <Loaded query={offersQuery}>
        {(offers) => {
          const offer = offers[product];
          return offer ? children(offer) : <NotOffered />;
        }}
      </Loaded>
    </EligibilityGate>
  );
}

function AlreadyHeld({ product, duplicate }: { product: ProductType; duplicate: Duplicate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, id } = duplicate;
  return (
    <ScreenBody
      footer={
        <Button
          label={t(`products.duplicate.${kind}.action`)}
          onPress={() => navigation.dispatch(StackActions.replace(DUPLICATE_ROUTES[kind], { id }))}
        />
      }
    >
      <EmptyState
        illustration={PRODUCT_ILLUSTRATIONS[product]}
        title={t(`products.duplicate.${kind}.title`)}
        message={t(`products.duplicate.${kind}.message`)}
      />
    </ScreenBody>
  );
}
