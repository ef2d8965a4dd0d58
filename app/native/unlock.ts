import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

export async function requestUnlock(promptMessage: string): Promise<boolean> {
  // `isEnrolledAsync` counts only biometrics, so it would skip a phone that is locked by PIN.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
  const { success } = await authenticateAsync({ promptMessage });
  return success;
}
