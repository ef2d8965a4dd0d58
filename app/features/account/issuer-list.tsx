import type { Issuer, Offers } from "@lending/core/api/offers.ts";
import type { ProductType } from "@lending/core/api/schemas.ts";
import { PRODUCT_TYPES } from "@lending/core/offer.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IssuerDetails } from "../../ui/issuer-details.tsx";
import { Stack } from "../../ui/layout.tsx";
import { LoadedSection } from "../../ui/loaded.tsx";
import { Heading } from "../../ui/text.tsx";
import { useOffers } from "../products/queries.ts";

/** The issuer of each product on offer, with its licence numbers and contact. */
export function IssuerList(): ReactNode {
  const { t } = useTranslation();
  const query = useOffers();
  return (
    <LoadedSection query={query}>
      {(offers) =>
        groupByIssuer(offers).map(({ issuer, products }) => (
          <Stack key={issuer.id} gap="sm">
            <Heading variant="strong">
              {products.map((product) => t(`common.product.${product}`)).join(" · ")}
            </Heading>
            <IssuerDetails issuer={issuer} />
          </Stack>
        ))
      }
    </LoadedSection>
  );
}

interface IssuerGroup {
  issuer: Issuer;
  products: ProductType[];
}

function groupByIssuer(offers: Offers): IssuerGroup[] {
  const groups: IssuerGroup[] = [];
  for (const product of PRODUCT_TYPES) {
    const issuer = offers[product]?.issuer;
    if (!issuer) continue;
    const group = groups.find((candidate) => candidate.issuer.id === issuer.id);
    if (group) group.products.push(product);
    else groups.push({ issuer, products: [product] });
  }
  return groups;
}
