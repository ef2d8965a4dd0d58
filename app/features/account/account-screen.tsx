import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "../../ui/card.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { SignOutRow } from "../auth/sign-out-row.tsx";

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("account.title")}>
      <ScreenBody>
        <ListCard>
          <SignOutRow />
        </ListCard>
      </ScreenBody>
    </Screen>
  );
}
