-- Gives the role lending_operator the ops schema and nothing else. It is safe to repeat: `npm run ops -- migrate`
-- calls it every time, which also restores the privileges after a dump is restored.
-- Returns false if the role is missing and this login may not create it.
create function grant_operator_access() returns boolean language plpgsql as $$
declare
  pure_function regprocedure;
begin
  revoke execute on all routines in schema public, ops from public;

  if to_regrole('lending_operator') is null then
    begin
      create role lending_operator nologin;
    exception
      -- Roles belong to the whole cluster, so the migration of another database may have just created it.
      when duplicate_object or unique_violation then null;
      when insufficient_privilege then return false;
    end;
  end if;

  grant usage on schema ops to lending_operator;
  grant select on all tables in schema ops to lending_operator;
  grant execute on all functions in schema ops to lending_operator;
  grant insert, update, delete on ops.settings, ops.product_plans, ops.deposit_rates, ops.issuers, ops.stores
  to lending_operator;

  -- A view reads tables as its owner, but calls functions, such as to_pesos, as its reader.
  for pure_function in
    select oid from pg_proc
    where pronamespace = 'public'::regnamespace and provolatile = 'i' and not prosecdef
  loop
    execute format('grant execute on function %s to lending_operator', pure_function);
  end loop;
  return true;
end $$;

select grant_operator_access();
