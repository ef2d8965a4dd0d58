-- A deleted customer cannot request a payout, so their money joins the operator's queue unasked.
create view owed_to_deleted_customers as
select users.id as user_id, users.full_name, users.phone, users.deleted_at, sum(excess - excess_claimed) as amount
from accounts join users on users.id = accounts.user_id
where excess <> excess_claimed and users.deleted_at is not null
  and not exists (select from payouts where payouts.user_id = users.id and decided_at is null)
  -- The stored excess is out of date while a reversal waits for due work.
  and not exists (select from inbox where inbox.user_id = users.id)
group by users.id
having sum(excess - excess_claimed) > 0;

-- A deleted customer's row has the customer's id and no destination: the operator contacts them for one.
create view ops.payout_queue as
select payouts.id, user_id, case when deposit_id is null then 'money_owed' else 'deposit' end as kind,
  to_pesos(amount) as amount, account_name, institution, account_number, phone, payouts.created_at as requested_at
from payouts join users on users.id = payouts.user_id
where decided_at is null and status = 'requested'
union all
select user_id, user_id, 'deleted_customer', to_pesos(amount), full_name, null, null, phone, deleted_at
from owed_to_deleted_customers
order by requested_at;

-- Money paid out before the payment behind it was reversed. It is deducted from the customer's next money owed.
create view ops.overpaid_payouts as
select accounts.id as account_id, user_id, full_name, phone, to_pesos(excess_paid_out - excess) as amount
from accounts join users on users.id = accounts.user_id
where excess_paid_out > excess;

create index accounts_overpaid on accounts (user_id) where excess_paid_out > excess;

-- Takes the customer's lock and returns the payout.
create function lock_requested_payout(payout_id uuid) returns payouts language plpgsql as $$
declare
  payout payouts;
begin
  perform 1 from users where id = (select user_id from payouts where id = payout_id) for no key update;
  select * into payout from payouts where id = payout_id;
  if not found then
    raise exception 'No payout has the id %. Copy the id from ops.payout_queue.', payout_id;
  end if;
  if payout.status <> 'requested' then
    raise exception 'Payout % is already %. Choose one from ops.payout_queue.', payout_id, payout.status;
  end if;
  return payout;
end $$;

-- Requests a payout on behalf of a deleted customer. Returns its id, or null if they are not in the queue.
create function request_deleted_customer_payout(customer_id uuid) returns uuid language plpgsql as $$
declare
  payout_id uuid;
begin
  perform 1 from users where id = customer_id for no key update;
  insert into payouts (id, user_id, amount, created_at)
  select gen_random_uuid(), user_id, amount, deleted_at from owed_to_deleted_customers where user_id = customer_id
  returning id into payout_id;
  if found then
    update accounts set excess_claimed = excess where user_id = customer_id;
  end if;
  return payout_id;
end $$;

-- amount is what was sent. Give it to be told if the payout has grown since the queue was read.
create function ops.record_payout(id uuid, reference text, amount numeric default null) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  payout payouts := lock_requested_payout(coalesce(request_deleted_customer_payout(id), id));
begin
  perform assert_not_blank('reference', reference);
  if to_centavos(amount) <> payout.amount then
    raise exception 'Payout % is for % pesos, not %. Settle the difference, then record the whole amount.',
      id, to_pesos(payout.amount), amount;
  end if;
  update payouts set status = 'paid', reference = record_payout.reference where payouts.id = payout.id;
  perform record_operator_action(
    'record_payout', jsonb_build_object('id', payout.id, 'reference', reference, 'amount', to_pesos(payout.amount))
  );
end $$;

create function ops.decline_payout(id uuid, note text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  payout payouts;
begin
  if exists (select from owed_to_deleted_customers where user_id = id) then
    raise exception 'Money owed to a deleted customer cannot be declined. Send it, then call ops.record_payout.';
  end if;
  payout := lock_requested_payout(id);
  perform assert_not_blank('note', note);
  update payouts set status = 'declined', note = decline_payout.note where payouts.id = decline_payout.id;
  perform record_personal_action(
    'decline_payout', jsonb_build_object('id', id), payout.user_id, jsonb_build_object('note', note)
  );
end $$;
