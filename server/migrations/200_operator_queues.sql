-- These views only select and add up stored figures. Amounts are pesos.

create view ops.customers as
select
  users.id as user_id, phone, full_name, birth_date, kyc_status,
  concat_ws(', ', street, barangay, city, province, region) as address,
  employment,
  to_pesos(monthly_income) as monthly_income,
  to_pesos(balances.owed) as owed,
  to_pesos(balances.overdue) as overdue,
  to_pesos(loan_burden.amount + balances.credit_minimum) as monthly_burden,
  late_installments.count as late_installments,
  missed_minimums.count as missed_minimums,
  loan_burden.written_off_count as written_off_loans,
  to_pesos(balances.deposited) as deposited,
  to_pesos(balances.owed_to_customer) as owed_to_customer,
  line.id as credit_line_id,
  to_pesos(line.credit_limit) as credit_limit,
  is_location_blocked, created_at, deleted_at
from users
left join credit_lines as line on line.user_id = users.id and line.closed_at is null
cross join lateral (
  select
    coalesce(sum(balance) filter (where kind <> 'deposit'), 0) as owed,
    coalesce(sum(due.amount) filter (where due."dueDate" < position_day), 0) as overdue,
    coalesce(sum(due.amount) filter (where kind = 'credit_line'), 0) as credit_minimum,
    coalesce(sum(balance) filter (where kind = 'deposit'), 0) as deposited,
    coalesce(sum(excess - excess_paid_out), 0) as owed_to_customer
  from accounts left join jsonb_to_record(next_due) as due(amount bigint, "dueDate" date) on true
  where user_id = users.id
) as balances
cross join lateral (
  select coalesce(sum(monthly_payment), 0) as amount, count(*) filter (where status = 'written_off') as written_off_count
  from loans
  where user_id = users.id and status in ('active', 'overdue', 'written_off')
) as loan_burden
cross join lateral (
  select count(*)
  from loans join installments on loan_id = loans.id
  where user_id = users.id and (installments.status = 'late' or paid_on > due_date)
) as late_installments
cross join lateral (
  select count(*)
  from credit_lines join statements on credit_line_id = credit_lines.id
  where user_id = users.id and carried_minimum > 0
) as missed_minimums;

create view ops.kyc_queue as
select
  user_id, phone, full_name, birth_date, address, employment, monthly_income, id_type, submitted_at,
  (
    select review_note from kyc_documents as earlier
    where earlier.user_id = customers.user_id and not earlier.is_latest
    order by submitted_at desc limit 1
  ) as previous_review_note
from ops.customers join kyc_documents using (user_id)
where kyc_status = 'pending' and deleted_at is null and is_latest
order by submitted_at;

create view ops.application_queue as
select
  applications.id, user_id, phone, full_name, kyc_status, product,
  stores.name as store,
  to_pesos(amount) as amount,
  to_pesos(down_payment) as down_payment,
  term_months, monthly_rate,
  to_pesos(monthly_payment) as monthly_payment,
  employment, monthly_income, owed,
  with_application.monthly_burden,
  round(with_application.monthly_burden / nullif(monthly_income, 0), 2) as burden_to_income,
  overdue, late_installments, missed_minimums, written_off_loans,
  applications.created_at
from applications
join ops.customers using (user_id)
left join ops.stores on stores.id = store_id
cross join lateral (
  select customers.monthly_burden + to_pesos(coalesce(monthly_payment, 0)) as monthly_burden
) as with_application
where status = 'submitted'
order by applications.created_at;
