import type { TimeDeposit } from "@lending/core/api/deposits.ts";
import type { Day } from "@lending/core/day.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMe } from "../../api/use-me.ts";
import { useFormat } from "../../i18n/use-format.ts";
import { Divider, Split, Stack } from "../../ui/layout.tsx";
import { Money } from "../../ui/money.tsx";
import { Caption, Heading, Text } from "../../ui/text.tsx";
import { ColorScope, useTheme } from "../../ui/theme.tsx";
import { RADIUS, SPACE } from "../../ui/tokens.ts";
import { CertificateSeal } from "./certificate-seal.tsx";

export type FundedDeposit = TimeDeposit & { openedAt: Day; maturesAt: Day };

export function Certificate({ deposit }: { deposit: FundedDeposit }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: user } = useMe();
  const { principal, annualRate, termMonths, openedAt, maturesAt, issuer } = deposit;
  return (
    <ColorScope scope="hero">
      <View style={[styles.background, { backgroundColor: colors.hero }]}>
        <Stack style={[styles.frame, { borderColor: colors.onHeroMuted }]}>
          <CertificateSeal />
          <View>
            <Heading align="center">{t("deposits.certificate.title")}</Heading>
            <Caption align="center">{issuer.name}</Caption>
          </View>
          <View>
            <Money variant="figure" align="center" amount={principal} />
            <Caption align="center">
              {t("deposits.certificate.terms", { annualRate, count: termMonths })}
            </Caption>
          </View>
          <View>
            <Caption align="center">{t("deposits.certificate.holder")}</Caption>
            <Text variant="strong" align="center">
              {user?.fullName}
            </Text>
          </View>
          <Divider />
          <Split>
            <CertificateDate label={t("deposits.certificate.openedOn")} day={openedAt} />
            <CertificateDate label={t("deposits.certificate.maturityDate")} day={maturesAt} />
          </Split>
        </Stack>
      </View>
    </ColorScope>
  );
}

function CertificateDate({ label, day }: { label: string; day: Day }): ReactNode {
  const format = useFormat();
  return (
    <View accessible style={styles.date}>
      <Caption align="center">{label}</Caption>
      <Text variant="label" align="center">
        {format.longDay(day)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { padding: SPACE.sm, borderRadius: RADIUS.card },
  frame: {
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.card - SPACE.sm,
  },
  date: { flexGrow: 1, flexShrink: 1 },
});
