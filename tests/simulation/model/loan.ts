import { addCalendarMonths, applyFraction, applyRate, sumBy, toDayNumber } from "./arithmetic.ts";
import { listCreditedPayments, type Loan } from "./records.ts";

const FREE_DAY_COUNT = 15;

/** Applies the rules of docs/loans.md one day at a time. */
export function modelLoan(loan: Loan, today: number) {
  const payments = listCreditedPayments(loan);
  const totalPaid = sumBy(payments, (payment) => payment.amount);
  if (loan.isRefunded) return { balance: 0, payoff: 0, penalties: 0, excess: totalPaid };

  const paymentsByDay = Map.groupBy(payments, (payment) => toDayNumber(payment.effectiveAtMs));
  const months = loan.schedule.map((row, index) => ({
    ...row,
    seq: index + 1,
    openingDay: addCalendarMonths(loan.startDay, index),
    dueDay: addCalendarMonths(loan.startDay, index + 1),
  }));
  let scheduledBalance = loan.principal;
  let pastInterest = 0;
  let monthInterest = 0;
  let penalties = 0;
  let paid = 0;
  let payoff = loan.principal;

  for (let day = loan.startDay; day <= today; day++) {
    let earnedInterest = pastInterest;
    const month = months.find(({ openingDay, dueDay }) => openingDay < day && day <= dueDay);
    if (month && day - month.openingDay > FREE_DAY_COUNT) {
      earnedInterest += applyFraction(monthInterest, day - month.openingDay, month.dueDay - month.openingDay);
    }
    if (day === month?.dueDay) pastInterest = earnedInterest;
    const getPayoff = () => loan.principal + earnedInterest + penalties - paid;

    const late = months.find(({ dueDay }) => day === dueDay + 1 + loan.penaltyGraceDays);
    if (late && !loan.waivedSeqs.includes(late.seq) && day <= (loan.writtenOffDay ?? Infinity)) {
      const unpaidThrough = sumBy(months.slice(0, late.seq), ({ amount }) => amount) + penalties - paid;
      const unpaidEarlier = Math.max(0, unpaidThrough - late.amount);
      penalties += applyRate(
        Math.max(0, Math.min(unpaidThrough, getPayoff()) - unpaidEarlier),
        loan.penaltyRate,
      );
    }

    paid += sumBy(paymentsByDay.get(day) ?? [], (payment) => payment.amount);
    payoff = getPayoff();
    if (payoff <= 0) return { balance: 0, payoff: 0, penalties, excess: totalPaid - paid - payoff };

    const next = months.find(({ openingDay }) => openingDay === day);
    if (next) {
      monthInterest = applyFraction(next.interest, Math.min(payoff, scheduledBalance), scheduledBalance);
      scheduledBalance -= next.amount - next.interest;
    }
  }
  return { balance: sumBy(months, ({ amount }) => amount) + penalties - paid, payoff, penalties, excess: 0 };
}
