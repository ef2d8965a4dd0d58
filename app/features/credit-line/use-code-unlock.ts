import { useTranslation } from "react-i18next";
import { useDevice } from "../../runtime/contexts.ts";
import { showToast } from "../../ui/toast.tsx";

/** Returns a function that asks for the phone's unlock, and resolves to whether a code may be shown. */
export function useCodeUnlock(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { requestUnlock } = useDevice();
  return async () => {
    const isUnlocked = await requestUnlock(t("creditLine.code.unlockPrompt"));
    if (!isUnlocked) showToast("error", t("creditLine.code.unlockRefused"));
    return isUnlocked;
  };
}
