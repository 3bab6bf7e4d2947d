create table bins (
  like record_columns including all,
  name text not null check (name <> ''),
  x double precision not null default 0,
  y double precision not null default 0
);
create unique index unique_bin_name on bins (airport_id, lower(name));
call track_record_table('bins', 'bin');

create table parts (
  like record_columns including all,
  sku text not null check (sku <> ''),
  name text not null check (name <> ''),
  unit text not null,
  scope scope,
  bin_id uuid,
  min_quantity integer not null default 0 check (min_quantity >= 0),
  unit_cost_cents integer not null default 0 check (unit_cost_cents >= 0),
  serialized boolean not null default false,
  foreign key (airport_id, bin_id) references bins
);
create unique index unique_part_sku on parts (airport_id, lower(sku));
create index on parts (airport_id, name, id);
create index on parts (airport_id, bin_id);
call track_record_table('parts', 'part');

-- What is in stock now. A lot that runs out is deleted.
create table lots (
  airport_id uuid not null,
  part_id uuid not null,
  lot_number text,
  expires_on date,
  quantity integer not null check (quantity > 0),
  unique nulls not distinct (airport_id, part_id, lot_number, expires_on),
  foreign key (airport_id, part_id) references parts
);

create table serial_units (
  airport_id uuid not null,
  part_id uuid not null,
  serial text not null,
  status text not null check (status in ('in_stock', 'issued', 'written_off')),
  lot_number text,
  expires_on date,
  primary key (airport_id, part_id, serial),
  foreign key (airport_id, part_id) references parts on delete cascade
);

-- The ledger outlives its parts and work orders, so it has no foreign keys to them.
create table stock_movements (
  airport_id uuid not null references airports,
  id uuid not null default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  part_id uuid not null,
  kind text not null check (kind in ('receipt', 'issue', 'return', 'count', 'write_off')),
  quantity integer not null,
  balance integer not null check (balance >= 0),
  allocations jsonb not null,
  unit_cost_cents integer not null,
  work_order_id uuid,
  reason text,
  performed_by uuid default get_actor_id(),
  performed_at timestamptz(3) not null,
  primary key (airport_id, id),
  check ((kind in ('issue', 'return')) = (work_order_id is not null))
);
create index on stock_movements (airport_id, part_id, sequence_number);
create index on stock_movements (airport_id, work_order_id) where work_order_id is not null;
call track_child_table('stock_movements', 'part_id');

create trigger reject_modification before update or delete on stock_movements
for each statement execute function reject_modification();

create table work_order_parts (
  airport_id uuid not null,
  work_order_id uuid not null,
  part_id uuid not null,
  -- 0 for a part that was issued without being listed as needed.
  quantity_needed integer not null default 0 check (quantity_needed >= 0),
  note text not null default '',
  -- What was issued and not returned, and its cost at the time of issue.
  issued_lots jsonb not null default '[]',
  quantity_issued integer not null default 0 check (quantity_issued >= 0),
  cost_cents bigint not null default 0 check (cost_cents >= 0),
  primary key (airport_id, work_order_id, part_id),
  foreign key (airport_id, work_order_id) references work_orders on delete cascade,
  foreign key (airport_id, part_id) references parts
);
create index on work_order_parts (airport_id, part_id);
create index on work_order_parts (airport_id, work_order_id) where quantity_issued < quantity_needed;
call track_child_table('work_order_parts', 'work_order_id');

-- A part has a row here while it is below its minimum, so each shortage raises one alert.
create table stock_shortages (
  airport_id uuid not null,
  part_id uuid not null,
  initial_usable_quantity integer not null,
  primary key (airport_id, part_id),
  foreign key (airport_id, part_id) references parts on delete cascade
);

create function create_low_stock_alerts() returns trigger language plpgsql as $$
begin
  perform create_alerts(
    airport_id, id, get_member_ids(airport_id, '{manager,maintenance}'), 'low_stock', 'Low stock',
    format('%s: %s usable, minimum %s', name, new.initial_usable_quantity, min_quantity), includes_actor => true
  )
  from parts where airport_id = new.airport_id and id = new.part_id;
  return null;
end $$;

create trigger create_alerts after insert on stock_shortages
for each row execute function create_low_stock_alerts();
