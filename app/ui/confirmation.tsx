import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./button.tsx";
import { ErrorNotice } from "./error-notice.tsx";
import { Stack } from "./layout.tsx";
import { Sheet, type SheetProps } from "./sheet.tsx";
import { Text } from "./text.tsx";

interface ConfirmationProps extends Omit<SheetProps, "children"> {
  /** What will happen. */
  message: string;
  /** Names the action: "Cancel application", never "OK". */
  confirmLabel: string;
  onConfirm: () => unknown;
  isDestructive?: boolean;
  /** The request that `onConfirm` sends. The sheet shows its progress and its error, and needs a connection. */
  mutation?: { isPending: boolean; error: Error | null };
}

export function Confirmation({
  message,
  confirmLabel,
  onConfirm,
  isDestructive = false,
  mutation,
  ...sheetProps
}: ConfirmationProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text color="textMuted">{message}</Text>
      {mutation && <ErrorNotice error={mutation.error} />}
      <Stack gap="sm">
        <Button
          variant={isDestructive ? "danger" : "primary"}
          label={confirmLabel}
          onPress={onConfirm}
          isBusy={mutation?.isPending}
          requiresConnection={mutation !== undefined}
        />
        <Button variant="text" label={t("common.notNow")} onPress={sheetProps.onClose} />
      </Stack>
    </Sheet>
  );
}
