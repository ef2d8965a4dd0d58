import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}

function subscribeToFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}
