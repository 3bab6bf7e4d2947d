-- What all airport-owned tables share: standard columns, versions, audit trail and change notifications.

create type member_role as enum ('manager', 'supervisor', 'maintenance', 'field');
create type priority as enum ('low', 'medium', 'high', 'urgent');
create domain scope as text check (value in ('airfield', 'non_airfield'));

-- The three settings below are set by runTransaction for the length of one transaction.
create function get_actor_id() returns uuid language sql stable
return nullif(current_setting('app.actor_id', true), '')::uuid;

create function get_now() returns timestamptz language sql stable
return coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now());

create function is_bulk_write() returns boolean language sql stable
return coalesce(current_setting('app.is_bulk_write', true), '') = 'true';

-- Holds no rows. A record table starts with "like record_columns including all".
create table record_columns (
  airport_id uuid not null,
  id uuid not null default gen_random_uuid(),
  version integer not null default 1,
  created_at timestamptz(3) not null default get_now(),
  created_by uuid default get_actor_id(),
  updated_at timestamptz(3) not null default get_now(),
  updated_by uuid default get_actor_id(),
  primary key (airport_id, id)
);

-- One row for each record of any entity, with the attributes that decide who may read it. It is the
-- foreign key target of rows that attach to any entity, such as alerts and comments.
create table records (
  airport_id uuid not null references airports,
  id uuid not null,
  entity text not null,
  scope scope,
  owner_ids uuid[] not null,
  -- Whoever may read the parent record may read this one.
  parent_id uuid,
  is_voided boolean not null default false,
  primary key (airport_id, id)
);

-- A voided record leaves its own table, so no list or count has to filter it out.
create table voided_records (
  airport_id uuid not null,
  id uuid not null,
  entity text not null,
  reason text not null,
  snapshot jsonb not null,
  retention_end_date date not null,
  voided_at timestamptz(3) not null default get_now(),
  voided_by uuid default get_actor_id(),
  primary key (airport_id, id),
  foreign key (airport_id, id) references records
);

create table audit_events (
  id bigint generated always as identity primary key,
  airport_id uuid not null,
  record_id uuid not null,
  table_name text not null,
  operation text not null check (operation in ('insert', 'update', 'delete')),
  -- For an update, both hold the changed columns only.
  old_values jsonb,
  new_values jsonb,
  actor_id uuid default get_actor_id(),
  occurred_at timestamptz(3) not null default get_now()
);
create index on audit_events (airport_id, record_id, id);

create function reject_modification() returns trigger language plpgsql as $$
begin
  raise exception 'table % is append-only; % is not allowed', tg_table_name, tg_op;
end $$;

create trigger reject_modification before update or delete on audit_events
for each statement execute function reject_modification();

create function append_audit_event(table_name text, operation text, id_column text, old_row jsonb, new_row jsonb)
returns void language plpgsql as $$
declare
  current_row jsonb := coalesce(new_row, old_row);
  ignored_columns text[] := '{airport_id,version,created_at,created_by,updated_at,updated_by}';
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

-- Returns the Audience objects (see the domain package) of a record and of its parent.
create function get_audiences(target_airport_id uuid, target_id uuid) returns jsonb language plpgsql stable as $$
begin
  return (
    select coalesce(jsonb_agg(jsonb_build_object(
      'entity', source.entity, 'scope', source.scope, 'ownerIds', source.owner_ids
    )), '[]')
    from records target
    join records source on source.airport_id = target_airport_id and source.id = any(array[target.id, target.parent_id])
    where target.airport_id = target_airport_id and target.id = target_id
  );
end $$;

create function notify_change(target_airport_id uuid, target_id uuid) returns void language plpgsql as $$
begin
  if is_bulk_write() then
    return;
  end if;
  -- PostgreSQL delivers identical payloads of one transaction once.
  perform pg_notify('changes', jsonb_build_object(
    'airportId', airport_id, 'entity', entity, 'id', id, 'audiences', get_audiences(airport_id, id)
  )::text)
  from records where airport_id = target_airport_id and id = target_id;
end $$;

create function increment_version() returns trigger language plpgsql as $$
begin
  new.version := old.version + 1;
  new.updated_at := get_now();
  new.updated_by := get_actor_id();
  return new;
end $$;

-- Arguments: entity, owner column, parent column.
create function track_record_change() returns trigger language plpgsql as $$
declare
  new_row jsonb := to_jsonb(new);
  owner_value jsonb := new_row -> tg_argv[1];
  new_owner_ids uuid[] := '{}';
  new_parent_id uuid := new_row ->> tg_argv[2];
begin
  if jsonb_typeof(owner_value) in ('string', 'array') then
    new_owner_ids := array(select jsonb_array_elements_text('[]' || owner_value)::uuid);
  end if;
  perform append_audit_event(tg_table_name, tg_op, 'id', to_jsonb(old), new_row);

  if tg_op = 'INSERT' then
    insert into records (airport_id, id, entity, scope, owner_ids, parent_id)
    values (new.airport_id, new.id, tg_argv[0], new_row ->> 'scope', new_owner_ids, new_parent_id);
    perform notify_change(new.airport_id, new.id);
  elsif tg_op = 'UPDATE' then
    -- Notify the previous audience too, so that members who lose access drop the record.
    perform notify_change(new.airport_id, new.id);
    update records set scope = new_row ->> 'scope', owner_ids = new_owner_ids, parent_id = new_parent_id
    where airport_id = new.airport_id and id = new.id
      and (scope::text, owner_ids, parent_id) is distinct from (new_row ->> 'scope', new_owner_ids, new_parent_id);
    if found then
      perform notify_change(new.airport_id, new.id);
    end if;
  else
    perform notify_change(old.airport_id, old.id);
    delete from records where airport_id = old.airport_id and id = old.id and not is_voided;
  end if;
  return null;
end $$;

-- Argument: the column that holds the parent record's id.
create function track_child_change() returns trigger language plpgsql as $$
declare
  current_row jsonb := coalesce(to_jsonb(new), to_jsonb(old));
begin
  perform append_audit_event(tg_table_name, tg_op, tg_argv[0], to_jsonb(old), to_jsonb(new));
  perform notify_change((current_row ->> 'airport_id')::uuid, (current_row ->> tg_argv[0])::uuid);
  return null;
end $$;

-- Registers a table whose rows are records of an entity. A column named "scope" restricts a row to members
-- of that scope. owner_column (uuid or uuid[]) and parent_column fill the same columns of "records".
create procedure track_record_table(table_name regclass, entity text, owner_column text = '', parent_column text = '')
language plpgsql as $$
begin
  execute format(
    'create trigger increment_version before update on %s for each row execute function increment_version()',
    table_name
  );
  -- Triggers fire in name order, and alert triggers need the "records" row that this one inserts.
  execute format(
    'create trigger after_change after insert or update or delete on %s
     for each row execute function track_record_change(%L, %L, %L)',
    table_name, entity, owner_column, parent_column
  );
end $$;

-- Registers a table whose rows are part of a parent record. Changes are audited and announced as the
-- parent's, and leave the parent's version as it is.
create procedure track_child_table(table_name regclass, parent_column text) language plpgsql as $$
begin
  execute format(
    'create trigger after_change after insert or update or delete on %s
     for each row execute function track_child_change(%L)',
    table_name, parent_column
  );
end $$;
