-- In a bulk write, the tables that imports fill track their inserts once a statement, which is several times
-- faster than once a row. The result is that of track_record_change and track_child_change.

-- Argument: the column that holds the audited record's id.
create function audit_bulk_insert() returns trigger language plpgsql as $$
begin
  with new_values as materialized (select airport_id, to_jsonb(new_rows) as new_row from new_rows)
  insert into audit_events (airport_id, record_id, table_name, operation, new_values, actor_id, occurred_at)
  select airport_id, (new_row ->> tg_argv[0])::uuid, tg_table_name, 'insert',
    new_row - '{airport_id,version,created_at,created_by,updated_at,updated_by}'::text[],
    (select get_actor_id()), (select get_now())
  from new_values;
  return null;
end $$;

-- Arguments: entity, scope expression, owner expression.
create function register_bulk_insert() returns trigger language plpgsql as $$
begin
  execute format(
    'insert into records (airport_id, id, entity, scope, owner_ids)
     select airport_id, id, %L, %s, array_remove(array[%s]::uuid[], null) from new_rows',
    tg_argv[0], tg_argv[1], tg_argv[2]
  );
  return null;
end $$;

-- row_function is the call in the table's after_change trigger.
create procedure audit_bulk_inserts(table_name regclass, id_column text, row_function text) language plpgsql as $$
begin
  execute format(
    'create or replace trigger after_change after update or delete on %1$s for each row execute function %2$s;
     create trigger after_insert after insert on %1$s for each row when (not is_bulk_write()) execute function %2$s;
     create trigger audit_bulk_insert after insert on %1$s referencing new table as new_rows
     for each statement when (is_bulk_write()) execute function audit_bulk_insert(%3$L)',
    table_name, row_function, id_column
  );
end $$;

-- For a table that track_record_table registered with the same entity and owner_column, and no parent.
create procedure track_bulk_inserts(table_name regclass, entity text, scope_column text = null, owner_column text = null)
language plpgsql as $$
begin
  call audit_bulk_inserts(table_name, 'id', format('track_record_change(%L, %L, %L)', entity, coalesce(owner_column, ''), ''));
  execute format(
    'create trigger register_bulk_insert after insert on %s referencing new table as new_rows
     for each statement when (is_bulk_write()) execute function register_bulk_insert(%L, %L, %L)',
    table_name, entity, coalesce(quote_ident(scope_column), 'null'), coalesce(quote_ident(owner_column), 'null')
  );
end $$;

call track_bulk_inserts('assets', 'asset');
call track_bulk_inserts('contacts', 'contact');
call track_bulk_inserts('leases', 'lease');
call track_bulk_inserts('parts', 'part', scope_column => 'scope');
call track_bulk_inserts('properties', 'property');
call track_bulk_inserts('wildlife_events', 'wildlife_event', owner_column => 'created_by');
call audit_bulk_inserts('stock_movements', 'part_id', $$track_child_change('part_id')$$);

-- create_alerts does nothing in a bulk write, so these triggers need not look up its recipients for each row.
create or replace trigger create_alerts after insert on wildlife_events
for each row when (new.type = 'strike' and not is_bulk_write()) execute function create_strike_alerts();
create or replace trigger create_alerts after insert on stock_shortages
for each row when (not is_bulk_write()) execute function create_low_stock_alerts();
create or replace trigger create_alerts after insert on lease_notices
for each row when (not is_bulk_write()) execute function create_lease_alerts();
