create table assets (
  like record_columns including all,
  layer text not null,
  name text not null,
  geometry jsonb not null,
  -- The geometry's bounding box in degrees, for finding the surfaces near a position.
  bounds box not null,
  attributes jsonb not null default '{}',
  -- Identifies the feature in the file that it came from, so that a repeated import updates it.
  import_key text,
  unique (airport_id, import_key)
);
create index on assets (airport_id, layer, name, id);
call track_record_table('assets', 'asset');
