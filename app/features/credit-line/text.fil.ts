import type { Translation } from "../../i18n/translation.ts";
import type { creditLine as english } from "./text.en.ts";

export const creditLine: Translation<typeof english> = {
  available: "{{available, money}} ang magagamit sa {{limit, limit}}",
  cashback: "Cashback",
  cashbackReversed: "Cashback na binawi dahil sa refund",
  dueDate: "Due date",
  interestCharged: "Siningil na interes",
  interestFreeUntil: "Walang interes hanggang",
  minimumDue: "Minimum na bayad",
  payoff: "Buong bayad ngayon",
  period: "{{firstDay, day}} hanggang {{lastDay, day}}",
  purchases: "Mga binili",
  line: {
    available: "Puwedeng gastusin",
    limitAndUsed: "Limit na {{limit, limit}} · {{used, money}} ang nagamit",
    used: "Nagamit na credit",
    overdueMinimum: "Overdue na minimum",
    frozenOverdue:
      "Hindi muna makakabili dahil may minimum na hindi nabayaran. Magbayad ng hindi bababa sa {{amount, money}} at kusa itong magagamit ulit. Walang late fee.",
    frozenByIssuer:
      "Itinigil muna ng {{name}} ang mga bagong pagbili. Puwede pa ring magbayad. Para malaman kung bakit, kontakin ang {{complaintsContact}}.",
    closedWithBalance:
      "Sarado na ang line na ito, pero may bayad na binawi kaya kailangang bayaran ulit ang halagang ito.",
    closedTitle: "Sarado na ang credit line na ito",
    closedMessage: "Wala ka nang utang dito. Puwede kang mag-apply ulit kahit kailan.",
    rateChange:
      "Simula {{day, day}}, magiging {{newRate, percent}} ang buwanang interes mo mula sa {{oldRate, percent}}.",
    noPurchases: "Dito lalabas ang mga binili mo gamit ang credit.",
  },
  bill: {
    includesOverdue: "Kasama ang {{amount, money}} na overdue",
    nothingDue: "Walang due ngayon",
    statementBalance: "Balanse ng statement",
    leftOfStatement: "Natitira mula {{day, day}}",
    statementDate: "Susunod na statement",
    nextDueDate: "Susunod na due date",
  },
  cashbackMonth: {
    rate: "{{rate, percent}} ang balik",
    progress: "{{earned, money}} sa {{cap, limit}} ngayong buwan",
    capReached: "Nakuha mo na ang sagad ngayong buwan. May cashback ulit sa a-uno.",
  },
  use: {
    title: "Gamitin ang credit",
    amount: "Magkano ang gagastusin mo?",
    zeroAmount: "Maglagay ng halagang higit sa zero.",
    rateAfterwards: "Pagkatapos, {{rate, percent}} kada buwan sa hindi pa bayad",
    howItWorks:
      "Bibigyan ka ng code na ipapakita sa partner store. Kung mas mababa ang presyo, iyon lang ang sisingilin. Kinakansela ng bagong code ang nauna.",
    getCode: "Kumuha ng code",
    openLine: "Buksan ang credit line",
  },
  code: {
    title: "Payment code",
    unlockPrompt: "I-unlock para makita ang code mo",
    unlockRefused: "I-unlock ang phone para makita ang code. Para hindi magamit ng iba ang credit mo.",
    paysUpTo: "Pambayad hanggang",
    timeLeft: "Natitirang oras",
    warning: "Isang beses lang ito magagamit. Huwag itong ipadala sa text o chat.",
    live: "Magagamit hanggang {{expiresAt, time}} ang code mo para sa {{amount, money}}.",
    show: "Ipakita ang code",
    used: "Ayos! Nagamit na ang code.",
    getNew: "Kumuha ng bagong code",
    expired: {
      title: "Expired na ang code na ito",
      message: "Kumuha ng bago kapag magbabayad ka na sa tindahan.",
    },
    void: {
      title: "Kinansela ang code na ito",
      message:
        "Walang nasingil dito. Nangyayari ito kapag kumuha ka ng bagong code o nag-sign out ng ibang phone.",
    },
  },
  transaction: {
    title: "Binili",
    dates: "{{day, day}}\nWalang interes hanggang {{interestFreeUntil, day}}",
    postedAt: "{{day, day}} · {{postedAt, time}}",
    refunded: "Na-refund",
    partlyRefunded: "May na-refund",
    refundTitle: "Nag-refund ang tindahan ng {{amount, money}}",
    refundMessage:
      "Ibinabawas sa utang mo ang refund, bawas ang cashback na kinita nito. Kung may sobra, lalabas ito sa Home bilang perang ibabalik sa iyo.",
    howToReturn: "May isasauli ka? Humingi ng refund sa tindahan at kusa itong lalabas dito.",
  },
  statements: {
    title: "Mga statement",
    empty: "May statement ka sa bawat buwang natapos na may babayaran.",
  },
  statement: {
    title: "Statement",
    totalOn: "Kabuuan noong {{day, day}}",
    minimumPaid: "Bayad ang minimum",
    paidInFull: "Wala ka nang babayaran sa statement na ito.",
    carriedOver: "Inilipat sa susunod mong statement ang natitirang {{unpaid, money}}.",
    overdue: "May {{unpaidMinimum, money}} pang hindi bayad sa minimum. Due ito noong {{dueDate, day}}.",
    open: "Magbayad ng hindi bababa sa {{unpaidMinimum, money}} hanggang {{dueDate, day}}. Kung {{unpaid, money}} ang ibabayad mo, walang interes ang mga bagong binili rito.",
    openMinimumPaid:
      "Bayad mo na ang minimum. Bayaran ang natitirang {{unpaid, money}} hanggang {{dueDate, day}} para walang interes ang mga bagong binili rito.",
    paidSoFar: "Nabayaran na",
    document: "Kopya ng statement",
    previousBalance: "Dating balanse",
    refunds: "Mga refund",
    payments: "Mga bayad",
    adjustments: "Mga adjustment",
    adjustmentsHint: "Perang ibabalik sa iyo, binawing bayad o inalis na interes",
    total: "Kabuuang babayaran",
  },
  terms: {
    title: "Mga kondisyon at issuer",
    limit: "Credit limit",
    statementDay: "Araw ng statement",
    statementDayMeaning:
      "Nagsasara ang statement sa araw na ito ng bawat buwan, at due makalipas ang isang buwan.",
  },
  close: {
    action: "Isara ang credit line",
    title: "Isasara ang credit line mo?",
    message:
      "Libre ang pagsasara, at makakansela ang code na hindi pa nagagamit. Kailangan mong mag-apply ulit para makabili gamit ang credit.",
    payFirst: "May babayaran ka pa",
    confirm: "Oo, isara na",
  },
  explain: {
    share: "{{rate, percent}} ng {{amount, money}}",
    minimum: {
      title: "Ang minimum mo",
      summary:
        "Ito ay {{rate, percent}} ng mga biniling hindi pa bayad o {{floor, limit}}, alinman ang mas malaki, dagdag ang interes at anumang minimum na hindi nabayaran.",
      forPurchases: "Para sa mga binili",
      floor: "Mas malaki sa {{rate, percent}} ng {{amount, money}}",
      carried: "Hindi nabayarang minimum",
      overTotal: "Sobra sa utang mo",
      settled: "Nabayaran na",
      dueAgain: "Due ulit dahil sa binawing bayad",
      footnote:
        "Sapat ang minimum para magamit pa ang line mo. May interes ang mga biniling hindi pa bayad paglampas ng due date.",
    },
    interest: {
      title: "Ang interes mo",
      summary:
        "Ang biniling hindi pa bayad paglampas ng mga libreng araw ay may {{rate, percent}} kada buwan, na kinukuwenta araw-araw.",
      accrual: "Interes, {{firstDay, day}} hanggang {{lastDay, day}}",
      formula:
        "{{principal, money}} × {{rate, percent}} ÷ {{daysPerMonth}} ×\u00a0{{count, linked}}\u00a0araw",
      lifted: "Siningil dito, pero inalis nang makumpirma ang bayad mo",
      added: "Hindi siningil dito, pero idinagdag nang may bayad na binawi",
      footnote: "Hindi namin sinisingil ang mga libreng araw, at walang interes sa interes.",
    },
    payoff: {
      title: "Buong bayad mo ngayon",
      summary:
        "Ito ang lahat ng utang mo, kasama ang interes hanggang ngayon. Bayaran ito ngayon at wala nang kasunod na singil.",
      purchases: "Mga biniling hindi pa bayad",
      purchasesHint: "Bawas na ang cashback at refund",
      billedInterest: "Interes na nasingil na",
    },
    interestFree: {
      title: "Mga araw na walang interes",
      summary:
        "Walang interes ang biniling ito kung buo mong babayaran ang statement nito hanggang {{day, day}}.",
      toStatement: "Hanggang sa statement",
      toPay: "Palugit sa pagbabayad",
      total: "Walang interes",
      footnote:
        "Paglampas nito, ang hindi pa bayad lang ang may interes. Hindi na babalikan ang mga libreng araw.",
    },
    cashback: {
      title: "Ang cashback mo",
      summary:
        "May {{rate, percent}} na balik sa bawat bili, hanggang {{cap, limit}} kada buwan. Agad itong ibinabawas sa utang mo.",
      overCap: "Lampas sa sagad ng buwan",
    },
  },
};
