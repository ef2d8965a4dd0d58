-- Changes made in SQL whose consequences (codes, journal entries, notifications) due work has yet to apply.
create table inbox (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  topic text not null,
  subject_id uuid not null,
  -- No foreign key: its lock on the user would be taken after the subject's, the reverse of the server's order.
  user_id uuid not null,
  attention_at timestamptz not null default 'epoch',
  failure_count integer not null default 0
);

create index inbox_attention on inbox (attention_at);

-- Row trigger. Arguments: the topic, then optionally the columns of the subject's id (id) and of its customer (user_id).
create function add_to_inbox() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  changed_row jsonb := to_jsonb(new);
begin
  insert into inbox (topic, subject_id, user_id) values (
    tg_argv[0],
    (changed_row ->> coalesce(tg_argv[1], 'id'))::uuid,
    (changed_row ->> coalesce(tg_argv[2], 'user_id'))::uuid
  );
  notify inbox;
  return null;
end $$;
