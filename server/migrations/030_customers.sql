create type kyc_status as enum ('none', 'pending', 'verified', 'rejected');
create type language as enum ('en', 'fil');

create table users (
  id uuid primary key,
  phone text,
  full_name text,
  birth_date date,
  monthly_income centavos,
  kyc_status kyc_status not null default 'none',
  language language not null default 'en',
  created_at timestamptz not null,
  deleted_at timestamptz
);

create unique index users_phone on users (phone) where deleted_at is null;
