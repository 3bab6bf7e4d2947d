create table fod_reports (
  like record_columns including all,
  item text not null check (item <> ''),
  surface text not null check (surface in ('runway', 'taxiway', 'apron', 'other')),
  location jsonb,
  location_name text,
  found_at timestamptz(3) not null default get_now(),
  removed boolean not null default false,
  removed_at timestamptz(3),
  type text,
  detection_method text,
  size text not null default '',
  color text not null default '',
  likely_source text not null default '',
  finder_name text not null default '',
  weather text not null default '',
  custom jsonb not null default '{}',
  custom_fields jsonb not null default '[]',
  check (removed = (removed_at is not null))
);
create index on fod_reports (airport_id, found_at, id);
create index on fod_reports (airport_id, removed, found_at, id);
call track_record_table('fod_reports', 'fod_report', owner_column => 'created_by');

create function create_fod_alerts() returns trigger language plpgsql as $$
begin
  if new.surface = 'runway' and not new.removed and (old.surface = 'runway' and not old.removed) is not true then
    perform create_alerts(
      new.airport_id, new.id, get_approver_ids(new.airport_id), 'runway_debris', 'Debris on a runway',
      concat_ws(' · ', new.item, new.location_name), is_urgent => true
    );
  end if;
  return null;
end $$;

create trigger create_alerts after insert or update on fod_reports for each row execute function create_fod_alerts();
