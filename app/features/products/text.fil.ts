import type { Translation } from "../../i18n/translation.ts";
import type { products as english } from "./text.en.ts";

export const products: Translation<typeof english> = {
  title: "Mga produkto",
  perMonth: "{{rate, percent}} kada buwan",
  perYear: "{{rate, percent}} kada taon",
  none: "Wala",
  offer: {
    rates: "Mga rate at singil",
    steps: "Paano ito gumagana",
    apply: "Mag-apply",
    resume: "Ituloy ang application mo",
    openDeposit: "Magbukas ng time deposit",
  },
  product: {
    headline: "Bilhin ngayon, hulugan buwan-buwan",
    summary: "Humiram ng hanggang {{maximum, limit}} sa partner store.",
    highlight: "Mula {{rate, percent}} na buwanang interes",
    downPayment: "{{rate, percent}} na down payment",
    rateNote:
      "Sa buong hiniram kinukuwenta ang interes bawat buwan. Makikita mo ang kabuuan sa piso bago ka mag-apply.",
    steps: {
      first: "Ilagay ang presyo, at pumili ng plano at tindahan.",
      second: "Kapag aprubado na, ipakita ang code sa cashier sa loob ng 24 na oras.",
      third: "Iuwi na ito. Makalipas ang isang buwan ang unang hulog.",
    },
  },
  credit: {
    headline: "Credit na magagamit nang paulit-ulit",
    summary: "Hanggang {{maximum, limit}}, walang interes nang hanggang {{dayCount, linked}} araw.",
    highlight: "{{rate, percent}} cashback",
    interestFree: "Walang interes",
    interestFreeDays: "Hanggang {{dayCount, linked}} araw",
    interestFreeMeaning: "Mula pagkabili hanggang sa due date ng buwanang statement nito.",
    interest: "Interes pagkatapos",
    interestMeaning: "Kinukuwenta kada araw, sa hindi pa bayad lang.",
    minimumDueMeaning:
      "Ng mga biniling hindi pa bayad, at hindi bababa sa {{floor, limit}}, dagdag ang interes kung mayroon.",
    cashbackMeaning: "Ibinabawas sa utang mo, hanggang {{maximum, limit}} kada buwan.",
    fees: "Annual fee o late fee",
    feesMeaning:
      "Kapag hindi nabayaran sa oras ang minimum, hindi mo magagamit ang line hangga't hindi ito bayad.",
    steps: {
      first: "Isang beses lang mag-apply. Dito namin sasabihin ang limit mo.",
      second: "Sa partner store, i-tap ang Gamitin ang credit at ipakita ang code.",
      third: "Bayaran nang buo ang bawat statement hanggang due date para walang interes.",
    },
  },
  moto: {
    headline: "Sariling motor, hulugan buwan-buwan",
    summary: "Mula {{downPaymentRate, percent}} na down, at hanggang {{monthCount, linked}} buwang hulugan.",
    highlight: "{{rate, percent}} na buwanang interes",
    downPayment: "{{rate, percent}} o higit pa",
    downPaymentMeaning: "Ang bahagi ng presyo na babayaran mo sa dealer.",
    term: "{{minimum}} hanggang {{maximum, linked}} buwan",
    termMeaning: "Kapag mas maikli, mas malaki ang hulog pero mas maliit ang kabuuan.",
    steps: {
      first: "Ilagay ang presyo, ang down payment mo at kung ilang buwan huhulugan.",
      second: "Kapag aprubado na, ipakita ang code sa kahit aling partner dealer sa loob ng 24 na oras.",
      third: "Doon bayaran ang down payment. Makalipas ang isang buwan ang unang hulog.",
    },
  },
  deposit: {
    headline: "Palaguin ang ipon mo",
    summary: "Mag-ipon mula {{minimum, limit}} sa tiyak na rate.",
    highlight: "Hanggang {{rate, percent}} kada taon",
    tax: "Buwis sa interes",
    taxMeaning:
      "Wala pang bawas na buwis ang mga rate sa itaas. Makikita mo ang matatanggap mo bago ka magdeposito.",
    earlyRate: "Kung maagang i-withdraw",
    earlyRateMeaning: "Ito ang magiging rate mo, at buo pa rin ang idineposito mo.",
    steps: {
      first: "Pumili ng halaga at kung gaano katagal ito itatabi.",
      second: "Pondohan sa isang bayad. Hindi na magbabago ang rate mo mula noon.",
      third: "Pagkatapos ng term, i-withdraw ito kasama ang interes sa bangko o e-wallet mo.",
    },
  },
  stores: {
    find: {
      product: "Maghanap ng partner store",
      credit: "Maghanap ng partner store",
      moto: "Maghanap ng dealer",
    },
    search: "Pangalan o lugar",
    empty: "Walang tugmang tindahan. Bawasan ang mga salita, o lungsod lang ang ilagay.",
  },
  records: {
    title: "Mga record mo",
    loans: "Mga loan mo",
    loansHint: "Mga iskedyul at sertipiko",
    loansEmpty: "Dito makikita ang mga loan mo, kahit bayad na.",
    deposits: "Mga time deposit mo",
    depositsHint: "Kasalukuyan at na-withdraw na",
    depositsEmpty: "Dito makikita ang mga time deposit mo, kahit na-withdraw na.",
    applications: "Mga application mo",
    applicationsHint: "Mga desisyon at mensahe",
    applicationsEmpty: "Dito makikita ang bawat application mo at ang resulta nito.",
    creditLine: "Credit line mo",
    creditLineHint: "Mga binili at statement",
    borrowed: "{{principal, money}} noong {{startDate, day}}",
    depositTerms: "{{termMonths, linked}} buwan sa {{rate, percent}}",
  },
  notOffered: {
    title: "Hindi iniaalok sa ngayon",
    message:
      "Hindi muna kami tumatanggap ng bagong application para rito. Walang magbabago sa mga hawak mo na.",
    action: "Tingnan ang ibang produkto",
  },
  ineligible: {
    kycMissing: {
      title: "Magpakilala muna",
      message: "Ihanda ang valid ID mo. Ilang minuto lang ito, at isang beses lang gagawin.",
      action: "Magpa-verify",
    },
    kycRejected: {
      title: "Hindi ka pa namin ma-verify",
      message: "Ipadala ulit ang mga detalye mo, saka bumalik dito.",
      action: "Ipadala ulit ang detalye",
    },
    kycPending: {
      title: "Sinusuri pa namin ang ID mo",
      message: "Makakatuloy ka kapag verified ka na. Sasabihan ka namin agad.",
      action: "Bumalik muna",
    },
    locationBlocked: {
      title: "Para lang sa nasa Pilipinas",
      message:
        "Mula sa ibang bansa ang mga huling sign-in mo. Kung nasa Pilipinas ka na, i-check ulit. Puwede ka pa ring tumingin at magbayad.",
      action: "I-check ulit ang lokasyon ko",
    },
  },
  duplicate: {
    application: {
      title: "Nakapag-apply ka na",
      message:
        "Isang bukas na application lang ang puwede sa produktong ito. Tapusin o kanselahin ito para makagawa ng bago.",
      action: "Tingnan ang application",
    },
    creditLine: {
      title: "May credit line ka na",
      message: "Hindi mo na kailangang mag-apply ulit. Magagamit mo ulit ang ibinabayad mo.",
      action: "Tingnan ang credit line",
    },
    unfundedDeposit: {
      title: "May depositong naghihintay",
      message: "Pondohan ito o huwag nang ituloy, para makapagbukas ng bago.",
      action: "Tingnan ang time deposit",
    },
  },
};
