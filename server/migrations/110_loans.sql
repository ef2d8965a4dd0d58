create type loan_type as enum ('product', 'moto');
create type loan_status as enum ('active', 'overdue', 'paid', 'written_off', 'cancelled');
create type installment_status as enum ('upcoming', 'due', 'paid', 'late', 'cancelled');

create table loans (
  id uuid primary key references accounts,
  user_id uuid not null references users,
  store_id uuid not null references ops.stores,
  created_at timestamptz not null,

  -- Facts. The principal is the amount financed.
  type loan_type not null,
  principal centavos not null check (principal > 0),
  down_payment centavos not null check (down_payment >= 0),
  monthly_rate rate not null check (monthly_rate >= 0),
  term_months integer not null check (term_months between 3 and 36),
  monthly_payment centavos not null,
  monthly_eir rate not null,
  penalty_rate rate not null,
  penalty_grace_days integer not null check (penalty_grace_days between 0 and 27),
  start_date date not null,
  -- The installments whose penalty the operator has waived.
  waived_seqs integer[] not null default '{}',
  written_off_on date,
  refunded_on date,

  -- The stored position.
  status loan_status not null default 'active'
);

create index loans_user on loans (user_id, created_at, id);

-- The free space keeps an updated row on its page, so that no index changes and a schedule stays together.
create table installments (
  id uuid primary key,
  loan_id uuid not null references loans,

  -- Facts.
  seq integer not null,
  due_date date not null,
  principal centavos not null check (principal >= 0),
  interest centavos not null check (interest >= 0),

  -- The stored position. amount_due excludes the penalty, and amount_paid includes the part of it that is paid.
  amount_due centavos not null check (amount_due >= 0),
  penalty centavos not null default 0 check (penalty >= 0),
  amount_paid centavos not null default 0 check (amount_paid between 0 and amount_due + penalty),
  status installment_status not null default 'upcoming',
  paid_on date check ((paid_on is not null) = (status = 'paid')),

  unique (loan_id, seq)
) with (fillfactor = 90);
