create type payout_status as enum ('requested', 'paid', 'declined');

create table payouts (
  id uuid primary key,
  user_id uuid not null references users,
  -- Null for a payout of money owed.
  deposit_id uuid references time_deposits,
  amount centavos not null check (amount > 0),
  -- The destination is empty for a deleted customer, whom the operator contacts, and after erasure.
  institution text not null default '',
  account_number text not null default '',
  account_name text not null default '',
  status payout_status not null default 'requested',
  reference text check ((reference is not null) = (status = 'paid')),
  note text check ((note is not null) = (status = 'declined')),
  created_at timestamptz not null,
  -- Set by due work when it applies the operator's decision to the accounts.
  decided_at timestamptz check (decided_at is null or status <> 'requested')
);

create index payouts_user on payouts (user_id, created_at, id);

-- The same money cannot be requested twice: one open payout for each deposit, and one for money owed.
create unique index payouts_open on payouts (user_id, deposit_id) nulls not distinct where decided_at is null;

create trigger payout_decided after update of status on payouts
for each row when (old.status = 'requested' and new.status <> 'requested')
execute function add_to_inbox('payout_decided');

-- A withdrawal that is still unpaid at maturity pays more, so its payout follows the deposit's stored figure.
create function copy_requested_amount() returns trigger language plpgsql as $$
begin
  update payouts set amount = new.requested_amount
  where user_id = new.user_id and deposit_id = new.id and status = 'requested';
  return null;
end $$;

create trigger requested_amount_changed after update of requested_amount on time_deposits
for each row when (old.requested_amount <> new.requested_amount)
execute function copy_requested_amount();
