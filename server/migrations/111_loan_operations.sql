create trigger penalty_waived after update of waived_seqs on loans
for each row execute function add_to_inbox('account_changed');

create trigger written_off after update of status on loans
for each row when (new.status = 'written_off' and new.written_off_on is null)
execute function add_to_inbox('loan_written_off');

-- Locks the loan's customer, then reads the loan.
create function lock_loan(loan_id uuid) returns loans language plpgsql as $$
declare
  loan loans;
begin
  perform 1 from users where id = (select user_id from loans where id = loan_id) for no key update;
  select * into loan from loans where id = loan_id;
  if not found then
    raise exception 'No loan has the id %. Copy the id from ops.installments.', loan_id;
  end if;
  return loan;
end $$;

create view ops.installments as
select
  loans.user_id, loan_id, loans.status as loan_status, seq, due_date, installments.status,
  to_pesos(amount_due) as amount_due, to_pesos(penalty) as penalty, to_pesos(amount_paid) as amount_paid,
  seq = any(loans.waived_seqs) as is_penalty_waived, paid_on
from installments join loans on loans.id = loan_id;

create function ops.waive_penalty(loan_id uuid, seq integer, note text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
#variable_conflict use_variable
declare
  loan loans := lock_loan(loan_id);
begin
  perform assert_not_blank('note', note);
  if seq = any(loan.waived_seqs) then
    raise exception 'The penalty on installment % is already waived. Nothing more is needed.', seq;
  end if;
  perform 1 from installments as installment
  where installment.loan_id = loan_id and installment.seq = seq and installment.penalty > 0;
  if not found then
    raise exception 'Installment % of this loan has no penalty. Give the seq of one that has, from ops.installments.', seq;
  end if;
  update loans set waived_seqs = waived_seqs || seq where id = loan_id;
  perform record_personal_action(
    'waive_penalty', jsonb_build_object('loan_id', loan_id, 'seq', seq), loan.user_id, jsonb_build_object('note', note)
  );
end $$;

create function ops.write_off_loan(loan_id uuid, note text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  loan loans := lock_loan(loan_id);
begin
  perform assert_not_blank('note', note);
  if loan.status not in ('active', 'overdue') then
    raise exception 'This loan is already %. Give the id of an active or overdue loan.', loan.status;
  end if;
  update loans set status = 'written_off' where id = loan_id;
  perform record_personal_action(
    'write_off_loan', jsonb_build_object('loan_id', loan_id), loan.user_id, jsonb_build_object('note', note)
  );
end $$;
