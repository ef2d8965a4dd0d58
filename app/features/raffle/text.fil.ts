import type { Translation } from "../../i18n/translation.ts";
import type { raffle as english } from "./text.en.ts";

export const raffle: Translation<typeof english> = {
  title: "Raffle",
  entryCount: "{{count, linked}} entry",
  drawDate: "Draw sa {{drawDay, day}}, {{drawAt, time}}",
  closed: "Sarado na ang pagsali. Dito lalabas ang resulta pagkatapos ng draw.",
  won: {
    title: "Nanalo ka!",
    message:
      "Ang premyo mo: {{prize}}. Kokontakin ka namin sa mobile number mo. Walang bayad ang pagkuha ng premyo.",
  },
  notWon: {
    title: "Tapos na ang draw",
    message: "Hindi ka nanalo ngayon. Salamat sa pagsali.",
  },
  unverified:
    "Verified na customer lang ang puwedeng manalo. Magpa-verify bago ang draw para mabilang ang lahat ng entry mo.",
  verify: "Magpa-verify",
  entries: "Mga entry mo",
  seeEntries: "Tingnan ang bawat entry",
  noEntries: "Dito lalabas ang bawat entry na makukuha mo.",
  howToEarn: {
    login: { action: "Buksan ang app", limit: "Isa kada araw" },
    repayment: { action: "Magbayad", limit: "Isa kada araw sa bawat loan o credit line" },
    new_product: { action: "Kumuha ng produkto", limit: "Isa sa bawat bagong loan, credit line o deposito" },
  },
  earnedBy: {
    login: "Sa pagbukas ng app",
    repayment: "Sa pagbabayad",
    new_product: "Sa pagkuha ng produkto",
  },
  prizes: "Mga premyo",
  winners: "{{count, linked}} panalo",
  rules: {
    title: "Mga patakaran",
    period:
      "Bilang ang mga entry mula {{startsAt, instant}} hanggang {{drawAt, instant}}. Libre ang pagsali, at hindi kailangang umutang.",
    eligibility: "Dapat verified ka na sa oras ng draw. Isang premyo lang bawat tao.",
    draw: "Isang numerong binunot sa publiko ang nagtatakda ng ayos ng lahat ng entry, kaya mauulit ng auditor ang draw at pareho ang mananalo.",
    seed: "Numerong nabunot: {{seed}}",
    permit: "Permit no. {{permitNumber}}",
  },
};
