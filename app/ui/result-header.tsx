import type { Centavos } from "@lending/core/money.ts";
import type { ReactNode } from "react";
import type { Illustration } from "./illustrations/canvas.tsx";
import { Stack } from "./layout.tsx";
import { Money } from "./money.tsx";
import { Heading, Text } from "./text.tsx";
import { useAnnouncement } from "./use-announcement.ts";

interface ResultHeaderProps {
  illustration: Illustration;
  /** Announced to screen readers. */
  title: string;
  amount: Centavos;
  message: string;
}

/** The status of a transfer of money, above its details. */
export function ResultHeader({
  illustration: Picture,
  title,
  amount,
  message,
}: ResultHeaderProps): ReactNode {
  useAnnouncement(title);
  return (
    <Stack gap="xs">
      <Picture height={96} />
      <Heading align="center">{title}</Heading>
      <Money variant="figure" align="center" amount={amount} />
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </Stack>
  );
}
