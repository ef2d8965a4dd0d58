import { quoteLoan } from "@lending/core/loan/quote.ts";
import { type LoanRequest, toLoanTerms } from "@lending/core/loan/request.ts";
import type { Rate } from "@lending/core/rate.ts";
import Percent from "lucide-react-native/icons/percent";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../ui/notice.tsx";
import { useAnnouncement } from "../../ui/use-announcement.ts";

interface RateChangeNoticeProps {
  title: string;
  previousRate: Rate;
  /** At the new rate. */
  request: LoanRequest;
}

export function RateChangeNotice({ title, previousRate, request }: RateChangeNoticeProps): ReactNode {
  const { t } = useTranslation();
  const terms = toLoanTerms(request);
  const message = t("applications.rateChange.comparison", {
    rate: request.monthlyRate,
    payment: quoteLoan(terms).monthlyPayment,
    previousRate,
    previousPayment: quoteLoan({ ...terms, monthlyRate: previousRate }).monthlyPayment,
  });
  useAnnouncement(message);
  return <Notice tone="caution" icon={Percent} title={title} message={message} />;
}
