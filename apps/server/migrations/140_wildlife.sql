-- Species that an airport adds. The built-in catalog is part of the server's code.
create table species (
  like record_columns including all,
  name text not null check (name <> ''),
  code text not null default '',
  "group" text not null
);
create unique index species_name_key on species (airport_id, lower(name));
call track_record_table('species', 'species');

create table wildlife_events (
  like record_columns including all,
  type text not null check (type in ('sighting', 'strike')),
  occurred_at timestamptz(3) not null,
  is_time_known boolean not null default true,
  -- A name, not a reference: imports and the field app name species that no list has.
  species text check (species <> ''),
  species_code text,
  count integer check (count > 0),
  count_range text,
  activity text,
  geometry jsonb,
  -- A position on the geometry, for the heat map.
  lat double precision,
  lng double precision,
  location_name text,
  control_action text,
  control_result text,
  remarks text not null default '',
  custom jsonb not null default '{}',
  custom_fields jsonb not null default '[]',

  -- FAA Form 5200-7
  is_air_carrier boolean not null default true,
  operator text not null default '',
  flight_number text not null default '',
  aircraft text not null default '',
  engine text not null default '',
  registration text not null default '',
  runway text not null default '',
  phase text,
  height_feet integer,
  speed_knots integer,
  light text,
  sky text,
  precipitation text[] not null default '{}',
  parts_struck text[] not null default '{}',
  parts_damaged text[] not null default '{}',
  ingestions text[] not null default '{}',
  damage text,
  effects text[] not null default '{}',
  size text,
  seen_range text,
  pilot_warned boolean,
  remains_collected boolean,
  hours_out_of_service double precision,
  repair_cost_cents bigint,
  other_cost_cents bigint,

  -- The conditions of 14 CFR 139.337(b) that the strike meets.
  assessment_triggers text[] not null default '{}',
  meets_assessment_trigger boolean not null generated always as (cardinality(assessment_triggers) > 0) stored,
  -- Identifies an imported event in its source, so that a repeated import adds nothing.
  import_key text,
  unique (airport_id, import_key)
);
-- The included columns let trends and the heat map read the index alone.
create index on wildlife_events (airport_id, occurred_at, id) include (type, species, is_time_known, damage, lat, lng);
create index on wildlife_events (airport_id, type, occurred_at, id);
create index on wildlife_events (airport_id, species, occurred_at, id);
-- Its duplicate keys are stored once, so counting every event by species reads few pages.
create index on wildlife_events (airport_id, species);
create index on wildlife_events (airport_id, created_by, occurred_at, id);
create index on wildlife_events (airport_id, occurred_at, id) where meets_assessment_trigger;
call track_record_table('wildlife_events', 'wildlife_event', owner_column => 'created_by');

create function create_strike_alerts() returns trigger language plpgsql as $$
begin
  perform create_alerts(
    new.airport_id, new.id, get_approver_ids(new.airport_id), 'wildlife_strike',
    case when new.meets_assessment_trigger then 'Wildlife strike meets §139.337(b)' else 'Wildlife strike' end,
    concat_ws(
      ' · ', coalesce(new.species, 'Unknown species'), coalesce(new.location_name, 'Runway ' || nullif(new.runway, '')),
      case when new.meets_assessment_trigger then 'A wildlife hazard assessment is due' end
    ),
    is_urgent => true
  );
  return null;
end $$;

create trigger create_alerts after insert on wildlife_events
for each row when (new.type = 'strike') execute function create_strike_alerts();
-- Damage and ingestion are often found after the first report.
create trigger create_assessment_alerts after update on wildlife_events
for each row when (new.meets_assessment_trigger and not old.meets_assessment_trigger)
execute function create_strike_alerts();

create table handover_notes (
  like record_columns including all,
  author_id uuid not null,
  body text not null check (body <> ''),
  shift_start timestamptz(3) not null,
  shift_end timestamptz(3) not null check (shift_end > shift_start),
  acknowledged_by uuid check (acknowledged_by <> author_id),
  acknowledged_at timestamptz(3) check ((acknowledged_at is null) = (acknowledged_by is null)),
  foreign key (airport_id, author_id) references members,
  foreign key (airport_id, acknowledged_by) references members
);
create index on handover_notes (airport_id, shift_end, id);
call track_record_table('handover_notes', 'handover_note');
