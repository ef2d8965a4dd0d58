import LogOut from "lucide-react-native/icons/log-out";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useRuntime } from "../../runtime/contexts.ts";
import { Confirmation } from "../../ui/confirmation.tsx";
import { ListRow } from "../../ui/list-row.tsx";

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { sessions } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow icon={LogOut} title={t("auth.signOut.action")} onPress={() => setIsConfirming(true)} />
      <Confirmation
        isOpen={isConfirming}
        title={t("auth.signOut.title")}
        message={t("auth.signOut.message")}
        confirmLabel={t("auth.signOut.action")}
        onConfirm={sessions.signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
