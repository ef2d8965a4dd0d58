import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type HostInstance, View } from "react-native";
import { isTransientError } from "../api/errors.ts";
import { describeError } from "../i18n/describe-refusal.ts";
import { Notice } from "./notice.tsx";
import { useScrollIntoView } from "./scroll-area.tsx";

interface ErrorNoticeProps {
  /** A query's or a mutation's `error`. Null renders nothing. */
  error: Error | null;
  title?: string;
  /** Replaces the wording of `error`. */
  message?: string;
  /** Offered only for an error that a retry can fix. */
  onRetry?: () => unknown;
}

export function ErrorNotice({ error, title, message, onRetry }: ErrorNoticeProps): ReactNode {
  const { t } = useTranslation();
  const viewRef = useRef<HostInstance>(null);
  const scrollIntoView = useScrollIntoView();
  if (!error) return null;
  const action =
    onRetry && isTransientError(error) ? { label: t("common.retry"), onPress: onRetry } : undefined;
  return (
    <View ref={viewRef} onLayout={() => scrollIntoView(viewRef)}>
      <Notice tone="danger" title={title} message={message ?? describeError(t, error)} action={action} />
    </View>
  );
}
