create table media (
  airport_id uuid not null,
  id uuid not null,
  -- Null for a file that is private to its uploader and expires.
  record_id uuid,
  -- Orders files that share a created_at.
  sequence_number bigint generated always as identity,
  key text not null check (key = 'airport/' || airport_id || '/' || id),
  kind text not null check (kind in ('photo', 'video', 'file')),
  file_name text not null,
  mime text not null,
  size_bytes integer not null check (size_bytes > 0),
  width integer,
  height integer,
  duration_ms integer,
  has_thumbnail boolean not null,
  created_at timestamptz(3) not null,
  created_by uuid not null,
  check (kind <> 'photo' or (has_thumbnail and (width, height) is not null)),
  primary key (airport_id, id),
  foreign key (airport_id, record_id) references records on delete cascade,
  foreign key (airport_id, created_by) references members
);
create index on media (airport_id, record_id);
create index on media (created_at) where record_id is null;

-- The triggers of track_child_table, restricted to the rows that have a record.
create trigger after_write after insert or update on media
for each row when (new.record_id is not null) execute function track_child_change('record_id');
create trigger after_delete after delete on media
for each row when (old.record_id is not null) execute function track_child_change('record_id');

-- A work order lists the media of the discrepancy whose parent it is.
create function notify_media_parent() returns trigger language plpgsql as $$
begin
  perform notify_change(airport_id, parent_id) from records
  where airport_id = coalesce(new.airport_id, old.airport_id) and id = coalesce(new.record_id, old.record_id)
    and parent_id is not null;
  return null;
end $$;

create trigger notify_parent after insert or update or delete on media
for each row execute function notify_media_parent();

-- Keys whose files are still on disk. Files are unlinked only after the deletion of their row has committed.
create table deleted_media (key text primary key);

create function record_media_deletion() returns trigger language plpgsql as $$
begin
  insert into deleted_media values (old.key) on conflict do nothing;
  return null;
end $$;

create trigger record_deletion after delete on media
for each row execute function record_media_deletion();
