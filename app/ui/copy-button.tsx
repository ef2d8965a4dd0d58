import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LinkButton } from "./button.tsx";
import { showToast } from "./toast.tsx";

interface CopyButtonProps {
  text: string;
  /** Names what is copied: "Copy reference number". */
  accessibleName: string;
}

export function CopyButton({ text, accessibleName }: CopyButtonProps): ReactNode {
  const { t } = useTranslation();

  async function copyText(): Promise<void> {
    if (await setStringAsync(text)) showToast("success", t("common.copied"));
  }

  return (
    <LinkButton icon={Copy} label={t("common.copy")} accessibleName={accessibleName} onPress={copyText} />
  );
}
