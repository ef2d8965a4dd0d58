import type { Home, HomeApplication } from "@lending/core/api/home.ts";
import { useNavigation } from "@react-navigation/native";
import HandCoins from "lucide-react-native/icons/hand-coins";
import Hourglass from "lucide-react-native/icons/hourglass";
import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useHasPassed } from "../../api/use-server-time.ts";
import { ListCard } from "../../ui/card.tsx";
import { Section } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { PRODUCT_ICONS } from "../../ui/product-visuals.ts";
import { findHeroRepayment } from "./next-payment.tsx";

/** Open applications, pending payments and a requested payout. */
export function InProgress({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { applications, pendingPayout } = home;
  const heroRepayment = findHeroRepayment(home);
  const repayments = home.pendingRepayments.filter((repayment) => repayment !== heroRepayment);
  if (applications.length === 0 && repayments.length === 0 && !pendingPayout) return null;
  return (
    <Section title={t("home.inProgress.title")}>
      <ListCard>
        {applications.map((application) => (
          <ApplicationRow key={application.id} application={application} />
        ))}
        {repayments.map(({ id, amount }) => (
          <ListRow
            key={id}
            icon={Hourglass}
            title={t("home.inProgress.payment", { amount })}
            subtitle={t("home.inProgress.paymentHint")}
            onPress={() => navigation.navigate("Repayment", { id })}
          />
        ))}
        {pendingPayout && (
          <ListRow
            icon={HandCoins}
            title={t("home.inProgress.payout", { amount: pendingPayout.amount })}
            subtitle={t("home.inProgress.payoutHint", { institution: pendingPayout.institution })}
            onPress={() => navigation.navigate("Payout", { id: pendingPayout.id })}
          />
        )}
      </ListCard>
    </Section>
  );
}

function ApplicationRow({ application }: { application: HomeApplication }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, product, codeExpiresAt } = application;
  const title = t(`common.product.${product}`);
  const openApplication = (): void => navigation.navigate("Application", { id });
  if (codeExpiresAt)
    return <PurchaseCodeRow title={title} expiresAt={codeExpiresAt} onPress={openApplication} />;
  return (
    <ListRow
      icon={PRODUCT_ICONS[product]}
      title={title}
      subtitle={t("home.inProgress.submitted")}
      onPress={openApplication}
    />
  );
}

interface PurchaseCodeRowProps {
  title: string;
  expiresAt: string;
  onPress: () => void;
}

function PurchaseCodeRow({ expiresAt, ...rowProps }: PurchaseCodeRowProps): ReactNode {
  const { t } = useTranslation();
  const isExpired = useHasPassed(expiresAt);
  return (
    <ListRow
      {...rowProps}
      icon={QrCode}
      iconTone={isExpired ? "neutral" : "positive"}
      subtitle={isExpired ? t("home.inProgress.expired") : t("home.inProgress.approved", { expiresAt })}
    />
  );
}
