create table invoices (
  airport_id uuid not null,
  id uuid not null default gen_random_uuid(),
  work_order_id uuid not null,
  vendor text not null check (vendor <> ''),
  amount_cents bigint not null check (amount_cents > 0),
  currency text not null,
  -- Not a foreign key, because the file is uploaded after the invoice.
  media_id uuid,
  created_at timestamptz(3) not null,
  created_by uuid not null,
  primary key (airport_id, id),
  foreign key (airport_id, work_order_id) references work_orders on delete cascade,
  foreign key (airport_id, created_by) references members
);
create index on invoices (airport_id, work_order_id);
call track_child_table('invoices', 'work_order_id');
