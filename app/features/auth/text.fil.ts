import type { Translation } from "../../i18n/translation.ts";
import type { auth as english } from "./text.en.ts";

export const auth: Translation<typeof english> = {
  welcome: {
    title: "Mag-ipon at humiram, malinaw ang bawat piso",
    phoneLabel: "Mobile number",
    phoneHint: "Ite-text namin ang code sa +63 number mo.",
    sendCode: "Ipadala ang code",
    locationNote:
      "Para sa mga nasa Pilipinas. Tinitingnan namin ang tinatayang lokasyon mo at bansa lang ang itinatabi.",
  },
  otp: {
    title: "Tingnan ang text namin",
    sentTo: "Nagpadala kami ng code sa {{phone}}.",
    codeLabel: "{{length}}-digit na code",
    codeHint: "Gagana ito nang {{minutes, linked}} minuto. Huwag itong ibigay kahit kanino, kahit sa amin.",
    codeIncomplete: "Ilagay ang lahat ng {{length, linked}} digit mula sa text namin.",
    signIn: "Mag-sign in",
    resend: "Ipadala ulit ang code",
    resendIn: "Maipapadala ulit sa loob ng {{seconds}} s",
    resent: "Nagpadala kami ng bagong code",
    lockedTitle: "Naka-lock muna ang pag-sign in",
  },
  unavailable: {
    title: "Hindi makapag-sign in ngayon",
    retrying: "Sinusubukan namin ulit. Tingnan ang signal mo habang naghihintay.",
  },
  signOut: {
    action: "Mag-sign out",
    title: "Mag-sign out sa phone na ito?",
    message:
      "Aalisin sa phone na ito ang mga naka-save mong balanse, draft at paalala sa bayad. Walang magbabago sa account mo.",
  },
};
