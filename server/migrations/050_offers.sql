create type product_type as enum ('product', 'credit', 'moto', 'deposit');

create table ops.issuers (
  id uuid primary key default gen_random_uuid(),
  name text not null
);
