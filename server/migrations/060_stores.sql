create table ops.stores (
  id uuid primary key default gen_random_uuid(),
  -- The lender's own identifier for the store. Imports match on it.
  code text not null unique,
  name text not null,
  city text not null,
  region text not null,
  categories text[] not null default '{}',
  accepts_product_loan boolean not null default false,
  accepts_credit_line boolean not null default false
);

create unique index stores_code_ignoring_case on ops.stores (lower(code));

create function validate_store() returns trigger language plpgsql as $$
begin
  if exists (
    select from unnest(array[new.code, new.name, new.city, new.region]) as value
    where coalesce(length(trim(value)), 0) = 0 or length(value) > 200
  ) then
    raise exception 'Give the store a code, a name, a city and a region, each of 1 to 200 characters.';
  end if;
  -- The category "motorcycle" marks a dealer, whatever case it was typed in.
  new.categories := array(select lower(trim(value)) from unnest(new.categories) as value where trim(value) <> '');
  return new;
end $$;

create trigger validate before insert or update on ops.stores
for each row execute function validate_store();

create trigger record_change after insert or update or delete on ops.stores
for each row execute function record_table_change();

-- A key has 244 random bits, so a fast hash is enough.
create table store_keys (
  store_id uuid primary key references ops.stores on delete cascade,
  key_hash bytea not null unique
);

create function ops.issue_store_key(store_id uuid) returns text
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  store_key text := 'store_' || replace(gen_random_uuid()::text || gen_random_uuid()::text, '-', '');
begin
  if not exists (select from ops.stores where id = store_id) then
    raise exception 'No store has the id %. Find it with: select id, code, name from ops.stores.', store_id;
  end if;
  insert into store_keys values (store_id, sha256(convert_to(store_key, 'UTF8')))
  on conflict on constraint store_keys_pkey do update set key_hash = excluded.key_hash;
  perform record_operator_action('issue_store_key', jsonb_build_object('store_id', store_id));
  return store_key;
end $$;
