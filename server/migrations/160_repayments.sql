create type repayment_target as enum ('installment', 'statement', 'credit_line', 'deposit_funding');
create type repayment_status as enum ('pending', 'succeeded', 'failed', 'reversed');
create type repayment_failure as enum ('declined', 'cancelled', 'provider_unavailable');

create table repayments (
  id uuid primary key,
  user_id uuid not null references users,
  account_id uuid not null references accounts,
  product product_type not null,
  target_type repayment_target not null,
  target_id uuid not null,
  -- The amount requested until the payment succeeds, then the amount that the provider took.
  amount centavos not null check (amount > 0),
  provider_ref text not null unique,
  -- Taken outside the app, so the provider knows nothing of it. provider_ref is then the operator's reference.
  is_recorded_by_operator boolean not null default false,
  status repayment_status not null default 'pending',
  failure_reason repayment_failure check ((failure_reason is not null) = (status = 'failed')),
  provider_checkout_id text,
  provider_checkout_url text,
  created_at timestamptz not null,
  paid_at timestamptz check ((paid_at is not null) = (status in ('succeeded', 'reversed'))),
  lifted_penalty centavos not null default 0,
  lifted_interest centavos not null default 0,
  -- When to ask the provider for the result again.
  attention_at timestamptz,
  failure_count integer not null default 0
);

create index repayments_user on repayments (user_id, created_at, id);
create index repayments_pending on repayments (user_id) where status = 'pending';
create index repayments_attention on repayments (attention_at) where attention_at is not null;
