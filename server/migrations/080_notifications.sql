create domain notification_event as jsonb;

create table notifications (
  user_id uuid not null references users,
  created_at timestamptz not null,
  id uuid not null,
  event notification_event not null,
  primary key (user_id, created_at, id)
);
