import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "../api/use-is-online.ts";
import { describeError } from "../i18n/describe-refusal.ts";
import { Button } from "./button.tsx";
import { EmptyState } from "./empty-state.tsx";
import { ErrorNotice } from "./error-notice.tsx";
import { OfflineIllustration, ProblemIllustration } from "./illustrations/states.tsx";
import { Notice } from "./notice.tsx";
import { RefetchContext } from "./pull-to-refresh.tsx";
import { ScreenBody } from "./screen-body.tsx";
import { Skeleton, type SkeletonShape } from "./skeleton.tsx";
import { type QueryStatus, StaleDataStrip } from "./stale-data-strip.tsx";

interface LoadedProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  skeleton?: SkeletonShape;
  children: (data: Data) => ReactNode;
}

/** Owns loading, failure, offline and pull-to-refresh for a screen's main query. A direct child of `Screen`. */
export function Loaded<Data>({ query, skeleton = "detail", children }: LoadedProps<Data>): ReactNode {
  if (query.data === undefined) {
    return (
      <ScreenBody>
        <MissingData query={query} skeleton={skeleton} />
      </ScreenBody>
    );
  }
  return (
    <RefetchContext value={query.refetch}>
      <StaleDataStrip query={query} />
      {children(query.data)}
    </RefetchContext>
  );
}

/** The same for a secondary query, inside a `ScreenBody` or a `Sheet`. */
export function LoadedSection<Data>({ query, skeleton = "section", children }: LoadedProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) return <Notice tone="neutral" message={t("common.offline.notCached")} />;
  if (query.error) return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  return <Skeleton shape={skeleton} />;
}

function MissingData({ query, skeleton }: { query: QueryStatus; skeleton: SkeletonShape }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        illustration={OfflineIllustration}
        title={t("common.offline.title")}
        message={t("common.offline.notCached")}
      />
    );
  }
  if (!query.error) return <Skeleton shape={skeleton} />;
  return (
    <EmptyState
      illustration={ProblemIllustration}
      title={t("common.loadFailed")}
      message={describeError(t, query.error)}
    >
      <Button variant="secondary" label={t("common.retry")} onPress={query.refetch} />
    </EmptyState>
  );
}
