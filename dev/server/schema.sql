-- The stand-ins' state, apart from the product's own.
create schema if not exists dev;

create table if not exists dev.clock (
  is_singleton boolean primary key default true check (is_singleton),
  offset_ms bigint not null
);

create table if not exists dev.sms (
  id bigint generated always as identity primary key,
  phone text not null,
  text text not null
);
create index if not exists sms_phone on dev.sms (phone, id);

create table if not exists dev.payments (
  reference text primary key,
  amount bigint not null,
  return_url text not null,
  status text not null default 'pending' check (status in ('pending', 'succeeded', 'failed')),
  paid_at timestamptz check ((paid_at is not null) = (status = 'succeeded'))
);

-- Has a row once the demo data is complete.
create table if not exists dev.demo (seeded_at timestamptz not null);

-- The last four digits of the phone numbers that the dev desk gives its customers.
create sequence if not exists dev.scenario_numbers maxvalue 9999;
