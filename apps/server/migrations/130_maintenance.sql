create table meters (
  like record_columns including all,
  name text not null check (name <> ''),
  unit text not null,
  asset_id uuid not null,
  category text not null,
  sub_category text,
  -- Usage since the first reading, summed over replaced meters.
  total_usage numeric not null default 0,
  foreign key (airport_id, asset_id) references assets,
  foreign key (airport_id, category) references categories (airport_id, name) on update cascade
);
create index on meters (airport_id, name, id);
create index on meters (airport_id, asset_id);
call track_record_table('meters', 'meter');

create table meter_readings (
  airport_id uuid not null,
  id uuid not null default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  meter_id uuid not null,
  reading numeric not null check (reading >= 0),
  is_replacement boolean not null default false,
  read_at timestamptz(3) not null,
  read_by uuid not null,
  primary key (airport_id, id),
  foreign key (airport_id, meter_id) references meters on delete cascade,
  foreign key (airport_id, read_by) references members
);
create index on meter_readings (airport_id, meter_id, read_at, sequence_number);
call track_child_table('meter_readings', 'meter_id');

-- Returns the usage from a meter's first reading through end_time. A replacement meter starts at zero.
create function get_meter_usage(target_airport_id uuid, target_meter_id uuid, end_time timestamptz)
returns numeric language sql stable
return (
  select coalesce(sum(usage), 0) from (
    select reading - case when is_replacement then 0 else lag(reading) over (order by read_at, sequence_number) end as usage
    from meter_readings where airport_id = target_airport_id and meter_id = target_meter_id and read_at <= end_time
  ) steps
);

create table pm_schedules (
  like record_columns including all,
  title text not null check (title <> ''),
  scope scope not null default 'airfield',
  asset_id uuid not null,
  category text not null,
  sub_category text,
  interval_days integer check (interval_days > 0),
  interval_basis text not null default 'due_date' check (interval_basis in ('due_date', 'completion')),
  meter_id uuid,
  meter_threshold numeric check (meter_threshold > 0),
  -- The meter's total_usage at the last service.
  meter_baseline numeric,
  next_due date,
  -- Keyset paging needs a column without nulls.
  sort_date date generated always as (coalesce(next_due, '9999-12-31')) stored,
  lead_days integer not null default 0 check (lead_days >= 0),
  instructions text not null default '',
  assignee_id uuid,
  estimated_cost_cents integer not null default 0 check (estimated_cost_cents >= 0),
  is_paused boolean not null default false,
  check ((meter_id is null) = (meter_threshold is null)),
  check (interval_days is not null or meter_id is not null),
  check (interval_days is null or next_due is not null),
  foreign key (airport_id, asset_id) references assets,
  foreign key (airport_id, meter_id) references meters,
  foreign key (airport_id, assignee_id) references members,
  foreign key (airport_id, category) references categories (airport_id, name) on update cascade
);
create index on pm_schedules (airport_id, sort_date, id);
create index on pm_schedules (airport_id, category, sort_date, id);
create index on pm_schedules (airport_id, asset_id);
create index on pm_schedules (airport_id, meter_id) where meter_id is not null;
call track_record_table('pm_schedules', 'pm_schedule');

create table pm_schedule_parts (
  airport_id uuid not null,
  schedule_id uuid not null,
  part_id uuid not null,
  quantity_needed integer not null check (quantity_needed > 0),
  note text not null default '',
  primary key (airport_id, schedule_id, part_id),
  foreign key (airport_id, schedule_id) references pm_schedules on delete cascade,
  foreign key (airport_id, part_id) references parts
);
create index on pm_schedule_parts (airport_id, part_id);
call track_child_table('pm_schedule_parts', 'schedule_id');

