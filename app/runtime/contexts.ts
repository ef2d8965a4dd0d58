import { createContext, use } from "react";
import type { Device } from "../device.ts";
import type { Session } from "./session.ts";
import type { Runtime } from "./start-runtime.ts";

export const RuntimeContext = createContext<Runtime | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime requires a RuntimeContext ancestor");
  return runtime;
}

export function useDevice(): Device {
  return useRuntime().device;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession requires a signed-in customer");
  return session;
}
