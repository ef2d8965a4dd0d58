-- A sale that a store's till confirmed: the start of a loan, or a purchase on a credit line.
create table pos_confirmations (
  id uuid primary key,
  store_id uuid not null references ops.stores,
  user_id uuid not null references users,
  account_id uuid not null references accounts,
  product product_type not null check (product <> 'deposit'),
  loan_id uuid unique references accounts check ((loan_id is null) = (product = 'credit')),
  credit_txn_id uuid unique references credit_txns check ((credit_txn_id is not null) = (product = 'credit')),
  -- The price, including any down payment.
  amount centavos not null check (amount > 0),
  down_payment centavos not null check (down_payment between 0 and amount),
  refunded centavos not null default 0 check (refunded between 0 and amount),
  created_at timestamptz not null
);

create index pos_confirmations_store on pos_confirmations (store_id, created_at, id);

create table pos_refunds (
  id uuid primary key,
  confirmation_id uuid not null references pos_confirmations,
  store_id uuid not null references ops.stores,
  user_id uuid not null references users,
  account_id uuid not null references accounts,
  product product_type not null,
  amount centavos not null check (amount > 0),
  created_at timestamptz not null
);

create index pos_refunds_user on pos_refunds (user_id, created_at, id);

-- The wrong codes that each store sent in its latest window.
create table pos_code_failures (
  store_id uuid primary key references ops.stores on delete cascade,
  window_ends_at timestamptz not null,
  failure_count integer not null
);
