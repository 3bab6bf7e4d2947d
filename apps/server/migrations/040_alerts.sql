create table alerts (
  like record_columns including all,
  sequence_number bigint generated always as identity,
  user_id uuid not null,
  kind text not null,
  title text not null,
  body text not null,
  entity text not null,
  entity_id uuid not null,
  -- A copy of the record's current scope, so that lists and counts need no join.
  scope scope,
  is_urgent boolean not null,
  is_unread boolean not null default true,
  foreign key (airport_id, user_id) references members,
  foreign key (airport_id, entity_id) references records on delete cascade
);
create index on alerts (airport_id, user_id, is_unread, created_at, sequence_number) include (scope);
create index on alerts (airport_id, entity_id);

create trigger increment_version before update on alerts for each row execute function increment_version();

-- Alerts those of recipient_ids who are active and hold the record's scope. The member who caused the alert
-- is left out unless includes_actor is true.
create function create_alerts(
  target_airport_id uuid, target_id uuid, recipient_ids uuid[], kind text, title text, body text,
  is_urgent boolean = false, includes_actor boolean = false
) returns void language plpgsql as $$
begin
  if is_bulk_write() then
    return;
  end if;
  insert into alerts (airport_id, user_id, kind, title, body, entity, entity_id, scope, is_urgent)
  select records.airport_id, members.id, kind, title, left(body, 300), records.entity, records.id, records.scope, is_urgent
  from records
  join members on members.airport_id = records.airport_id
  where records.airport_id = target_airport_id and records.id = target_id
    and members.id = any(recipient_ids) and members.is_active
    and (records.scope is null or records.scope = any(members.scopes))
    and (includes_actor or members.id is distinct from get_actor_id());
end $$;

create function notify_alert_change() returns trigger language plpgsql as $$
declare
  alert alerts := coalesce(new, old);
begin
  -- Only a new alert carries its id, so "mark all read" sends one notification however many rows it changes.
  perform pg_notify('changes', jsonb_build_object(
    'airportId', alert.airport_id, 'entity', 'alert', 'id', case when tg_op = 'INSERT' then alert.id end,
    'audiences', jsonb_build_array(jsonb_build_object('entity', 'alert', 'scope', null, 'ownerIds', array[alert.user_id]))
  )::text);
  return null;
end $$;

create trigger notify_change after insert or update or delete on alerts
for each row execute function notify_alert_change();

create function update_record_alerts() returns trigger language plpgsql as $$
begin
  if new.is_voided then
    delete from alerts where airport_id = new.airport_id and entity_id = new.id;
  elsif new.scope is distinct from old.scope then
    update alerts set scope = new.scope where airport_id = new.airport_id and entity_id = new.id;
  end if;
  -- An alert that addresses the assignee is wrong for a previous assignee, who may no longer read the record.
  if not new.owner_ids @> old.owner_ids then
    delete from alerts
    where airport_id = new.airport_id and entity_id = new.id and user_id <> all(new.owner_ids)
      and kind in ('task_assigned', 'work_order_assigned', 'work_order_sent_back', 'action_assigned', 'action_overdue');
  end if;
  return null;
end $$;

create trigger update_alerts after update on records for each row execute function update_record_alerts();
