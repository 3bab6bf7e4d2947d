create table custom_field_sets (
  like record_columns including all,
  module text not null check (module in ('wildlife', 'hazard', 'fod')),
  fields jsonb not null,
  removed_fields jsonb not null default '[]',
  unique (airport_id, module)
);
call track_record_table('custom_field_sets', 'custom_field_set');
