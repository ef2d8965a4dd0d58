import type { Translation } from "../../i18n/translation.ts";
import type { account as english } from "./text.en.ts";

export const account: Translation<typeof english> = {
  title: "Account",
  sections: { settings: "Settings", help: "Tulong at legal", security: "Seguridad" },
  language: "Wika",
  version: "Lending Savings {{appVersion}}",
  kycStatus: {
    none: "Hindi pa nasisimulan",
    pending: "Sinusuri pa",
    verified: "Verified",
    rejected: "Hindi aprubado. Tingnan ang aayusin",
  },
  profile: {
    title: "Profile mo",
    fixedDetails:
      "Para protektado ang account mo, hindi mapapalitan dito ang pangalan, kaarawan at mobile number mo.",
    save: "I-save",
    saved: "Na-update na ang profile mo",
    discardTitle: "Aalis nang hindi nase-save?",
    discardMessage: "Mananatili sa dati ang profile mo.",
    discard: "Itapon ang binago",
  },
  legal: {
    title: "Legal na pahayag",
    platform:
      "Technology platform lang ang Lending Savings. Hindi ito nagpapautang o humahawak ng deposito. Ang lisensyadong lender o bangko sa ibaba ang nag-iisyu ng bawat produkto, at sa kanila ang kasunduan mo.",
    heldProducts: "Nakasulat sa page ng bawat produktong hawak mo ang issuer nito.",
  },
  contact: {
    title: "Sino ang kokontakin",
    message:
      "Para sa tanong o reklamo, kontakin ang issuer ng produkto mo. Kung tungkol sa bayad, ihanda ang reference number nito.",
    warning:
      "Hinding-hindi namin hihingin ang sign-in code mo, o ang bayad para ma-release ang loan o premyo.",
    unresolved: "Kung hindi naayos",
    regulators: {
      lending: "Tungkol sa lender: {{website}}",
      banking: "Tungkol sa bangko: {{website}}",
      privacy: "Tungkol sa data mo: {{website}}",
    },
  },
  privacy: {
    title: "Abiso sa privacy",
    summary: "Hindi nababasa ng app na ito ang contacts, messages o gallery mo, at wala itong ads.",
    collected: {
      title: "Ang kinukuha namin",
      text: "Ang mobile number, pangalan, kaarawan, address, trabaho, kita, litrato ng ID at selfie mo. Itinatala rin namin ang mga sign-in, application, binili, bayad, raffle entry at ang account na ibinigay mo para sa payout.",
    },
    purpose: {
      title: "Bakit ito kailangan",
      text: "Para makumpirma kung sino ka, mapagpasyahan ang mga application mo, mapatakbo ang mga produkto mo at ang raffle, at maitago ang mga record na hinihingi ng batas.",
    },
    location: {
      title: "Ang lokasyon mo",
      text: "Kapag nag-sign in ka o nagpa-check ulit, ginagamit namin ang tantiyang posisyon ng phone o ang internet address mo para malaman ang bansa. Bansa lang ang itinatago namin.",
    },
    recipients: {
      title: "Sino ang nakakakita",
      text: "Ang staff na sumusuri at nag-aasikaso ng mga account para sa mga issuer. Nakikita ng partner store ang pangalan mo at ang bibilhin kapag nagpakita ka ng code. Ibinibigay sa text at payment service namin ang kailangan nila para magpadala ng code o tumanggap ng bayad. Napupunta sa Raygun ang mga crash report kasama ang account ID at teknikal na detalye, pero hindi ang pangalan o numero mo.",
    },
    phone: {
      title: "Paano ito itinatago",
      text: "Naka-encrypt sa mga server namin ang litrato ng ID at selfie mo, at hindi naka-save sa phone na ito. Nasa phone na ito ang profile, mga balanse at draft mo para makita kahit offline. Mabubura ang mga ito kapag nag-sign out ka.",
    },
    retention: {
      title: "Gaano katagal",
      text: "Habang bukas ang account mo, at {{years, linked}} taon matapos mo itong burahin, ayon sa batas laban sa money laundering. Pagkatapos, buburahin namin ang personal na detalye at mga litrato mo. Mananatili sa libro namin ang mga halaga, nang wala ang pangalan mo.",
    },
    rights: {
      title: "Mga karapatan mo",
      text: "Puwede mong i-update ang address at trabaho mo, o burahin ang account, sa app. Para humingi ng kopya ng data mo, itama ito o tutulan ang paggamit nito, kontakin ang issuer. Puwede ka ring magreklamo sa National Privacy Commission.",
    },
    credits:
      "Mula sa Philippine Standard Geographic Code ng Philippine Statistics Authority ang mga pangalan ng lugar. Gumagamit ang produktong ito ng IP2Location LITE data mula sa https://lite.ip2location.com.",
  },
  otherPhones: {
    action: "I-sign out ang ibang phone",
    title: "Nawala o naipahiram ang phone?",
    message:
      "I-sign out agad ang lahat ng iba pang phone. Hindi na rin gagana ang payment code na hindi pa nagagamit. Naka-sign in ka pa rin dito.",
    doneTitle: "Ito na lang ang naka-sign in",
    doneMessage:
      "Kung nawala rin ang SIM mo, ipa-block agad ito sa network mo. Makakakuha ng sign-in code ang sinumang may hawak nito.",
  },
  location: {
    title: "Lokasyon mo",
    blocked:
      "Mula sa labas ng Pilipinas ang mga huling sign-in mo, kaya naka-pause ang bagong application, deposito at payment code. Puwede ka pa ring tumingin at magbayad.",
    checkAgain: "I-check ulit ang lokasyon ko",
    checking: {
      title: "Tinitingnan ang lokasyon mo",
      message: "Tantiyang posisyon ang gamit namin, at bansa lang ang itinatago.",
    },
    inPhilippines: {
      title: "Nasa Pilipinas ka",
      message: "Puwede ka na ulit mag-apply, mag-ipon at gumamit ng credit.",
    },
    abroad: {
      title: "Mukhang nasa ibang bansa ka pa",
      message: "Mag-check ulit pagbalik mo sa Pilipinas. Sa ngayon, puwede ka pa ring tumingin at magbayad.",
    },
    unknown: {
      title: "Hindi makuha ang posisyon mo",
      message: "I-on ang location, payagan ito para sa app na ito, saka mag-check ulit.",
    },
    failed: {
      title: "Hindi namin ma-check",
      message: "Walang nagbago. Puwede ka pa ring tumingin at magbayad.",
    },
  },
  deletion: {
    title: "Burahin ang account",
    retentionTitle: "Itatago namin ang mga record mo nang {{years, linked}} taon",
    retention:
      "Hinihingi ito ng batas laban sa money laundering, kahit burado na ang account. Pagkatapos, buburahin namin ang personal na detalye at mga litrato mo.",
    effectsTitle: "Ang mangyayari ngayon",
    effects:
      "Masa-sign out ka sa lahat ng phone. Makakansela ang mga bukas na application at code, isasara ang credit line, at hindi na mananalo ang mga raffle entry mo. Magagamit ang numero mo sa bagong account.",
    conditionsTitle: "Bago magbura",
    conditions:
      "Bayaran ang natitirang utang, kunin ang mga deposito at perang dapat ibalik sa iyo, at hintaying matapos ang mga pinoprosesong bayad. I-save ang mga dokumentong gusto mong itabi.",
    action: "Burahin ang account ko",
    confirmTitle: "Buburahin ang account mo?",
    confirmMessage: "Hindi na ito mababawi. Hindi mo na makikita ang history at mga dokumento mo.",
    confirm: "Burahin nang tuluyan",
    done: "Nabura na ang account mo",
    refused: "Hindi pa ito mabubura",
    goTo: { Home: "Pumunta sa Home", Activity: "Pumunta sa Aktibidad" },
  },
};
