import type { ProductType } from "@lending/core/api/schemas.ts";
import type { LucideIcon } from "lucide-react-native";
import CreditCard from "lucide-react-native/icons/credit-card";
import Motorbike from "lucide-react-native/icons/motorbike";
import PiggyBank from "lucide-react-native/icons/piggy-bank";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import type { Illustration } from "./illustrations/canvas.tsx";
import {
  CreditLineIllustration,
  DepositIllustration,
  MotorcycleIllustration,
  ProductLoanIllustration,
} from "./illustrations/products.tsx";

export const PRODUCT_ICONS: Record<ProductType, LucideIcon> = {
  product: ShoppingBag,
  credit: CreditCard,
  moto: Motorbike,
  deposit: PiggyBank,
};

export const PRODUCT_ILLUSTRATIONS: Record<ProductType, Illustration> = {
  product: ProductLoanIllustration,
  credit: CreditLineIllustration,
  moto: MotorcycleIllustration,
  deposit: DepositIllustration,
};
