-- Deleted accounts whose personal details are still retained.
create table pending_erasures (
  id uuid primary key,
  user_id uuid not null unique references users,
  -- When retention ends.
  attention_at timestamptz not null,
  failure_count integer not null default 0
);

create index pending_erasures_attention on pending_erasures (attention_at);
