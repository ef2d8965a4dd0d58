import type { ProductType } from "@lending/core/api/schemas.ts";
import { useNavigation } from "@react-navigation/native";

/** Opens the first step of a product's application. The credit line has no form, so it opens its review. */
export function useStartApplication(): (product: ProductType) => void {
  const navigation = useNavigation();
  return (product) => {
    switch (product) {
      case "product":
        return navigation.navigate("ProductLoanForm");
      case "moto":
        return navigation.navigate("MotorcycleLoanForm");
      case "credit":
        return navigation.navigate("ApplicationReview", { product });
      case "deposit":
        return navigation.navigate("DepositForm");
    }
  };
}
