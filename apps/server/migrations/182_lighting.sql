-- Rows are created by regroupLights and never deleted, so a manager's settings outlive a removed runway.
create table lighting_systems (
  like record_columns including all,
  runway_name text not null,
  layer text not null,
  runway_end_index smallint check (runway_end_index in (0, 1)),
  rows jsonb not null,
  min_working_percent integer not null check (min_working_percent between 1 and 100),
  adjacent_warning_count integer not null default 2 check (adjacent_warning_count >= 2),
  spare_part_id uuid,
  added_light_ids uuid[] not null default '{}',
  excluded_light_ids uuid[] not null default '{}',
  unique nulls not distinct (airport_id, runway_name, layer, runway_end_index),
  foreign key (airport_id, spare_part_id) references parts on delete set null (spare_part_id)
);
call track_record_table('lighting_systems', 'lighting_system');

-- The level at the last evaluation. Apart from "lighting_systems", so that an outage does not raise its version.
create table lighting_levels (
  airport_id uuid not null,
  id uuid not null,
  level text not null,
  primary key (airport_id, id),
  foreign key (airport_id, id) references lighting_systems
);
