create view ops.payments as
select id, provider_ref as reference, user_id, account_id, product, to_pesos(amount) as amount, status,
  is_recorded_by_operator, created_at, paid_at
from repayments;

create trigger payment_recorded after insert on repayments
for each row when (new.is_recorded_by_operator) execute function add_to_inbox('payment_recorded');

create trigger payment_reversed after update of status on repayments
for each row when (old.status = 'succeeded' and new.status = 'reversed')
execute function add_to_inbox('payment_reversed');

-- The fact goes at once, not in due work, so that no payout can be requested from it in between.
create function remove_reversed_payment() returns trigger language plpgsql as $$
declare
  payout_id uuid;
begin
  select id into payout_id from payouts
  where user_id = new.user_id and status = 'requested' and (deposit_id is null or deposit_id = new.account_id);
  if found then
    raise exception 'Payout % may include this payment. Call ops.record_payout if it was sent, or else ops.decline_payout, then reverse the payment.',
      payout_id;
  end if;
  delete from account_payments where account_id = new.account_id and id = new.id;
  return null;
end $$;

create trigger remove_reversed_payment after update of status on repayments
for each row when (old.status = 'succeeded' and new.status = 'reversed')
execute function remove_reversed_payment();

-- Records a payment taken outside the app for a loan, credit line or deposit. Returns the payment's id.
create function ops.record_payment(account_id uuid, amount numeric, paid_on date, reference text) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  account accounts;
  opened_on date;
  payment_id uuid := gen_random_uuid();
  -- The end of the day, so that it covers that day's purchases. Due work caps it at the present.
  paid_at timestamptz := (paid_on + time '23:59:59.999') at time zone 'Asia/Manila';
begin
  select * into account from accounts where id = account_id;
  if not found then
    raise exception 'No account has the id %. Give the id of a loan, credit line or deposit.', account_id;
  end if;
  perform 1 from users where id = account.user_id for no key update;

  perform assert_between('amount', amount, 0.01, 50000000);
  perform assert_not_blank('reference', reference);
  opened_on := (account.created_at at time zone 'Asia/Manila')::date;
  if paid_on is null or not isfinite(paid_on) or paid_on < opened_on then
    raise exception 'paid_on cannot be %. Give the day of the payment, on or after %.', paid_on, opened_on;
  end if;

  insert into repayments (
    id, user_id, account_id, product, target_type, target_id,
    amount, provider_ref, is_recorded_by_operator, status, created_at, paid_at
  ) values (
    payment_id, account.user_id, account.id, (account.card ->> 'product')::product_type,
    case account.kind when 'loan' then 'installment' when 'deposit' then 'deposit_funding' else 'credit_line' end::repayment_target,
    coalesce((account.next_due ->> 'targetId')::uuid, account.id),
    to_centavos(amount), trim(reference), true, 'succeeded', paid_at, paid_at
  ) on conflict (provider_ref) do nothing;
  if not found then
    raise exception 'A payment already has the reference %. Look it up in ops.payments before recording another.', reference;
  end if;

  perform record_operator_action('record_payment', jsonb_build_object(
    'id', payment_id, 'account_id', account_id, 'amount', amount, 'paid_on', paid_on, 'reference', reference
  ));
  return payment_id;
end $$;

create function ops.reverse_payment(id uuid, note text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  customer_id uuid;
  payment_status repayment_status;
begin
  select users.id into customer_id from users
  where users.id = (select user_id from repayments where repayments.id = reverse_payment.id) for no key update;
  if not found then
    raise exception 'No payment has the id %. Find it by its reference in ops.payments.', id;
  end if;
  perform assert_not_blank('note', note);
  select status into payment_status from repayments where repayments.id = reverse_payment.id;
  if payment_status <> 'succeeded' then
    raise exception 'Payment % is %. Choose a succeeded payment from ops.payments.', id, payment_status;
  end if;

  update repayments set status = 'reversed' where repayments.id = reverse_payment.id;
  perform record_personal_action(
    'reverse_payment', jsonb_build_object('id', id), customer_id, jsonb_build_object('note', note)
  );
end $$;
