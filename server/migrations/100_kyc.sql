create type id_type as enum (
  'national_id', 'drivers_license', 'passport', 'umid', 'sss_id', 'prc_id', 'postal_id', 'voters_id'
);
create type photo_kind as enum ('id', 'selfie');
create type photo_status as enum ('uploading', 'uploaded', 'submitted', 'discarded');

-- A row is inserted before its file is written and deleted after it, so the file store holds no orphan.
create table kyc_photos (
  id uuid primary key,
  user_id uuid not null references users,
  kind photo_kind not null,
  file_key text not null unique,
  status photo_status not null default 'uploading',
  created_at timestamptz not null,
  -- When to delete the file.
  attention_at timestamptz check ((attention_at is null) = (status = 'submitted')),
  failure_count integer not null default 0
);

create index kyc_photos_user on kyc_photos (user_id);
create index kyc_photos_attention on kyc_photos (attention_at) where attention_at is not null;

-- One row for each submission.
create table kyc_documents (
  id uuid primary key,
  user_id uuid not null references users,
  id_type id_type not null,
  id_image_key text not null,
  selfie_key text not null,
  submitted_at timestamptz not null,
  review_note text,
  is_latest boolean not null default true
);

create index kyc_documents_user on kyc_documents (user_id, submitted_at);
create unique index kyc_documents_latest on kyc_documents (user_id) where is_latest;
create index users_kyc_pending on users (id) where kyc_status = 'pending' and deleted_at is null;

create trigger kyc_decided after update of kyc_status on users
for each row when (new.kyc_status <> old.kyc_status and new.kyc_status in ('verified', 'rejected'))
execute function add_to_inbox('kyc_decided', 'id', 'id');

create function decide_kyc(user_id uuid, decision kyc_status, note text) returns void language plpgsql as $$
declare
  customer users := lock_customer(user_id);
begin
  if customer.kyc_status <> 'pending' then
    raise exception 'The KYC status of customer % is %, not pending. Choose a customer from ops.kyc_queue.',
      user_id, customer.kyc_status;
  end if;
  update kyc_documents set review_note = note where kyc_documents.user_id = customer.id and is_latest;
  update users set kyc_status = decision where id = customer.id;
end $$;

create function ops.verify_kyc(user_id uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform decide_kyc(user_id, 'verified', null);
  perform record_operator_action('verify_kyc', jsonb_build_object('user_id', user_id));
end $$;

create function ops.reject_kyc(user_id uuid, note text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if note is null or length(trim(note)) not between 1 and 500 then
    raise exception 'Give a note of 1 to 500 characters that tells the customer what to fix.';
  end if;
  perform decide_kyc(user_id, 'rejected', trim(note));
  perform record_personal_action(
    'reject_kyc', jsonb_build_object('user_id', user_id), user_id, jsonb_build_object('note', note)
  );
end $$;
