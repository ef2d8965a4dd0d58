import type { CreditLine } from "@lending/core/api/credit-line.ts";
import { getOverdueAmount } from "@lending/core/credit-line/repay.ts";
import { useNavigation } from "@react-navigation/native";
import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button.tsx";
import { Card, HeroCard } from "../../ui/card.tsx";
import { DueDate } from "../../ui/due-date.tsx";
import { HeroAmount } from "../../ui/hero-amount.tsx";
import { Progress } from "../../ui/progress.tsx";
import { Row } from "../../ui/row.tsx";
import { StatusChip } from "../../ui/status-chip.tsx";
import { Caption, Heading, Text } from "../../ui/text.tsx";
import { PayButton } from "./pay-button.tsx";

interface LineHeroProps {
  line: CreditLine;
  onUseCredit: () => void;
}

export function LineHero({ line, onUseCredit }: LineHeroProps): ReactNode {
  const { t } = useTranslation();
  if (line.status === "closed")
    return line.payoff > 0 ? <ClosedWithBalanceHero line={line} /> : <ClosedHero />;
  if (line.freezeReason === "overdue") return <OverdueHero line={line} />;
  if (line.freezeReason === "operator") return <FrozenByIssuerHero line={line} />;
  return (
    <HeroCard>
      <HeroAmount
        label={t("creditLine.line.available")}
        amount={line.available}
        chip={<StatusChip status="active" />}
      />
      <Progress
        value={line.available}
        max={line.limit}
        label={t("creditLine.line.limitAndUsed", { limit: line.limit, used: line.used })}
      />
      <Button icon={QrCode} label={t("creditLine.use.title")} requiresConnection onPress={onUseCredit} />
    </HeroCard>
  );
}

function OverdueHero({ line }: { line: CreditLine }): ReactNode {
  const { t } = useTranslation();
  const amount = getOverdueAmount(line);
  return (
    <>
      <HeroCard>
        <HeroAmount
          label={t("creditLine.line.overdueMinimum")}
          amount={amount}
          chip={<StatusChip status="frozen" />}
        />
        {line.dueDate && <DueDate day={line.dueDate} />}
        <Text variant="caption">{t("creditLine.line.frozenOverdue", { amount })}</Text>
        <PayButton creditLineId={line.id} />
      </HeroCard>
      <Card>
        <Row label={t("creditLine.line.used")} value={line.used} />
        <AvailableProgress line={line} />
      </Card>
    </>
  );
}

function FrozenByIssuerHero({ line }: { line: CreditLine }): ReactNode {
  const { t } = useTranslation();
  const { name, complaintsContact } = line.issuer;
  return (
    <HeroCard>
      <HeroAmount
        label={t("creditLine.line.used")}
        amount={line.used}
        chip={<StatusChip status="frozen" />}
      />
      <AvailableProgress line={line} />
      <Text variant="caption">{t("creditLine.line.frozenByIssuer", { name, complaintsContact })}</Text>
      {line.payoff > 0 && <PayButton creditLineId={line.id} />}
    </HeroCard>
  );
}

function ClosedWithBalanceHero({ line }: { line: CreditLine }): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <HeroAmount label={t("creditLine.payoff")} amount={line.payoff} chip={<StatusChip status="closed" />} />
      <Text variant="caption">{t("creditLine.line.closedWithBalance")}</Text>
      <PayButton creditLineId={line.id} />
    </HeroCard>
  );
}

function ClosedHero(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <StatusChip status="closed" />
      <Heading>{t("creditLine.line.closedTitle")}</Heading>
      <Caption>{t("creditLine.line.closedMessage")}</Caption>
      <Button
        label={t("applications.applyAgain")}
        onPress={() => navigation.navigate("Offer", { product: "credit" })}
      />
    </Card>
  );
}

function AvailableProgress({ line: { available, limit } }: { line: CreditLine }): ReactNode {
  const { t } = useTranslation();
  return <Progress value={available} max={limit} label={t("creditLine.available", { available, limit })} />;
}
