create view ops.credit_lines as
select credit_lines.id, user_id, full_name, phone, status, is_frozen_by_operator,
  to_pesos(credit_limit) as credit_limit, to_pesos(used) as used, monthly_rate, statement_day, opened_at
from credit_lines join users on users.id = user_id;

create trigger terms_changed after update of credit_limit, is_frozen_by_operator on credit_lines
for each row execute function add_to_inbox('account_changed');

create trigger rate_changed after update of monthly_rate on credit_lines
for each row when (new.monthly_rate <> old.monthly_rate) execute function add_to_inbox('credit_rate_changed');

create function assert_credit_limit(pesos numeric) returns void language sql
return assert_between('credit_limit', pesos, 1, 250000);

-- Locks the customer of a line that is not closed, and returns the line.
create function lock_open_credit_line(line_id uuid) returns credit_lines language plpgsql as $$
declare
  line credit_lines;
begin
  perform 1 from users where id = (select user_id from credit_lines where id = line_id) for no key update;
  select * into line from credit_lines where id = line_id;
  if not found then
    raise exception 'No credit line has the id %. Copy an id from ops.credit_lines.', line_id;
  end if;
  if line.closed_at is not null then
    raise exception 'Credit line % is closed and cannot be changed. The customer can apply for a new one.', line_id;
  end if;
  return line;
end $$;

create function ops.set_credit_terms(id uuid, credit_limit numeric default null, monthly_rate numeric default null)
returns void language plpgsql security definer set search_path = public, pg_temp as $$
#variable_conflict use_variable
declare
  line credit_lines := lock_open_credit_line(id);
begin
  if credit_limit is null and monthly_rate is null then
    raise exception 'There is nothing to change. Give credit_limit => pesos, monthly_rate => a fraction, or both.';
  end if;
  if credit_limit is not null then
    perform assert_credit_limit(credit_limit);
  end if;
  if monthly_rate is not null then
    perform assert_credit_rate('monthly_rate', monthly_rate);
  end if;
  update credit_lines
  set credit_limit = coalesce(to_centavos(credit_limit), line.credit_limit),
    monthly_rate = coalesce(monthly_rate, line.monthly_rate)
  where credit_lines.id = line.id;
  perform record_operator_action(
    'set_credit_terms', jsonb_build_object('id', id, 'credit_limit', credit_limit, 'monthly_rate', monthly_rate)
  );
end $$;

create function ops.freeze_credit_line(id uuid, note text default null)
returns void language plpgsql security definer set search_path = public, pg_temp as $$
declare
  line credit_lines := lock_open_credit_line(id);
begin
  if line.is_frozen_by_operator then
    raise exception 'Credit line % is already frozen by an operator. Use ops.unfreeze_credit_line to lift that.', id;
  end if;
  update credit_lines set is_frozen_by_operator = true where credit_lines.id = line.id;
  perform record_personal_action(
    'freeze_credit_line', jsonb_build_object('id', id), line.user_id, jsonb_build_object('note', note)
  );
end $$;

create function ops.unfreeze_credit_line(id uuid, note text default null)
returns void language plpgsql security definer set search_path = public, pg_temp as $$
declare
  line credit_lines := lock_open_credit_line(id);
begin
  if not line.is_frozen_by_operator then
    raise exception 'No operator has frozen credit line %. If it is overdue, have the customer pay the overdue minimum.', id;
  end if;
  update credit_lines set is_frozen_by_operator = false where credit_lines.id = line.id;
  perform record_personal_action(
    'unfreeze_credit_line', jsonb_build_object('id', id), line.user_id, jsonb_build_object('note', note)
  );
end $$;
