-- Tiles are stored in the database so that every server process can serve them.
create table tile_packs (
  airport_id uuid primary key references airports,
  checksum text not null,
  format text not null check (format in ('png', 'jpg', 'webp')),
  is_imagery boolean not null,
  min_zoom integer not null,
  max_zoom integer not null,
  attribution text
);

-- Addressed as in MBTiles: tile_row counts from the south.
create table tiles (
  airport_id uuid not null references tile_packs on delete cascade,
  zoom_level integer not null,
  tile_column integer not null,
  tile_row integer not null,
  tile_data bytea not null,
  primary key (airport_id, zoom_level, tile_column, tile_row)
);
