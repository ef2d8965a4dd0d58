import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CopyButton } from "./copy-button.tsx";
import { Split } from "./layout.tsx";
import { Caption, Text } from "./text.tsx";

export function ReferenceRow({ reference }: { reference: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Split>
      <View accessible style={styles.text}>
        <Caption>{t("common.reference.label")}</Caption>
        <Text variant="strong">{reference}</Text>
      </View>
      <CopyButton text={reference} accessibleName={t("common.reference.copy")} />
    </Split>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
