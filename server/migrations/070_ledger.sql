create type account_kind as enum ('loan', 'credit_line', 'deposit');
create type excess_cause as enum ('overpayment', 'refund', 'extra_deposit_money');

-- Named so that the generated types can give each its shape.
create domain due as jsonb;
create domain account_card as jsonb;
create domain movement_totals as jsonb;

-- One row for each loan, credit line and deposit, with the same id: its stored position.
-- The free space keeps an updated row on its page, so that most payments change none of its indexes.
create table accounts (
  id uuid primary key,
  user_id uuid not null references users,
  issuer_id uuid not null references ops.issuers,
  kind account_kind not null,
  created_at timestamptz not null,

  -- The position holds from position_day until the day before next_change_day.
  position_day date not null,
  next_change_day date,
  is_open boolean not null default true,
  balance centavos not null default 0 check (balance >= 0),
  next_due due,
  -- Null only inside the transaction that opens the account.
  card account_card,

  -- Money owed back to the customer: its lifetime total, the part in requested or paid payouts, and the part paid.
  -- A reversal after a payout takes excess below excess_paid_out, and the customer owes the difference.
  excess centavos not null default 0,
  excess_claimed centavos not null default 0,
  excess_paid_out centavos not null default 0,
  excess_cause excess_cause not null default 'overpayment',

  -- The journal's totals by movement kind, as of its entries for this revision.
  revision integer not null default 0,
  posted movement_totals not null default '{}',

  attention_at timestamptz,
  failure_count integer not null default 0
) with (fillfactor = 80);

-- No query filters on these, and ANALYZE would spend most of its time sorting them.
alter table accounts alter next_due set statistics 0, alter card set statistics 0, alter posted set statistics 0;

create index accounts_user on accounts (user_id);
create index accounts_unclaimed on accounts (user_id) where excess <> excess_claimed;
create index accounts_attention on accounts (attention_at) where attention_at is not null;

-- The payments that count toward an account. Each has the id of its succeeded repayment.
create table account_payments (
  account_id uuid not null references accounts,
  id uuid not null,
  amount centavos not null check (amount > 0),
  effective_at timestamptz not null,
  -- An account's payments are months apart in the table, but adjacent in an index that covers them.
  primary key (account_id, id) include (amount, effective_at)
);

create type ledger_account as enum (
  'cash', 'receivables', 'owed_by_customers', 'deposits', 'owed_to_customers', 'owed_to_stores',
  'withholding_tax_payable', 'interest_income', 'penalty_income', 'cashback_expense',
  'deposit_interest_expense', 'write_off_expense'
);

create type movement_kind as enum (
  'disbursement', 'refund', 'interest', 'penalty', 'cashback', 'payment', 'excess', 'write_off',
  'deposit_payment', 'deposit_excess', 'deposit_interest', 'withholding_tax', 'deposit_payout', 'excess_payout',
  'overpaid_payout'
);

-- A row holds both sides of its entry, so the journal balances by construction.
create table journal_entries (
  account_id uuid not null references accounts,
  revision integer not null,
  kind movement_kind not null,
  issuer_id uuid not null,
  debit ledger_account not null,
  credit ledger_account not null check (credit <> debit),
  amount centavos not null check (amount > 0),
  posted_at timestamptz not null,
  primary key (account_id, revision, kind)
);

create trigger append_only before update or delete or truncate on journal_entries
for each statement execute function reject_modification();
