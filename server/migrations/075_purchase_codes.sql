create type purchase_code_kind as enum ('loan', 'credit');
create type purchase_code_status as enum ('issued', 'used', 'void');

-- The codes that a customer shows at a till. A spent code keeps its row, so that the till can be told why it fails.
create table purchase_codes (
  id uuid primary key,
  code text not null unique,
  user_id uuid not null references users,
  kind purchase_code_kind not null,
  -- The application of a loan code, or the credit line of a credit code.
  subject_id uuid not null,
  -- The exact price for a loan code, and the most that may be spent for a credit code.
  amount centavos not null check (amount > 0),
  status purchase_code_status not null default 'issued',
  expires_at timestamptz not null
);

create unique index purchase_codes_issued on purchase_codes (user_id, subject_id) where status = 'issued';
