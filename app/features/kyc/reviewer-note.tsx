import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../ui/notice.tsx";

export function ReviewerNote({ note }: { note: string | null | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!note) return null;
  return <Notice tone="caution" icon={MessageCircle} title={t("kyc.rejected.note")} message={note} />;
}
