import { useNavigation } from "@react-navigation/native";
import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useHasPassed } from "../../api/use-server-time.ts";
import { Notice } from "../../ui/notice.tsx";
import { useCreditCode } from "./queries.ts";
import { useCodeUnlock } from "./use-code-unlock.ts";
import { type CodeReference, useLatestCode } from "./use-latest-code.ts";

/** Leads back to a code that can still be used. It works from the cache while offline. */
export function LiveCodeNotice(): ReactNode {
  const [latestCode] = useLatestCode();
  return latestCode ? <UnexpiredCodeNotice {...latestCode} /> : null;
}

/** Checks the expiry first, so that an old code costs no request. */
function UnexpiredCodeNotice({ id, expiresAt }: CodeReference): ReactNode {
  const isExpired = useHasPassed(expiresAt);
  return isExpired ? null : <UnusedCodeNotice id={id} />;
}

function UnusedCodeNotice({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestUnlock = useCodeUnlock();
  const { data: creditCode } = useCreditCode(id);

  async function showCode(): Promise<void> {
    if (await requestUnlock()) navigation.navigate("CreditCode", { id });
  }

  if (creditCode?.status !== "issued") return null;
  return (
    <Notice
      icon={QrCode}
      message={t("creditLine.code.live", { amount: creditCode.amount, expiresAt: creditCode.expiresAt })}
      action={{ label: t("creditLine.code.show"), onPress: showCode }}
    />
  );
}
