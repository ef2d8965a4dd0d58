create type deposit_status as enum ('awaiting_funding', 'active', 'matured', 'withdrawn', 'discarded');

create table time_deposits (
  id uuid primary key references accounts,
  user_id uuid not null references users,
  created_at timestamptz not null,

  -- Terms, fixed at creation.
  principal centavos not null check (principal between 500000 and 5000000000),
  term_months integer not null check (term_months between 6 and 60),
  annual_rate rate not null check (annual_rate >= 0),
  early_withdrawal_rate rate not null check (early_withdrawal_rate between 0 and annual_rate),

  -- Facts recorded later. A declined withdrawal request is cleared.
  is_discarded boolean not null default false,
  withdrawal_requested_on date,
  paid_out_on date check (paid_out_on is null or withdrawal_requested_on is not null),
  paid_out centavos not null default 0 check ((paid_out > 0) = (paid_out_on is not null)),

  -- The stored position.
  status deposit_status not null default 'awaiting_funding',
  opened_at date,
  matures_at date,
  -- What the requested withdrawal pays. Null unless one is waiting for the operator.
  requested_amount centavos
);

create index time_deposits_user on time_deposits (user_id);
