create type credit_line_status as enum ('active', 'frozen', 'closed');
create type statement_status as enum ('open', 'paid', 'overdue');

create table credit_lines (
  id uuid primary key references accounts,
  user_id uuid not null references users,
  credit_limit centavos not null check (credit_limit between 1 and 25000000),
  statement_day integer not null check (statement_day between 1 and 28),
  opening_rate rate not null check (opening_rate between 0 and 0.03),
  -- The rate that the operator set last. credit_rate_changes has the day from which it applies.
  monthly_rate rate not null check (monthly_rate between 0 and 0.03 and monthly_rate = round(monthly_rate, 12)),
  is_frozen_by_operator boolean not null default false,
  opened_at timestamptz not null,
  closed_at timestamptz,

  -- The stored position.
  used centavos not null default 0 check (used >= 0),
  status credit_line_status not null default 'active'
) with (fillfactor = 90);

create index credit_lines_user on credit_lines (user_id, opened_at);
create unique index credit_lines_one_open on credit_lines (user_id) where closed_at is null;

create table credit_rate_changes (
  credit_line_id uuid not null references credit_lines,
  effective_from date not null,
  monthly_rate rate not null,
  primary key (credit_line_id, effective_from)
);

-- A purchase. Each has the id of the purchase code that paid for it.
create table credit_txns (
  id uuid primary key,
  credit_line_id uuid not null references credit_lines,
  user_id uuid not null references users,
  store_id uuid not null references ops.stores,
  amount centavos not null check (amount > 0),
  posted_at timestamptz not null,
  interest_free_until date not null,
  cashback_rate rate not null,
  original_cashback centavos not null check (original_cashback between 0 and amount),

  -- The total of the purchase's refunds, and the cashback that they leave.
  refunded centavos not null default 0 check (refunded between 0 and amount),
  cashback centavos not null check (cashback between 0 and original_cashback)
);

-- Covers what a position needs, because a line's purchases are far apart in the table.
create index credit_txns_line on credit_txns (credit_line_id, posted_at, id) include (amount, original_cashback);
create index credit_txns_user on credit_txns (user_id, posted_at, id);
create index credit_txns_cashback on credit_txns (user_id, posted_at, id) where original_cashback > 0;

-- Each has the id of the store's refund.
create table credit_refunds (
  credit_line_id uuid not null references credit_lines,
  id uuid not null,
  credit_txn_id uuid not null references credit_txns,
  amount centavos not null check (amount > 0),
  posted_at timestamptz not null,
  primary key (credit_line_id, id)
);

create table cashback_months (
  user_id uuid not null references users,
  month text not null check (month ~ '^\d{4}-\d{2}$'),
  earned centavos not null check (earned between 0 and 125000),
  primary key (user_id, month)
);

create table statements (
  id uuid primary key,
  credit_line_id uuid not null references credit_lines,
  period_end date not null,
  -- The instant at which period_end ends in Manila: the key for pagination.
  closed_at timestamptz not null,
  due_date date not null check (due_date > period_end),
  total_due centavos not null check (total_due > 0),
  minimum_due centavos not null check (minimum_due between 1 and total_due),
  -- The inputs of minimum_due.
  carried_minimum centavos not null,
  closing_interest centavos not null,
  unpaid_purchases centavos not null,
  -- The period's interest, whether the closing or a payment charged it.
  interest centavos not null,
  -- The payments that this statement was the first to include.
  payment_ids uuid[] not null,

  -- The stored position. Every column above is fixed at issue.
  paid centavos not null check (paid between 0 and total_due),
  unpaid centavos not null check (unpaid between 0 and total_due - paid),
  unpaid_minimum centavos not null check (unpaid_minimum between 0 and unpaid),
  status statement_status not null,
  is_notice_sent boolean not null,
  unique (credit_line_id, closed_at)
) with (fillfactor = 90);

create trigger issued_figures_are_fixed
before delete or update of period_end, due_date, total_due, minimum_due, payment_ids on statements
for each statement execute function reject_modification();
