import type { ProductType } from "@lending/core/api/schemas.ts";
import { ACCOUNT_ROUTES } from "./account-routes.ts";
import type { StackParams } from "./params.ts";

/** A route with its params. It is plain JSON, so a scheduled notification can carry it. */
export type Destination = {
  [Name in keyof StackParams]: undefined extends StackParams[Name]
    ? { name: Name; params?: StackParams[Name] }
    : { name: Name; params: StackParams[Name] };
}[keyof StackParams];

export function getAccountDestination({
  product,
  accountId,
}: {
  product: ProductType;
  accountId: string;
}): Destination {
  return { name: ACCOUNT_ROUTES[product], params: { id: accountId } };
}
