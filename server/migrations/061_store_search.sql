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
  filter_terms text[] := array[
    'accepts_any',
    case when new.accepts_product_loan then 'accepts_product' end,
    case when new.accepts_credit_line then 'accepts_credit' end,
    case when 'motorcycle' = any(new.categories) then 'accepts_moto' end
  ];
begin
  insert into store_search values (new.id, array_to_tsvector(prefixes || array_remove(filter_terms, null)))
  on conflict (store_id) do update set terms = excluded.terms;
  return null;
end $$;

create trigger index_store after insert or update on ops.stores
for each row execute function index_store();

-- Immutable, so that the planner sees the terms. Words are alphanumeric, so none can hold a tsquery operator.
create function build_store_query(phrase text, accepts text) returns tsquery language plpgsql immutable as $$
begin
  return array_to_string(split_search_words(phrase) || ('accepts_' || accepts), ' & ')::tsquery;
end $$;
