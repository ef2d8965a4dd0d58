create type application_status as enum (
  'draft', 'submitted', 'approved', 'rejected', 'expired', 'converted', 'cancelled'
);

create table applications (
  id uuid primary key,
  user_id uuid not null references users,
  issuer_id uuid not null references ops.issuers,
  product product_type not null,
  -- A draft is kept only on the phone.
  status application_status not null default 'submitted' check (status <> 'draft'),

  -- A loan's cash price, or a deposit's principal.
  amount centavos check (amount > 0),
  down_payment centavos check (down_payment between 0 and amount),
  term_months integer,
  store_id uuid references ops.stores,
  -- The rate that the customer applied at, and the rate that applies, which the operator may change on approval.
  requested_rate rate,
  monthly_rate rate,
  -- At requested_rate, for the operator's queue.
  monthly_payment centavos,
  penalty_rate rate,
  penalty_grace_days integer,

  credit_limit centavos,
  statement_day integer,
  review_note text,
  -- The loan, credit line or deposit that the application became.
  account_id uuid references accounts,

  created_at timestamptz not null,
  -- Null until due work has applied the operator's decision.
  decided_at timestamptz,
  -- When it was rejected, cancelled or converted, or expired.
  closed_at timestamptz,
  -- When the purchase code expires.
  attention_at timestamptz,
  failure_count integer not null default 0,

  constraint loan_terms check (
    product not in ('product', 'moto') or num_nulls(
      amount, down_payment, term_months, requested_rate, monthly_rate, monthly_payment, penalty_rate, penalty_grace_days
    ) = 0
  ),
  constraint product_loan_store check (product <> 'product' or store_id is not null)
);

create unique index applications_open on applications (user_id, product) where status in ('submitted', 'approved');
create index applications_user on applications (user_id, created_at, id);
create index applications_submitted on applications (created_at) where status = 'submitted';
create index applications_attention on applications (attention_at) where attention_at is not null;
