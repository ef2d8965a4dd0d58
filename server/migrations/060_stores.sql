create table ops.stores (
  id uuid primary key default gen_random_uuid(),
  code text not null unique,
  name text not null,
  city text not null,
  region text not null,
  categories text[] not null default '{}',
  accepts_product_loan boolean not null default false,
  accepts_credit_line boolean not null default false
);
