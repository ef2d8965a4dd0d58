-- A number's newest sign-in code and its limits. The number and the code are stored as keyed hashes.
create table otp_challenges (
  phone_hash text primary key,
  -- Null once the code has been used.
  code_hash text,
  issued_at timestamptz,
  -- The codes issued on the Manila day of issued_at.
  issued_count integer not null default 0 check (issued_count >= 0),
  resend_at timestamptz,
  failed_attempt_count integer not null default 0,
  locked_until timestamptz,
  accessed_at timestamptz not null
);

create index otp_challenges_accessed on otp_challenges (accessed_at);

create table sms_daily_counts (
  day date primary key,
  message_count integer not null check (message_count >= 0)
);

-- One row for each sign-in. Deleting it ends the sign-in. Tokens are signed, and are not stored.
create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  -- The generation of the newest refresh token.
  generation integer not null default 0,
  created_at timestamptz not null,
  expires_at timestamptz not null
);

create index sessions_user on sessions (user_id);

create trigger phone_changed after update of phone on users
for each row when (new.phone <> old.phone)
execute function add_to_inbox('phone_changed', 'id', 'id');

create function ops.change_phone(user_id uuid, phone text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  customer users := lock_customer(user_id);
  new_phone text := '+63' || substring(translate(phone, ' ()-', '') from '^(?:\+?63)?0?(9[0-9]{9})$');
begin
  if new_phone is null then
    raise exception 'That is not a Philippine mobile number. Give one such as 09171234567 or +639171234567.';
  end if;
  if exists (select from users where users.phone = new_phone and deleted_at is null) then
    raise exception 'An account already has that number. Give another, or have its owner delete that account.';
  end if;
  update users set phone = new_phone where id = customer.id;
  perform record_personal_action('change_phone', jsonb_build_object('user_id', user_id), user_id, jsonb_build_object(
    'old_phone_ending', right(customer.phone, 4), 'new_phone_ending', right(new_phone, 4)
  ));
end $$;
