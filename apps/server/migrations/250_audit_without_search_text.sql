-- search_text is generated from columns that are audited themselves, so the audit trail ignores it.
create or replace function append_audit_event(table_name text, operation text, id_column text, old_row jsonb, new_row jsonb)
returns void language plpgsql as $$
declare
  current_row jsonb := coalesce(new_row, old_row);
  ignored_columns text[] := '{airport_id,version,created_at,created_by,updated_at,updated_by,search_text}';
begin
  if operation = 'UPDATE' then
    ignored_columns := ignored_columns || array(select key from jsonb_each(new_row) where value = old_row -> key);
  end if;
  if new_row - ignored_columns = '{}' then
    return;
  end if;

  insert into audit_events (airport_id, record_id, table_name, operation, old_values, new_values)
  values (
    (current_row ->> 'airport_id')::uuid, (current_row ->> id_column)::uuid, table_name, lower(operation),
    old_row - ignored_columns, new_row - ignored_columns
  );
end $$;
