-- The customers with entries who could not win when the raffle was drawn: not verified, or deleted.
-- Recorded because both can change afterwards, and the draw must stay repeatable.
create table raffle_exclusions (
  raffle_id uuid not null references raffles,
  user_id uuid not null,
  primary key (raffle_id, user_id)
);

create trigger append_only before update or delete or truncate on raffle_exclusions
for each statement execute function reject_modification();

create view ops.raffles as
select id, starts_at, draw_at, prizes, permit_number, status, seed, entry_count
from raffles
cross join lateral (select count(*) as entry_count from raffle_entries where raffle_id = raffles.id) as entries
order by starts_at desc;

-- With the seed, all that an auditor needs to repeat a draw.
create view ops.raffle_entries as
select raffle_id, id as entry_id, user_id, reason, created_at, exclusion.user_id is not null as is_excluded
from raffle_entries
left join raffle_exclusions as exclusion using (raffle_id, user_id);

create view ops.raffle_winners as
select raffle_id, rank, prize, user_id, full_name, phone, entry_id
from raffle_wins
join raffles on raffles.id = raffle_id
join users on users.id = user_id
order by draw_at desc, rank;

create function ops.start_raffle(starts_at timestamptz, draw_at timestamptz, prizes text[], permit_number text)
returns uuid language plpgsql security definer set search_path = public, pg_temp as $$
declare
  raffle raffles;
begin
  if (isfinite(starts_at) and isfinite(draw_at) and starts_at < draw_at) is not true then
    raise exception 'Give a starts_at and a later draw_at, such as ''2027-03-31 18:00+08''.';
  end if;
  -- Catches a mistyped year, which would block every later raffle.
  if draw_at > starts_at + interval '5 years' then
    raise exception 'A raffle can run for at most 5 years. Check the years in starts_at and draw_at.';
  end if;
  if (array_ndims(prizes) = 1 and array_lower(prizes, 1) = 1 and cardinality(prizes) <= 1000) is not true
    or exists (select from unnest(prizes) as prize where coalesce(length(trim(prize)), 0) not between 1 and 200) then
    raise exception 'Give 1 to 1,000 prizes of up to 200 characters, best first, such as array[''₱100,000'', ''A phone''].';
  end if;
  if coalesce(length(trim(permit_number)), 0) not between 1 and 200 then
    raise exception 'Give the promotion''s permit_number, in up to 200 characters. Customers see it with the rules.';
  end if;

  insert into raffles (starts_at, draw_at, prizes, permit_number)
  values (starts_at, draw_at, prizes, trim(permit_number))
  returning * into raffle;
  perform record_operator_action('start_raffle', to_jsonb(raffle));
  return raffle.id;
exception when exclusion_violation then
  raise exception 'Another raffle runs during that period. Look in ops.raffles, and start this one at or after its draw_at.';
end $$;

create function lock_raffle(raffle_id uuid) returns raffles language plpgsql as $$
declare
  raffle raffles;
begin
  select * into raffle from raffles where id = raffle_id for update;
  if not found then
    raise exception 'There is no raffle with id %. Copy the id from ops.raffles.', raffle_id;
  end if;
  return raffle;
end $$;

create function ops.cancel_raffle(id uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  raffle raffles;
begin
  -- Waits for uncommitted entries, which no foreign key protects.
  lock table raffle_entries in share mode;
  raffle := lock_raffle(id);
  if exists (select from raffle_entries where raffle_id = raffle.id) then
    raise exception 'Customers have entered this raffle, so it cannot be cancelled. Draw it after its draw_at.';
  end if;
  delete from raffles where raffles.id = raffle.id;
  perform record_operator_action('cancel_raffle', to_jsonb(raffle));
end $$;

create function ops.draw_raffle(id uuid, seed text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  raffle raffles := lock_raffle(id);
begin
  if raffle.status = 'open' then
    raise exception 'This raffle takes entries until % Manila time. Draw it once ops.raffles shows it as closed.',
      to_char(raffle.draw_at at time zone 'Asia/Manila', 'YYYY-MM-DD HH24:MI');
  elsif raffle.status = 'drawn' then
    raise exception 'This raffle has been drawn, and a draw is final. See ops.raffle_winners for the result.';
  end if;
  -- A space at either end would be invisible in the published seed, and would change every hash.
  if (length(seed) between 1 and 200 and seed !~ '^\s|\s$') is not true then
    raise exception 'Give the publicly drawn number as the seed, with no spaces around it, such as ''04-11-23-35-42-58''.';
  end if;

  update raffles set status = 'drawn', seed = draw_raffle.seed where raffles.id = raffle.id;

  insert into raffle_exclusions (raffle_id, user_id)
  select raffle.id, users.id from users
  where (kyc_status <> 'verified' or deleted_at is not null)
    and users.id in (select user_id from raffle_entries where raffle_id = raffle.id);

  -- A customer wins at most once, so only the lowest hash of each can win.
  insert into raffle_wins (raffle_id, rank, prize, user_id, entry_id)
  select raffle.id, row_number() over by_hash, raffle.prizes[row_number() over by_hash], user_id, entry_id
  from (
    select distinct on (user_id) user_id, entry_id, sha256(convert_to(seed || entry_id::text, 'UTF8')) as hash
    from ops.raffle_entries
    where raffle_id = raffle.id and not is_excluded
    order by user_id, hash
  ) as lowest_hashes
  window by_hash as (order by hash)
  order by hash
  limit cardinality(raffle.prizes);

  perform record_operator_action('draw_raffle', jsonb_build_object('id', id, 'seed', seed));
end $$;
