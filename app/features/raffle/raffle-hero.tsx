import type { Raffle } from "@lending/core/api/raffle.ts";
import { toManilaDay } from "@lending/core/day.ts";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useHasPassed } from "../../api/use-server-time.ts";
import { Card } from "../../ui/card.tsx";
import { RaffleIllustration } from "../../ui/illustrations/products.tsx";
import { Stack } from "../../ui/layout.tsx";
import { Heading, Text } from "../../ui/text.tsx";

export function RaffleHero({ raffle }: { raffle: Raffle }): ReactNode {
  const { t } = useTranslation();
  const { title, message } = describeRaffle(t, raffle, useHasPassed(raffle.drawAt));
  return (
    <Card background="rewardTint">
      <RaffleIllustration height={104} />
      <Stack gap="xs">
        <Heading variant={raffle.result ? "title" : "figure"} align="center">
          {title}
        </Heading>
        <Text align="center">{message}</Text>
      </Stack>
    </Card>
  );
}

function describeRaffle(
  t: TFunction,
  { entryCount, drawAt, result }: Raffle,
  hasEnded: boolean,
): { title: string; message: string } {
  if (result?.prize)
    return { title: t("raffle.won.title"), message: t("raffle.won.message", { prize: result.prize }) };
  if (result) return { title: t("raffle.notWon.title"), message: t("raffle.notWon.message") };
  return {
    title: t("raffle.entryCount", { count: entryCount }),
    message: hasEnded
      ? t("raffle.closed")
      : t("raffle.drawDate", { drawDay: toManilaDay(new Date(drawAt)), drawAt }),
  };
}
