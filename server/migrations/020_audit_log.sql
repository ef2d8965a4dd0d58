create table operator_actions (
  id bigint generated always as identity primary key,
  recorded_at timestamptz not null default clock_timestamp(),
  -- session_user is the login role, which neither SET ROLE nor SECURITY DEFINER changes.
  actor text not null default session_user,
  action text not null,
  details jsonb not null
);

create trigger append_only before update or delete or truncate on operator_actions
for each statement execute function reject_modification();

-- The details of an action that can identify a customer, such as a note. Only that customer's erasure deletes them.
create table personal_action_details (
  action_id bigint primary key,
  user_id uuid not null,
  details jsonb not null
);

create index personal_action_details_user on personal_action_details (user_id);

create trigger append_only before update or truncate on personal_action_details
for each statement execute function reject_modification();

create view ops.audit_log as
select id, recorded_at, actor, action,
  details || coalesce((select details from personal_action_details where action_id = id), '{}') as details
from operator_actions order by id desc;

-- Every ops function calls this with its own name and arguments.
create function record_operator_action(action text, details jsonb) returns void language sql
begin atomic
  insert into operator_actions (action, details) values (action, details);
end;

-- Replaces record_operator_action for an action with a note or another personal detail.
create function record_personal_action(action text, details jsonb, user_id uuid, personal_details jsonb)
returns void language sql
begin atomic
  with entry as (insert into operator_actions (action, details) values (action, details) returning id)
  insert into personal_action_details select entry.id, user_id, personal_details from entry;
end;

-- Row trigger for each table that the operator edits directly.
create function record_table_change() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform record_operator_action(
    lower(tg_op) || '_' || tg_table_name,
    jsonb_build_object('old', to_jsonb(old), 'new', to_jsonb(new))
  );
  return null;
end $$;
