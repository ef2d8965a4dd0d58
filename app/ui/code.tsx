import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-qr-code";
import { CopyButton } from "./copy-button.tsx";
import { Stack } from "./layout.tsx";
import { Caption, Text } from "./text.tsx";
import { useTheme } from "./theme.tsx";
import { LIGHT_COLORS, RADIUS, SPACE } from "./tokens.ts";

const GROUP_LENGTH = 4;
const QR_SIZE = 126;

interface CodeProps {
  code: string;
  expiresAt: string;
}

/** A purchase or credit code for the cashier. The caller replaces it once `useHasPassed(expiresAt)`. */
export function Code({ code, expiresAt }: CodeProps): ReactNode {
  const { t } = useTranslation();
  const { isStacked } = useTheme();
  const groups = [code.slice(0, GROUP_LENGTH), code.slice(GROUP_LENGTH)];
  return (
    <Stack gap="xs" style={styles.container}>
      {/* Scanners need dark modules on a light margin, in either theme. */}
      <View accessible role="img" aria-label={t("common.code.qr")} style={styles.qr}>
        <QRCode
          value={code}
          size={QR_SIZE}
          level="M"
          fgColor={LIGHT_COLORS.text}
          bgColor={LIGHT_COLORS.surface}
        />
      </View>
      <Text variant="figure" align="center" aria-label={code.split("").join(" ")} style={styles.characters}>
        {groups.join(isStacked ? "\n" : " ")}
      </Text>
      <Caption align="center">{t("common.code.validUntil", { expiresAt })}</Caption>
      <View>
        <CopyButton text={code} accessibleName={t("common.code.copy")} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center" },
  qr: { padding: SPACE.lg, borderRadius: RADIUS.control, backgroundColor: LIGHT_COLORS.surface },
  characters: { letterSpacing: 3, fontVariant: ["tabular-nums"] },
});
