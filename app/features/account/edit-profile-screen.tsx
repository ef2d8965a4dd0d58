import type { User } from "@lending/core/api/customers.ts";
import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useMe, useUpdateMe } from "../../api/use-me.ts";
import type { ScreenProps } from "../../navigation/params.ts";
import { Button } from "../../ui/button.tsx";
import { Confirmation } from "../../ui/confirmation.tsx";
import { ErrorNotice } from "../../ui/error-notice.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { showToast } from "../../ui/toast.tsx";
import { AddressFields } from "../kyc/address-fields.tsx";
import { WorkFields } from "../kyc/profile-fields.tsx";
import { parseAddress, parseWork, toProfileValues } from "../kyc/profile-values.ts";

const SECTIONS = {
  address: { Fields: AddressFields, parseValues: parseAddress },
  work: { Fields: WorkFields, parseValues: parseWork },
};

export function EditProfileScreen({ route }: ScreenProps<"EditProfile">): ReactNode {
  const { t } = useTranslation();
  const { section } = route.params;
  const query = useMe();
  return (
    <Screen title={t(`kyc.step.${section}`)}>
      <Loaded query={query}>{(user) => <ProfileForm user={user} section={section} />}</Loaded>
    </Screen>
  );
}

function ProfileForm({ user, section }: { user: User; section: keyof typeof SECTIONS }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: toProfileValues(user) });
  const update = useUpdateMe();
  const { Fields, parseValues } = SECTIONS[section];
  const saveChanges = form.handleSubmit((values) => update.mutate({ body: parseValues(values) }));

  // An effect, not a callback: the guard below must be lifted before the screen can close.
  useEffect(() => {
    if (!update.isSuccess) return;
    showToast("success", t("account.profile.saved"));
    navigation.goBack();
  }, [update.isSuccess, navigation, t]);

  return (
    <ScreenBody
      footer={
        <Button
          label={t("account.profile.save")}
          requiresConnection
          isBusy={update.isPending}
          onPress={saveChanges}
        />
      }
    >
      <Fields form={form} />
      <ErrorNotice error={update.error} onRetry={saveChanges} />
      <UnsavedChangesGuard isActive={form.formState.isDirty && !update.isSuccess} />
    </ScreenBody>
  );
}

function UnsavedChangesGuard({ isActive }: { isActive: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Confirmation
      isOpen={blockedAction !== undefined}
      isDestructive
      title={t("account.profile.discardTitle")}
      message={t("account.profile.discardMessage")}
      confirmLabel={t("account.profile.discard")}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
