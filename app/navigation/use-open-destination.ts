import { CommonActions, useNavigation } from "@react-navigation/native";
import type { Destination } from "./destination.ts";

export function useOpenDestination(): (destination: Destination) => void {
  const navigation = useNavigation();
  return ({ name, params }) => navigation.dispatch(CommonActions.navigate(name, params));
}
