-- Due work closes a raffle at draw_at, which freezes its entries. The operator then draws it.
create type raffle_status as enum ('open', 'closed', 'drawn');
create type raffle_reason as enum ('login', 'repayment', 'new_product');

create table raffles (
  id uuid primary key default gen_random_uuid(),
  starts_at timestamptz not null,
  draw_at timestamptz not null check (draw_at > starts_at),
  -- In the order that they are drawn.
  prizes text[] not null check (cardinality(prizes) > 0),
  permit_number text not null,
  status raffle_status not null default 'open',
  seed text check ((seed is not null) = (status = 'drawn')),
  exclude using gist (tstzrange(starts_at, draw_at) with &&)
);

create table raffle_entries (
  -- No foreign key: a user is never deleted.
  user_id uuid not null,
  created_at timestamptz not null,
  id uuid not null,
  -- No foreign key: every settlement would take a share lock on the same row of raffles.
  raffle_id uuid not null,
  reason raffle_reason not null,
  -- The loan, credit line or deposit that earned the entry.
  source_id uuid check ((source_id is null) = (reason = 'login')),
  -- The Manila day whose limit the entry uses. A new product earns one entry ever, so it has none.
  limit_day date check ((limit_day is null) = (reason = 'new_product')),
  -- Raffles never overlap, so a range of created_at selects a customer's entries in one raffle.
  primary key (user_id, created_at, id) include (reason),
  -- The day precedes the user, so that a day's inserts share a few pages.
  constraint raffle_entry_limit unique nulls not distinct (raffle_id, limit_day, user_id, reason, source_id)
);

create table raffle_wins (
  id uuid primary key default gen_random_uuid(),
  raffle_id uuid not null references raffles,
  -- The prize's 1-based index in raffles.prizes.
  rank integer not null,
  prize text not null,
  user_id uuid not null references users,
  entry_id uuid not null,
  unique (raffle_id, rank),
  unique (raffle_id, user_id)
);

create trigger append_only before update or delete or truncate on raffle_entries
for each statement execute function reject_modification();

create trigger append_only before update or delete or truncate on raffle_wins
for each statement execute function reject_modification();

create trigger raffle_won after insert on raffle_wins
for each row execute function add_to_inbox('raffle_won');
