-- Triggers replace check constraints here, because a constraint's error cannot say what to do instead.

create function assert_rate(name text, value numeric, maximum numeric) returns void language plpgsql as $$
begin
  if value is null or value not between 0 and maximum then
    raise exception '% cannot be %. Give a fraction from 0 to % (%): for example, % means %.',
      name, coalesce(value::text, 'null'), maximum, trim_scale(maximum * 100) || '%', '0.025', '2.5%';
  end if;
  if value <> round(value, 12) then
    raise exception '% cannot be %. Round it to at most 12 decimal places.', name, value;
  end if;
end $$;

create function assert_between(name text, value numeric, minimum numeric, maximum numeric) returns void
language plpgsql as $$
begin
  if value is null or value not between minimum and maximum then
    raise exception '% cannot be %. Give a number from % to %.', name, coalesce(value::text, 'null'), minimum, maximum;
  end if;
end $$;

create function assert_not_blank(name text, value text) returns void language plpgsql as $$
begin
  if value is null or value !~ '\S' or length(value) > 500 then
    raise exception '% is empty or too long. Give 1 to 500 characters of text.', name;
  end if;
end $$;

create function assert_loan_rate(name text, value numeric) returns void language sql
return assert_rate(name, value, 0.06);

create function assert_credit_rate(name text, value numeric) returns void language sql
return assert_rate(name, value, 0.03);

create function validate_issuer() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform assert_not_blank('name', new.name);
  perform assert_not_blank('registration_number', new.registration_number);
  perform assert_not_blank('authority_number', new.authority_number);
  perform assert_not_blank('complaints_contact', new.complaints_contact);
  return new;
end $$;

create trigger validate before insert or update on ops.issuers
for each row execute function validate_issuer();

create function validate_settings() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if tg_op <> 'UPDATE' then
    raise exception 'ops.settings has exactly one row. Change it with UPDATE.';
  end if;
  -- A rate may be null only while it has never been set and no product that uses it has an issuer.
  if num_nonnulls(old.moto_monthly_rate, new.moto_monthly_rate, new.moto_issuer_id) > 0 then
    perform assert_loan_rate('moto_monthly_rate', new.moto_monthly_rate);
  end if;
  if num_nonnulls(old.credit_monthly_rate, new.credit_monthly_rate, new.credit_issuer_id) > 0 then
    perform assert_credit_rate('credit_monthly_rate', new.credit_monthly_rate);
  end if;
  if num_nonnulls(old.cashback_rate, new.cashback_rate, new.credit_issuer_id) > 0 then
    perform assert_rate('cashback_rate', new.cashback_rate, 0.2);
  end if;
  if num_nonnulls(old.penalty_rate, new.penalty_rate, new.product_issuer_id, new.moto_issuer_id) > 0 then
    perform assert_rate('penalty_rate', new.penalty_rate, 0.05);
  end if;
  if num_nonnulls(old.early_withdrawal_rate, new.early_withdrawal_rate, new.deposit_issuer_id) > 0 then
    perform assert_rate('early_withdrawal_rate', new.early_withdrawal_rate, 0.2);
  end if;
  perform assert_between('penalty_grace_days', new.penalty_grace_days, 0, 27);
  return new;
end $$;

create trigger validate before insert or update or delete on ops.settings
for each row execute function validate_settings();

create function validate_product_plan() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform assert_between('term_months', new.term_months, 3, 36);
  perform assert_rate('down_payment_rate', new.down_payment_rate, 0.9);
  perform assert_loan_rate('monthly_rate', new.monthly_rate);
  return new;
end $$;

create trigger validate before insert or update on ops.product_plans
for each row execute function validate_product_plan();

create function validate_deposit_rate() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if new.term_months is null or new.term_months not in (6, 12, 24, 36, 60) then
    raise exception 'term_months cannot be %. Give 6, 12, 24, 36 or 60.', coalesce(new.term_months::text, 'null');
  end if;
  perform assert_rate('annual_rate', new.annual_rate, 0.2);
  return new;
end $$;

create trigger validate before insert or update on ops.deposit_rates
for each row execute function validate_deposit_rate();
