import Info from "lucide-react-native/icons/info";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "./card.tsx";
import { Icon } from "./icon.tsx";
import { Divider, Inline } from "./layout.tsx";
import { Row, type RowProps, RowValue } from "./row.tsx";
import { Sheet } from "./sheet.tsx";
import { Caption, Text } from "./text.tsx";
import { RADIUS, SPACE } from "./tokens.ts";
import { Touchable } from "./touchable.tsx";

/** The arithmetic behind a figure, with the customer's own numbers. */
export interface Explanation {
  title: string;
  /** The rule in a sentence or two. */
  summary: string;
  steps: RowProps[];
  result: RowProps;
  footnote?: string;
}

interface ExplainedProps {
  explanation: Explanation;
  children: ReactNode;
}

/** A figure, usually a large `Money`, that opens its arithmetic. */
export function ExplainedFigure({ explanation, children }: ExplainedProps): ReactNode {
  return (
    <ExplanationTrigger explanation={explanation}>
      <WithInfoIcon>{children}</WithInfoIcon>
    </ExplanationTrigger>
  );
}

/** A `Row` that opens the arithmetic of its value. */
export function ExplainedRow({
  explanation,
  value,
  ...rowProps
}: RowProps & { explanation: Explanation }): ReactNode {
  return (
    <ExplanationTrigger explanation={explanation}>
      <Row
        {...rowProps}
        value={
          <WithInfoIcon>
            <RowValue value={value} />
          </WithInfoIcon>
        }
      />
    </ExplanationTrigger>
  );
}

function WithInfoIcon({ children }: { children: ReactNode }): ReactNode {
  return (
    <Inline style={styles.figure}>
      {children}
      <Icon icon={Info} color="action" size={20} />
    </Inline>
  );
}

function ExplanationTrigger({ explanation, children }: ExplainedProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityHint={t("common.showsCalculation")}
        onPress={() => setIsOpen(true)}
        style={styles.trigger}
      >
        {children}
      </Touchable>
      <Sheet isOpen={isOpen} title={explanation.title} onClose={() => setIsOpen(false)}>
        <Text>{explanation.summary}</Text>
        <Card>
          {explanation.steps.map((step, index) => (
            <Row key={index} {...step} />
          ))}
          <Divider />
          <Row {...explanation.result} isTotal />
        </Card>
        {explanation.footnote !== undefined && <Caption>{explanation.footnote}</Caption>}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flexWrap: "wrap" },
  // The negative margin lets the touch target extend into the gap, so the row keeps the rhythm of plain rows.
  trigger: { margin: -SPACE.sm, padding: SPACE.sm, borderRadius: RADIUS.control },
});
