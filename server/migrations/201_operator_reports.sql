-- These views only select and add up stored figures. Amounts are pesos.

create function to_manila_day(instant timestamptz) returns date language sql immutable parallel safe
return (instant at time zone 'Asia/Manila')::date;

create index loans_delinquent on loans (id) where status in ('overdue', 'written_off');
create index credit_lines_frozen on credit_lines (id) where status = 'frozen';

-- One row for each late installment, and one for each credit line whose minimum is late.
create view ops.overdue as
select user_id, phone, full_name, product, status, account_id, seq, due_date, amount_overdue, penalty
from (
  select
    user_id, type::text as product, loans.status::text, loan_id as account_id, seq, due_date,
    to_pesos(amount_due + penalty - amount_paid) as amount_overdue, to_pesos(penalty) as penalty
  from loans join installments on loan_id = loans.id
  where loans.status in ('overdue', 'written_off') and installments.status = 'late'
  union all
  select accounts.user_id, 'credit', status::text, id, null, due."dueDate", to_pesos(due.amount), to_pesos(0)
  from credit_lines join accounts using (id), jsonb_to_record(next_due) as due(amount bigint, "dueDate" date)
  where status = 'frozen' and due."dueDate" < position_day
) as late_dues
join users on users.id = user_id
order by due_date;

create index pos_confirmations_day on pos_confirmations (to_manila_day(created_at));
create index pos_refunds_day on pos_refunds (to_manila_day(created_at));

-- A refund counts on the day it was made, so a past day's figures never change.
create view ops.store_sales as
select
  day, store_id, code, name,
  sum(sale_count) as sale_count,
  to_pesos(sum(amount)) as sales,
  to_pesos(sum(down_payment)) as down_payments,
  to_pesos(sum(refund)) as refunds,
  to_pesos(sum(amount - down_payment - refund)) as owed_to_store
from (
  select to_manila_day(created_at) as day, store_id, 1 as sale_count, amount::bigint, down_payment::bigint, 0::bigint as refund
  from pos_confirmations
  union all
  -- A loan is refunded in whole, and the store returns the down payment itself.
  select to_manila_day(refund.created_at), sale.store_id, 0, 0::bigint, 0::bigint, refund.amount - sale.down_payment
  from pos_refunds as refund join pos_confirmations as sale on sale.id = refund.confirmation_id
) as events
join ops.stores on stores.id = store_id
group by day, store_id, code, name
order by day desc, code;

create index repayments_paid_day on repayments (to_manila_day(paid_at)) where paid_at is not null;

create view ops.daily_payments as
select
  to_manila_day(paid_at) as day,
  case when is_recorded_by_operator then 'operator' else 'provider' end as source,
  count(*) as payment_count,
  to_pesos(sum(amount)) as amount,
  to_pesos(coalesce(sum(amount) filter (where status = 'reversed'), 0)) as reversed
from repayments
where paid_at is not null
group by day, source
order by day desc, source;

-- Reads the whole journal: house accounts keep no running balance, so that no row is contended.
create view ops.trial_balance as
select
  issuer_id, issuers.name as issuer, side.account,
  to_pesos(greatest(sum(side.amount), 0)) as debit,
  to_pesos(greatest(-sum(side.amount), 0)) as credit
from (select issuer_id, debit, credit, sum(amount) as amount from journal_entries group by issuer_id, debit, credit) as totals
cross join lateral (values (totals.debit, totals.amount), (totals.credit, -totals.amount)) as side(account, amount)
join ops.issuers on issuers.id = issuer_id
group by issuer_id, issuers.name, side.account
order by issuers.name, side.account;
