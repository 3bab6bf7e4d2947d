create table assets (
  like record_columns including all,
  layer text not null,
  name text not null,
  geometry jsonb not null,
  -- The geometry's bounding box in degrees, for finding the surfaces near a position.
  bounds box not null,
  attributes jsonb not null default '{}',
  status text not null default 'in_service' check (status in ('in_service', 'degraded', 'out_of_service')),
  status_changed_at timestamptz(3),
  -- This asset's term of computeLayerChecksum in the domain package.
  checksum bigint not null generated always as (('x' || right(id::text, 8))::bit(32)::bigint + version) stored,
  -- Identifies the feature in the file that it came from, so that a repeated import updates it.
  import_key text,
  -- A hash of the feature as last imported. While it matches, an import keeps the edits made in the app.
  import_hash text,
  attribution text,
  unique (airport_id, import_key)
);
create index on assets (airport_id, layer, name, id) include (checksum);
create index on assets (airport_id, status) where status <> 'in_service';
create index on assets (airport_id, attribution) where attribution is not null;
call track_record_table('assets', 'asset');
