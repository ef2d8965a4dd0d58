create type product_type as enum ('product', 'credit', 'moto', 'deposit');

create table ops.issuers (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  registration_number text not null,
  authority_number text not null,
  complaints_contact text not null
);

-- A product is offered only while its issuer is set, and its issuer can be set only with or after its rates.
create table ops.settings (
  product_issuer_id uuid references ops.issuers,
  moto_issuer_id uuid references ops.issuers,
  credit_issuer_id uuid references ops.issuers,
  deposit_issuer_id uuid references ops.issuers,
  moto_monthly_rate rate,
  credit_monthly_rate rate,
  cashback_rate rate,
  penalty_rate rate,
  penalty_grace_days integer not null default 0,
  early_withdrawal_rate rate
);

insert into ops.settings default values;

create table ops.product_plans (
  term_months integer not null,
  down_payment_rate rate not null,
  monthly_rate rate not null,
  primary key (term_months, down_payment_rate, monthly_rate)
);

create table ops.deposit_rates (
  term_months integer primary key,
  annual_rate rate not null
);

create trigger record_change after insert or update or delete on ops.issuers
for each row execute function record_table_change();

create trigger record_change after update on ops.settings
for each row execute function record_table_change();

create trigger record_change after insert or update or delete on ops.product_plans
for each row execute function record_table_change();

create trigger record_change after insert or update or delete on ops.deposit_rates
for each row execute function record_table_change();
