-- In a bulk write, the tables that imports change audit their updates once a statement, as they do their inserts.
-- The result is that of track_record_change.

create function audit_bulk_update() returns trigger language plpgsql as $$
begin
  with versions as materialized (
    select airport_id, id, to_jsonb(old_rows) as old_row, to_jsonb(new_rows) as new_row
    from old_rows join new_rows using (airport_id, id)
  )
  insert into audit_events (airport_id, record_id, table_name, operation, old_values, new_values, actor_id, occurred_at)
  select airport_id, id, tg_table_name, 'update', old_values, new_values, (select get_actor_id()), (select get_now())
  from versions, lateral (
    select jsonb_object_agg(key, old_row -> key) as old_values, jsonb_object_agg(key, value) as new_values
    from jsonb_each(new_row - '{airport_id,version,created_at,created_by,updated_at,updated_by}'::text[])
    where value <> old_row -> key
  ) as changes
  where new_values is not null and not new_values ? 'scope';
  return null;
end $$;

-- For a table of track_bulk_inserts that has no owner column. A row whose scope changes must also change in
-- "records", so it stays with the row trigger.
create procedure track_bulk_updates(table_name regclass, entity text, has_scope boolean = false)
language plpgsql as $$
begin
  execute format(
    'create or replace trigger after_change after delete on %1$s for each row execute function %2$s;
     create trigger after_update after update on %1$s for each row when (not is_bulk_write() or %3$s) execute function %2$s;
     create trigger audit_bulk_update after update on %1$s referencing old table as old_rows new table as new_rows
       for each statement when (is_bulk_write()) execute function audit_bulk_update()',
    table_name, format('track_record_change(%L, %L, %L)', entity, '', ''),
    case when has_scope then 'old.scope is distinct from new.scope' else 'false' end
  );
end $$;

call track_bulk_updates('assets', 'asset');
call track_bulk_updates('contacts', 'contact');
call track_bulk_updates('leases', 'lease');
call track_bulk_updates('parts', 'part', has_scope => true);
