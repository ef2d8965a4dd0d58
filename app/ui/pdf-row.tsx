import type { RouteKey } from "@lending/core/api/routes.ts";
import { useMutation } from "@tanstack/react-query";
import FileDown from "lucide-react-native/icons/file-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "../api/use-is-online.ts";
import { describeError } from "../i18n/describe-refusal.ts";
import { useDevice, useSession } from "../runtime/contexts.ts";
import { ListRow } from "./list-row.tsx";
import { useAnnouncement } from "./use-announcement.ts";

interface PdfRowProps {
  title: string;
  route: Extract<RouteKey, `${string}.pdf`>;
  id: string;
  /** Includes the extension. */
  fileName: string;
}

/** A `ListCard` row that downloads a PDF and opens the phone's share sheet, which can also save it. */
export function PdfRow({ title, route, id, fileName }: PdfRowProps): ReactNode {
  const { t } = useTranslation();
  const { client } = useSession();
  const { sharePdf } = useDevice();
  const isOnline = useIsOnline();

  async function downloadAndSharePdf(): Promise<void> {
    const bytes = await client.sendRequest(route, { params: { id } });
    await sharePdf({ fileName, bytes });
  }

  const { mutate, isPending, error } = useMutation({ mutationFn: downloadAndSharePdf });
  const errorMessage = error ? describeError(t, error) : undefined;
  useAnnouncement(errorMessage);

  function getSubtitle(): string {
    if (!isOnline) return t("common.offline.actionDisabled");
    if (isPending) return t("common.pdf.preparing");
    return errorMessage ?? t("common.pdf.saveOrShare");
  }

  return (
    <ListRow
      icon={FileDown}
      iconTone={isOnline && error ? "danger" : "action"}
      title={title}
      subtitle={getSubtitle()}
      onPress={isOnline && !isPending ? mutate : undefined}
    />
  );
}
