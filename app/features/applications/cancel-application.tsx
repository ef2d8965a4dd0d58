import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button.tsx";
import { Confirmation } from "../../ui/confirmation.tsx";
import { useCancelApplication } from "./queries.ts";

export function CancelApplication({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useCancelApplication();
  return (
    <>
      <Button variant="text" label={t("applications.cancel.action")} onPress={() => setIsConfirming(true)} />
      <Confirmation
        isDestructive
        isOpen={isConfirming}
        title={t("applications.cancel.title")}
        message={t("applications.cancel.message")}
        confirmLabel={t("applications.cancel.confirm")}
        mutation={cancellation}
        onConfirm={() => cancellation.mutate({ params: { id } })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
