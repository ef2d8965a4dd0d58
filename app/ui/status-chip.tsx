import type { LucideIcon } from "lucide-react-native";
import Calendar from "lucide-react-native/icons/calendar";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Hourglass from "lucide-react-native/icons/hourglass";
import Minus from "lucide-react-native/icons/minus";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "./chip.tsx";
import type { Tone } from "./tokens.ts";

interface Appearance {
  tone: Tone;
  icon: LucideIcon;
}

const SCHEDULED: Appearance = { tone: "neutral", icon: Calendar };
const INACTIVE: Appearance = { tone: "neutral", icon: Minus };
const IN_PROGRESS: Appearance = { tone: "action", icon: Hourglass };
const ACTION_NEEDED: Appearance = { tone: "caution", icon: Clock };
const FAILURE: Appearance = { tone: "danger", icon: TriangleAlert };
const SUCCESS: Appearance = { tone: "positive", icon: Check };

const STATUS_APPEARANCES = {
  upcoming: SCHEDULED,
  open: SCHEDULED,
  none: INACTIVE,
  draft: INACTIVE,
  expired: INACTIVE,
  cancelled: INACTIVE,
  discarded: INACTIVE,
  closed: INACTIVE,
  withdrawn: INACTIVE,
  submitted: IN_PROGRESS,
  pending: IN_PROGRESS,
  requested: IN_PROGRESS,
  due: ACTION_NEEDED,
  awaiting_funding: ACTION_NEEDED,
  frozen: ACTION_NEEDED,
  late: FAILURE,
  overdue: FAILURE,
  failed: FAILURE,
  reversed: FAILURE,
  rejected: FAILURE,
  declined: FAILURE,
  written_off: FAILURE,
  verified: SUCCESS,
  approved: SUCCESS,
  converted: SUCCESS,
  active: SUCCESS,
  paid: SUCCESS,
  succeeded: SUCCESS,
  matured: SUCCESS,
};

interface StatusChipProps {
  status: keyof typeof STATUS_APPEARANCES;
  /** Replaces the status's usual word: "Minimum paid" for `paid`. */
  label?: string;
}

/** A status is a word and an icon, because the positive and danger colours are equally dark. */
export function StatusChip({ status, label }: StatusChipProps): ReactNode {
  const { t } = useTranslation();
  return <Chip {...STATUS_APPEARANCES[status]} label={label ?? t(`common.status.${status}`)} />;
}
