create table notams (
  like record_columns including all,
  number text not null default '',
  text text not null check (text <> ''),
  closes_surfaces boolean not null default false,
  starts_at timestamptz(3) not null,
  ends_at timestamptz(3) check (ends_at > starts_at),
  discrepancy_id uuid,
  cancelled_at timestamptz(3),
  cancelled_by uuid,
  check ((cancelled_at is null) = (cancelled_by is null)),
  foreign key (airport_id, discrepancy_id) references discrepancies on delete set null (discrepancy_id),
  foreign key (airport_id, cancelled_by) references members
);
create index on notams (airport_id, starts_at, id);
create index on notams (airport_id, ends_at) where cancelled_at is null;
create index on notams (airport_id, discrepancy_id) where discrepancy_id is not null;
call track_record_table('notams', 'notam');

create table notam_assets (
  airport_id uuid not null,
  notam_id uuid not null,
  asset_id uuid not null,
  primary key (airport_id, notam_id, asset_id),
  foreign key (airport_id, notam_id) references notams on delete cascade,
  foreign key (airport_id, asset_id) references assets
);
create index on notam_assets (airport_id, asset_id);
call track_child_table('notam_assets', 'notam_id');
