import { useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Screen } from "../ui/screen.tsx";

export function PlaceholderScreen(): ReactNode {
  return <Screen title={useRoute().name}>{null}</Screen>;
}
