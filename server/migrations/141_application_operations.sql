-- Validation is in a trigger, so that a decision made by a plain UPDATE is checked too.
create function validate_application_decision() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  customer_kyc_status kyc_status := (select kyc_status from users where id = new.user_id);
begin
  if old.status <> 'submitted' then
    raise exception 'This application is already %. Choose one from ops.application_queue.', old.status;
  end if;
  if new.status = 'rejected' then
    return new;
  end if;

  if customer_kyc_status <> 'verified' then
    raise exception 'The customer''s KYC is %, not verified. Call ops.verify_kyc first, or reject the application.',
      customer_kyc_status;
  end if;
  if new.product = 'credit' then
    perform assert_credit_rate('monthly_rate', new.monthly_rate);
    perform assert_credit_limit(to_pesos(new.credit_limit));
    if new.statement_day is not null then
      perform assert_between('statement_day', new.statement_day, 1, 28);
    end if;
  else
    perform assert_loan_rate('monthly_rate', new.monthly_rate);
    if num_nonnulls(new.credit_limit, new.statement_day) > 0 then
      raise exception 'This application is for a loan. Leave out credit_limit and statement_day.';
    end if;
  end if;
  return new;
end $$;

create trigger validate_decision before update of status on applications
for each row when (new.status in ('approved', 'rejected')) execute function validate_application_decision();

create trigger decided after update of status on applications
for each row when (new.status in ('approved', 'rejected')) execute function add_to_inbox('application_decided');

create function lock_applicant(application_id uuid) returns void language plpgsql as $$
begin
  perform lock_customer(user_id) from applications where id = application_id;
  if not found then
    raise exception 'No application has the id %. Copy the id from ops.application_queue.', application_id;
  end if;
end $$;

-- monthly_rate defaults to the rate applied at, and statement_day to the day of approval (at most 28).
create function ops.approve_application(
  id uuid, monthly_rate numeric default null, credit_limit numeric default null, statement_day integer default null
) returns void language plpgsql security definer set search_path = public, pg_temp as $$
#variable_conflict use_variable
begin
  perform lock_applicant(id);
  update applications as application set
    status = 'approved',
    monthly_rate = coalesce(monthly_rate, application.requested_rate),
    credit_limit = to_centavos(credit_limit),
    statement_day = statement_day
  where application.id = id;
  perform record_operator_action('approve_application', jsonb_build_object(
    'id', id, 'monthly_rate', monthly_rate, 'credit_limit', credit_limit, 'statement_day', statement_day
  ));
end $$;

-- The customer sees the note.
create function ops.reject_application(id uuid, note text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
#variable_conflict use_variable
declare
  customer_id uuid;
begin
  perform lock_applicant(id);
  perform assert_not_blank('note', note);
  update applications as application set status = 'rejected', review_note = note where application.id = id
  returning application.user_id into customer_id;
  perform record_personal_action(
    'reject_application', jsonb_build_object('id', id), customer_id, jsonb_build_object('note', note)
  );
end $$;
