import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "../../api/use-me.ts";
import type { ScreenProps } from "../../navigation/params.ts";
import { ListCard } from "../../ui/card.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { Notice } from "../../ui/notice.tsx";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { toProfileValues } from "../kyc/profile-values.ts";
import { SummaryRow } from "../kyc/summary-row.tsx";

export function ProfileScreen({ navigation }: ScreenProps<"Profile">): ReactNode {
  const { t } = useTranslation();
  const query = useMe();
  return (
    <Screen title={t("account.profile.title")}>
      <Loaded query={query}>
        {(user) => {
          const values = toProfileValues(user);
          return (
            <ScreenBody>
              <ListCard>
                <SummaryRow step="personal" values={values} />
                <SummaryRow
                  step="address"
                  values={values}
                  onChange={() => navigation.navigate("EditProfile", { section: "address" })}
                />
                <SummaryRow
                  step="work"
                  values={values}
                  onChange={() => navigation.navigate("EditProfile", { section: "work" })}
                />
                <SummaryRow step="idType" values={values} />
              </ListCard>
              <Notice
                tone="neutral"
                message={t("account.profile.fixedDetails")}
                action={{ label: t("account.contact.title"), onPress: () => navigation.navigate("Contact") }}
              />
            </ScreenBody>
          );
        }}
      </Loaded>
    </Screen>
  );
}
