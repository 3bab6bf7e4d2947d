create table work_order_counters (
  airport_id uuid primary key references airports,
  last_number integer not null
);

create table work_orders (
  like record_columns including all,
  number integer not null,
  scope scope not null,
  title text not null check (title <> ''),
  description text not null default '',
  category text not null,
  priority priority not null default 'medium',
  status text not null default 'pending_approval'
    check (status in ('pending_approval', 'open', 'in_progress', 'in_review', 'closed', 'rejected')),
  part139 boolean not null default false,
  map_point jsonb,
  terminal_pin jsonb,
  location_name text,
  due_at timestamptz(3),
  discrepancy_id uuid,
  inspection_id uuid,
  approved_by uuid,
  approved_at timestamptz(3),
  rejection_reason text,
  assignee_id uuid,
  completion_note text,
  submitted_by uuid,
  submitted_at timestamptz(3),
  send_back_reason text,
  closed_at timestamptz(3),
  unique (airport_id, number),
  check ((status = 'rejected') = (rejection_reason is not null)),
  check ((status = 'closed') = (closed_at is not null)),
  check (status not in ('in_progress', 'in_review', 'closed') or assignee_id is not null),
  check (status not in ('in_review', 'closed') or (completion_note, submitted_by, submitted_at) is not null),
  foreign key (airport_id, category) references categories (airport_id, name) on update cascade,
  foreign key (airport_id, discrepancy_id) references discrepancies on delete set null (discrepancy_id),
  foreign key (airport_id, inspection_id) references inspections on delete set null (inspection_id),
  foreign key (airport_id, approved_by) references members,
  foreign key (airport_id, assignee_id) references members,
  foreign key (airport_id, submitted_by) references members
);
create index on work_orders (airport_id, status, number);
-- The included columns let a filtered count read the index alone.
create index on work_orders (airport_id, status, priority, number) include (scope, part139);
create index on work_orders (airport_id, category, status, number) include (scope, part139, priority);
create index on work_orders (airport_id, inspection_id) where inspection_id is not null;
create index on work_orders (airport_id, discrepancy_id) where discrepancy_id is not null;
create index on work_orders (airport_id, (terminal_pin ->> 'terminalMapId')) where terminal_pin is not null;
create unique index one_work_order_per_discrepancy on work_orders (airport_id, discrepancy_id)
where discrepancy_id is not null and status <> 'rejected';
call track_record_table('work_orders', 'work_order', owner_column => 'assignee_id');

create extension if not exists pg_trgm;

create function get_work_order_search_text(number integer, title text, location_name text) returns text
language sql immutable parallel safe
return lower('WO-' || number::text || ' ' || title || ' ' || coalesce(location_name, ''));

create index on work_orders using gin (get_work_order_search_text(number, title, location_name) gin_trgm_ops);

alter table discrepancies
add foreign key (airport_id, work_order_id) references work_orders on delete set null (work_order_id);

create table work_order_assets (
  airport_id uuid not null,
  work_order_id uuid not null,
  asset_id uuid not null,
  primary key (airport_id, work_order_id, asset_id),
  foreign key (airport_id, work_order_id) references work_orders on delete cascade,
  foreign key (airport_id, asset_id) references assets on delete cascade
);
create index on work_order_assets (airport_id, asset_id);
call track_child_table('work_order_assets', 'work_order_id');

create table review_steps (
  airport_id uuid not null,
  work_order_id uuid not null,
  "order" integer not null check ("order" > 0),
  role member_role not null check (role <> 'field'),
  signed_by uuid,
  signed_at timestamptz(3),
  signature jsonb,
  primary key (airport_id, work_order_id, "order"),
  unique (airport_id, work_order_id, signed_by),
  check (num_nulls(signed_by, signed_at, signature) in (0, 3)),
  foreign key (airport_id, work_order_id) references work_orders on delete cascade,
  foreign key (airport_id, signed_by) references members
);
call track_child_table('review_steps', 'work_order_id');

create function format_work_order(work_order work_orders) returns text language sql immutable
return format('WO-%s %s', work_order.number, work_order.title);

-- Returns the members who hold signer_role and the work order's scope, and have not signed it yet.
create function get_signer_ids(work_order work_orders, signer_role member_role) returns uuid[] language sql stable
return array(
  select id from members
  where airport_id = work_order.airport_id and role = signer_role and is_active and work_order.scope = any(scopes)
  except
  select signed_by from review_steps where airport_id = work_order.airport_id and work_order_id = work_order.id
);

-- Alerts the role of the next review step, or the managers where nobody of that role can sign.
create function create_sign_off_alerts(work_order work_orders) returns void language plpgsql as $$
declare
  next_role member_role := (
    select role from review_steps
    where airport_id = work_order.airport_id and work_order_id = work_order.id and signed_by is null
    order by "order" limit 1
  );
begin
  if next_role is not null then
    perform create_alerts(
      work_order.airport_id, work_order.id,
      coalesce(nullif(get_signer_ids(work_order, next_role), '{}'), get_signer_ids(work_order, 'manager')),
      'work_order_ready_to_sign', 'Ready for your sign-off', format_work_order(work_order)
    );
  end if;
end $$;

create function create_work_order_alerts() returns trigger language plpgsql as $$
declare
  is_status_change boolean := new.status is distinct from old.status;
begin
  if is_status_change and new.status = 'pending_approval' then
    perform create_alerts(
      new.airport_id, new.id, get_approver_ids(new.airport_id), 'work_order_awaiting_approval',
      'Approval needed', format_work_order(new), is_urgent => new.priority = 'urgent'
    );
  elsif is_status_change and new.status = 'rejected' then
    -- A creator who has since become field staff cannot read the work order.
    perform create_alerts(
      new.airport_id, new.id, exclude_role(new.airport_id, array[new.created_by], 'field'),
      'work_order_rejected', 'Work order rejected', format_work_order(new) || ': ' || new.rejection_reason
    );
  elsif is_status_change and new.status = 'in_review' then
    perform create_sign_off_alerts(new);
  elsif old.status = 'in_review' and new.status = 'in_progress' then
    perform create_alerts(
      new.airport_id, new.id, array[new.assignee_id], 'work_order_sent_back',
      'Work order sent back', format_work_order(new) || ': ' || new.send_back_reason
    );
  -- A work order from a maintenance schedule names its assignee before the work is assigned.
  elsif new.status = 'in_progress' and (is_status_change or new.assignee_id <> old.assignee_id) then
    perform create_alerts(
      new.airport_id, new.id, array[new.assignee_id], 'work_order_assigned',
      'Work order assigned to you', format_work_order(new), is_urgent => new.priority = 'urgent'
    );
  end if;
  return null;
end $$;

create trigger create_alerts after insert or update on work_orders
for each row execute function create_work_order_alerts();

create function create_review_step_alerts() returns trigger language plpgsql as $$
begin
  perform create_sign_off_alerts(work_orders)
  from work_orders where airport_id = new.airport_id and id = new.work_order_id;
  return null;
end $$;

create trigger create_alerts after update on review_steps
for each row when (new.signed_by is not null) execute function create_review_step_alerts();
