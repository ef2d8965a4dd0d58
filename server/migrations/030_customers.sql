create type kyc_status as enum ('none', 'pending', 'verified', 'rejected');
create type language as enum ('en', 'fil');
create type employment_type as enum (
  'employed', 'self_employed', 'business_owner', 'student', 'retired', 'unemployed'
);

create table users (
  id uuid primary key,
  -- Null only after erasure.
  phone text check (phone ~ '^\+639[0-9]{9}$'),
  full_name text,
  birth_date date,

  -- The names are stored with the PSGC code, because later editions of the list rename and recode areas.
  barangay_code text check (barangay_code ~ '^[0-9]{10}$'),
  barangay text,
  city text,
  province text,
  region text,
  street text,

  employment employment_type,
  monthly_income centavos check (monthly_income >= 0),
  kyc_status kyc_status not null default 'none',
  language language not null default 'en',
  muted_notification_kinds text[] not null default '{}',

  -- ISO 3166-1 alpha-2. No coordinates or IP address are stored.
  last_country text,
  -- Consecutive sign-ins from another country.
  abroad_sign_in_count integer not null default 0,
  is_location_blocked boolean not null generated always as (abroad_sign_in_count >= 2) stored,

  created_at timestamptz not null,
  deleted_at timestamptz,
  check (phone is not null or deleted_at is not null)
);

create unique index users_phone on users (phone) where deleted_at is null;

-- For ops functions: takes the customer's lock and returns their row.
create function lock_customer(user_id uuid) returns users language plpgsql as $$
declare
  customer users;
begin
  select * into customer from users where id = user_id for no key update;
  if not found then
    raise exception 'No customer has the id %. Copy the id from ops.customers.', user_id;
  end if;
  if customer.deleted_at is not null then
    raise exception 'Customer % has deleted their account. Look in ops.customers for a newer one.', user_id;
  end if;
  return customer;
end $$;
