create table records_exports (
  like record_columns including all,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  -- The requester's scopes, which select the work orders in the files.
  scopes text[] not null,
  status text not null default 'queued'
    check (status in ('queued', 'reading', 'writing_csv', 'writing_pdf', 'ready', 'failed')),
  result jsonb,
  pdf_key text not null generated always as ('airport/' || airport_id::text || '/' || id::text || '.pdf') stored,
  csv_key text not null generated always as ('airport/' || airport_id::text || '/' || id::text || '.zip') stored,
  check ((status = 'ready') = (result is not null))
);
call track_record_table('records_exports', 'records_export', owner_column => 'created_by');

create function record_export_deletion() returns trigger language plpgsql as $$
begin
  insert into deleted_media values (old.pdf_key), (old.csv_key) on conflict do nothing;
  return null;
end $$;

create trigger record_deletion after delete on records_exports
for each row execute function record_export_deletion();
