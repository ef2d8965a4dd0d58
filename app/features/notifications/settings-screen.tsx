import { NOTIFICATION_KINDS, type NotificationKind } from "@lending/core/profile.ts";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMe, useUpdateMe } from "../../api/use-me.ts";
import { describeError } from "../../i18n/describe-refusal.ts";
import { ListCard } from "../../ui/card.tsx";
import { SwitchRow } from "../../ui/list-row.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { Notice } from "../../ui/notice.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { Caption } from "../../ui/text.tsx";
import { showToast } from "../../ui/toast.tsx";
import { ADVANCE_NOTICE_DAYS } from "./reminders.ts";
import { useNotificationPermission } from "./use-notification-permission.ts";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useMe();
  const { status, requestPermission } = useNotificationPermission();
  return (
    <Screen title={t("notifications.settings.title")}>
      <Loaded query={query} skeleton="list">
        {({ notificationSettings }) => (
          <ScreenBody>
            {(status === "denied" || status === "undetermined") && (
              <Notice
                tone="caution"
                icon={BellOff}
                message={t("notifications.settings.notAllowed")}
                action={{
                  label: t(status === "denied" ? "common.openSettings" : "notifications.settings.allow"),
                  onPress: requestPermission,
                }}
              />
            )}
            <ListCard>
              {NOTIFICATION_KINDS.map((kind) => (
                <KindSwitch key={kind} kind={kind} isEnabled={notificationSettings[kind]} />
              ))}
            </ListCard>
            <Caption>{t("notifications.settings.note")}</Caption>
          </ScreenBody>
        )}
      </Loaded>
    </Screen>
  );
}

/** Moves at once, and moves back if the change cannot be saved. */
function KindSwitch({ kind, isEnabled }: { kind: NotificationKind; isEnabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateMe();
  const pendingValue = update.isPending ? update.variables.body?.notificationSettings?.[kind] : undefined;

  function saveSetting(value: boolean): void {
    update.mutate(
      { body: { notificationSettings: { [kind]: value } } },
      { onError: (error) => showToast("error", describeError(t, error)) },
    );
  }

  return (
    <SwitchRow
      title={t(`notifications.settings.${kind}.title`)}
      subtitle={t(`notifications.settings.${kind}.hint`, { count: ADVANCE_NOTICE_DAYS })}
      value={pendingValue ?? isEnabled}
      onChange={saveSetting}
    />
  );
}
