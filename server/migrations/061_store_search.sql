-- Lower-case words without accents or apostrophes: "Peña's" is {penas}.
create function split_search_words(phrase text) returns text[] language sql immutable
return array_remove(
  regexp_split_to_array(
    lower(regexp_replace(normalize(phrase, nfkd), '[\u0300-\u036f''\u2019]', '', 'g')),
    '[^[:alnum:]]+'
  ),
  ''
);

-- Every prefix of every word is a term of its own. A GIN prefix match would read all matching entries and has poor
-- row estimates; with exact terms, the planner uses this index for rare ones and the primary key for common ones.
create table store_search (
  store_id uuid primary key references ops.stores on delete cascade,
  accepted_products text[] not null,
  terms tsvector not null
);

create index store_search_terms on store_search using gin (terms) with (fastupdate = off);

create function index_store() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  words text[] := split_search_words(concat_ws(' ', new.name, new.city, array_to_string(new.categories, ' ')));
  prefixes text[] := array(
    select left(word, prefix_length) from unnest(words) as word, generate_series(1, length(word)) as prefix_length
  );
  products text[] := array[
    case when new.accepts_product_loan then 'product' end,
    case when new.accepts_credit_line then 'credit' end,
    case when 'motorcycle' = any(new.categories) then 'moto' end
  ];
begin
  insert into store_search values (new.id, array_remove(products, null), array_to_tsvector(prefixes))
  on conflict (store_id) do update set accepted_products = excluded.accepted_products, terms = excluded.terms;
  return null;
end $$;

create trigger index_store after insert or update on ops.stores
for each row execute function index_store();

-- Null for a phrase with no words. Words are alphanumeric, so none can hold a tsquery operator.
-- Immutable, so that the planner sees the terms.
create function build_store_query(phrase text) returns tsquery language plpgsql immutable as $$
begin
  return nullif(array_to_string(split_search_words(phrase), ' & '), '')::tsquery;
end $$;
