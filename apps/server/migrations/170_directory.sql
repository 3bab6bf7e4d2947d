create table contacts (
  like record_columns including all,
  name text not null check (name <> ''),
  org text not null default '',
  role text not null default '',
  phone text not null default '',
  email text not null default ''
);
create index on contacts (airport_id, name, id);
call track_record_table('contacts', 'contact');

create table properties (
  like record_columns including all,
  name text not null check (name <> ''),
  geometry jsonb,
  area_m2 double precision check (area_m2 >= 0)
);
create index on properties (airport_id, name, id);
call track_record_table('properties', 'property');

create table leases (
  like record_columns including all,
  number text not null default '',
  property_id uuid not null,
  tenant_contact_id uuid,
  start_date date not null,
  end_date date not null,
  rent_cents bigint check (rent_cents >= 0),
  rent_period text not null default 'month' check (rent_period in ('month', 'quarter', 'year')),
  check (end_date >= start_date),
  foreign key (airport_id, property_id) references properties,
  foreign key (airport_id, tenant_contact_id) references contacts
);
create index on leases (airport_id, end_date, id);
create index on leases (airport_id, property_id);
create index on leases (airport_id, tenant_contact_id);
call track_record_table('leases', 'lease');

-- A property lists its leases.
create function notify_lease_property() returns trigger language plpgsql as $$
begin
  perform notify_change(old.airport_id, old.property_id), notify_change(new.airport_id, new.property_id);
  return null;
end $$;

create trigger notify_property after insert or update or delete on leases
for each row when (not is_bulk_write()) execute function notify_lease_property();

-- One row for each notice given. An extended lease has a new end_date, and so gets its notices again.
create table lease_notices (
  airport_id uuid not null,
  lease_id uuid not null,
  end_date date not null,
  day_count integer not null,
  primary key (airport_id, lease_id, end_date, day_count),
  foreign key (airport_id, lease_id) references leases on delete cascade
);

create function create_lease_alerts() returns trigger language plpgsql as $$
begin
  perform create_alerts(
    new.airport_id, new.lease_id, get_member_ids(new.airport_id, '{manager}'), 'lease_ending',
    format('Lease ends within %s days', new.day_count),
    format('%s, on %s', properties.name, to_char(new.end_date, 'FMDD Mon YYYY'))
  )
  from leases
  join properties on properties.airport_id = leases.airport_id and properties.id = leases.property_id
  where leases.airport_id = new.airport_id and leases.id = new.lease_id;
  return null;
end $$;

create trigger create_alerts after insert on lease_notices for each row execute function create_lease_alerts();