-- One row for each due date. It copies its schedule's facts, so later edits change no past figure.
create table pm_occurrences (
  like record_columns including all,
  schedule_id uuid,
  title text not null,
  scope scope not null,
  asset_id uuid not null,
  category text not null,
  sub_category text,
  estimated_cost_cents integer not null,
  due_date date not null,
  status text not null default 'due' check (status in ('due', 'completed', 'skipped')),
  work_order_id uuid,
  -- The airport's date when the work was submitted. It is set while signatures are still awaited.
  completed_on date,
  skip_reason text,
  is_overdue_alerted boolean not null default false,
  check (status <> 'completed' or completed_on is not null),
  check ((status = 'skipped') = (skip_reason is not null)),
  foreign key (airport_id, schedule_id) references pm_schedules on delete set null (schedule_id),
  foreign key (airport_id, asset_id) references assets,
  foreign key (airport_id, work_order_id) references work_orders on delete set null (work_order_id),
  foreign key (airport_id, category) references categories (airport_id, name) on update cascade
);
create unique index one_due_occurrence_per_schedule on pm_occurrences (airport_id, schedule_id) where status = 'due';
create unique index on pm_occurrences (airport_id, work_order_id) where work_order_id is not null;
create index on pm_occurrences (airport_id, schedule_id, due_date, id);
create index on pm_occurrences (airport_id, asset_id, due_date, id);
create index on pm_occurrences (airport_id, category);
create index on pm_occurrences (airport_id, due_date, id)
include (scope, category, sub_category, asset_id, status, completed_on, estimated_cost_cents);
call track_record_table('pm_occurrences', 'pm_occurrence');

-- A due occurrence follows its work order. Rejecting or deleting the work order leaves it due.
create function update_work_order_occurrence() returns trigger language plpgsql as $$
begin
  update pm_occurrences set
    status = case when new.status = 'closed' then 'completed' else 'due' end,
    work_order_id = case when new.status <> 'rejected' then new.id end,
    completed_on = case when new.status in ('in_review', 'closed')
      then (new.submitted_at at time zone (select timezone from airports where id = old.airport_id))::date end
  where airport_id = old.airport_id and work_order_id = old.id and status = 'due';
  return old;
end $$;

create trigger update_occurrence after update on work_orders
for each row when (new.status <> old.status) execute function update_work_order_occurrence();
create trigger release_occurrence before delete on work_orders
for each row execute function update_work_order_occurrence();

-- Counted from the due date, the next one is the first date of the series after the work was done.
create function advance_pm_schedule() returns trigger language plpgsql as $$
declare
  finished_at timestamptz := coalesce(
    (select submitted_at from work_orders where airport_id = new.airport_id and id = new.work_order_id), get_now()
  );
  finished_on date := finished_at at time zone (select timezone from airports where id = new.airport_id);
begin
  update pm_schedules set
    next_due = case when interval_days is not null then greatest(
      next_due,
      new.due_date + 1,
      case interval_basis
        when 'completion' then finished_on + interval_days
        else new.due_date + interval_days * (greatest(0, finished_on - new.due_date) / interval_days + 1)
      end
    ) end,
    meter_baseline = get_meter_usage(airport_id, meter_id, finished_at)
  where airport_id = new.airport_id and id = new.schedule_id;
  return null;
end $$;

create trigger advance_schedule after update on pm_occurrences
for each row when (old.status = 'due' and new.status <> 'due') execute function advance_pm_schedule();

-- A schedule includes its due occurrence.
create function notify_pm_schedule() returns trigger language plpgsql as $$
begin
  perform notify_change(new.airport_id, new.schedule_id);
  return null;
end $$;

create trigger notify_schedule after insert or update on pm_occurrences
for each row execute function notify_pm_schedule();

create function create_pm_alerts() returns trigger language plpgsql as $$
begin
  perform create_alerts(
    new.airport_id, new.schedule_id, get_member_ids(new.airport_id, '{manager,maintenance}'),
    'pm_overdue', 'Maintenance overdue', new.title
  );
  return null;
end $$;

create trigger create_alerts after update on pm_occurrences
for each row when (new.is_overdue_alerted and not old.is_overdue_alerted) execute function create_pm_alerts();
