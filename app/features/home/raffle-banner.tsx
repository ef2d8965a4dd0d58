import type { Home } from "@lending/core/api/home.ts";
import { toManilaDay } from "@lending/core/day.ts";
import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Ticket from "lucide-react-native/icons/ticket";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../ui/card.tsx";
import { Icon, IconBadge } from "../../ui/icon.tsx";
import { Fill, Inline } from "../../ui/layout.tsx";
import { Caption, Text } from "../../ui/text.tsx";
import { useTheme } from "../../ui/theme.tsx";

export function RaffleBanner({ raffle }: { raffle: NonNullable<Home["raffle"]> }): ReactNode {
  const { t } = useTranslation();
  const { isStacked } = useTheme();
  const navigation = useNavigation();
  const drawDay = toManilaDay(new Date(raffle.drawAt));
  return (
    <Card background="rewardTint" onPress={() => navigation.navigate("Raffle")}>
      <Inline gap="md">
        {!isStacked && <IconBadge icon={Ticket} tone="reward" />}
        <Fill>
          <Text variant="strong">{`${t("home.raffle.title")} · ${t("raffle.entryCount", { count: raffle.entryCount })}`}</Text>
          <Caption>{t("home.raffle.prize", { topPrize: raffle.topPrize, drawDay })}</Caption>
        </Fill>
        <Icon icon={ChevronRight} color="textMuted" size={20} />
      </Inline>
    </Card>
  );
}
