create domain notification_event as jsonb;

create table notifications (
  -- No foreign key: a user is never deleted, and the check was a third of the cost of an insert.
  user_id uuid not null,
  created_at timestamptz not null,
  id uuid not null,
  event notification_event not null,
  primary key (user_id, created_at, id)
);

-- A customer has read every notification up to read_through. Marking any number as read writes only this row.
create table notification_reads (
  user_id uuid primary key references users,
  read_through timestamptz not null
);
