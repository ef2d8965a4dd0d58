create domain centavos as bigint;
create domain rate as numeric;

-- Everything that the operator can see or call.
create schema ops;

create function reject_modification() returns trigger language plpgsql as $$
begin
  raise exception 'Table % is append-only: % is not allowed.', tg_table_name, tg_op;
end $$;

-- The operator reads and writes pesos; the product stores centavos.
create function to_pesos(amount numeric) returns numeric language sql immutable
return round(amount / 100, 2);

create function to_centavos(pesos numeric) returns bigint language plpgsql immutable strict as $$
begin
  if pesos <> round(pesos, 2) or abs(pesos) > 1000000000 then
    raise exception 'The amount % is not valid. Give pesos with at most two decimals, such as 1500.50.', pesos;
  end if;
  return pesos * 100;
end $$;

create table idempotency_keys (
  owner_id uuid not null,
  key text not null,
  fingerprint text not null,
  resource_id uuid not null,
  expires_at timestamptz not null,
  primary key (owner_id, key)
);

create index idempotency_keys_expiry on idempotency_keys (expires_at);

-- Set by the first server to use this database, so that a demo and production never share one.
create type database_purpose as enum ('production', 'demo');

create table database_usage (
  is_singleton boolean primary key default true check (is_singleton),
  usage database_purpose not null
);
