import { useCallback } from "react";
import { useStore } from "zustand";
import { useSession } from "./contexts.ts";

/** Like `useState` for a small JSON value that screens share by `name`. It survives restarts, but not sign-out. */
export function useStoredValue<Value>(name: string): [Value | undefined, (value: Value | undefined) => void] {
  const { storedValues } = useSession();
  const value = useStore(storedValues, (values) => values[name] as Value | undefined);
  const setValue = useCallback(
    (newValue: Value | undefined) => storedValues.setState({ [name]: newValue }),
    [storedValues, name],
  );
  return [value, setValue];
}
