create domain inspection_type as text check (value in ('regular', 'continuous', 'periodic', 'special'));

create table templates (
  like record_columns including all,
  name text not null,
  inspection_type inspection_type not null default 'regular',
  part139 boolean not null default false,
  fields jsonb not null,
  is_archived boolean not null default false
);
call track_record_table('templates', 'template');

-- An inspection that was answered offline arrives after its template may have changed.
create table template_versions (
  airport_id uuid not null,
  template_id uuid not null,
  template_version integer not null,
  name text not null,
  inspection_type inspection_type not null,
  part139 boolean not null,
  fields jsonb not null,
  primary key (airport_id, template_id, template_version),
  foreign key (airport_id, template_id) references templates on delete cascade
);

create function store_template_version() returns trigger language plpgsql as $$
begin
  insert into template_versions
  values (new.airport_id, new.id, new.version, new.name, new.inspection_type, new.part139, new.fields);
  return null;
end $$;

create trigger store_version after insert or update on templates
for each row execute function store_template_version();

create table schedules (
  like record_columns including all,
  template_id uuid not null,
  rrule text not null,
  start_date date not null,
  local_time text not null check (local_time ~ '^([01]\d|2[0-3]):[0-5]\d$'),
  is_paused boolean not null default false,
  foreign key (airport_id, template_id) references templates
);
call track_record_table('schedules', 'schedule');

create table schedule_assignees (
  airport_id uuid not null,
  schedule_id uuid not null,
  assignee_id uuid not null,
  primary key (airport_id, schedule_id, assignee_id),
  foreign key (airport_id, schedule_id) references schedules on delete cascade,
  foreign key (airport_id, assignee_id) references members
);
call track_child_table('schedule_assignees', 'schedule_id');

-- Apart from "schedules", so that the job does not raise a schedule's version.
create table schedule_cursors (
  airport_id uuid not null,
  schedule_id uuid not null,
  created_through date not null,
  primary key (airport_id, schedule_id),
  foreign key (airport_id, schedule_id) references schedules on delete cascade
);

-- A schedule shows its template's name.
create function notify_template_schedules() returns trigger language plpgsql as $$
begin
  perform notify_change(airport_id, id) from schedules where airport_id = new.airport_id and template_id = new.id;
  return null;
end $$;

create trigger notify_schedules after update on templates
for each row when (new.name <> old.name) execute function notify_template_schedules();

create table inspections (
  like record_columns including all,
  template_id uuid not null,
  template_version integer not null default 1,
  schedule_id uuid,
  occurrence_date date,
  assignee_ids uuid[] not null default '{}',
  asset_id uuid,
  inspector_id uuid,
  name text not null,
  inspection_type inspection_type not null default 'regular',
  part139 boolean not null,
  fields jsonb not null,
  answers jsonb not null default '{}',
  status text not null check (status in ('scheduled', 'in_progress', 'submitted', 'reviewed', 'missed')),
  due_at timestamptz(3) not null,
  submitted_at timestamptz(3),
  received_at timestamptz(3),
  reviewed_by uuid,
  reviewed_at timestamptz(3),
  check ((status in ('submitted', 'reviewed')) = (submitted_at is not null)),
  check ((status = 'reviewed') = (reviewed_by is not null)),
  check (schedule_id is null or occurrence_date is not null),
  -- The key is the date, not the instant, so it holds when the time of day or the time zone changes.
  unique (airport_id, schedule_id, occurrence_date),
  foreign key (airport_id, template_id) references templates,
  foreign key (airport_id, schedule_id) references schedules on delete set null (schedule_id),
  foreign key (airport_id, asset_id) references assets on delete set null (asset_id),
  foreign key (airport_id, inspector_id) references members,
  foreign key (airport_id, reviewed_by) references members
);
create index on inspections (airport_id, due_at, id);
create index on inspections (airport_id, status, due_at, id);
create index on inspections (airport_id, asset_id) where asset_id is not null;
create index on inspections (airport_id, template_id);
call track_record_table('inspections', 'inspection');

create function create_inspection_alerts() returns trigger language plpgsql as $$
begin
  if new.status = 'submitted' then
    perform create_alerts(
      new.airport_id, new.id, get_approver_ids(new.airport_id), 'inspection_submitted', 'Inspection submitted',
      concat_ws(' by ', new.name, (select name from users where id = new.inspector_id))
    );
  elsif new.status = 'missed' then
    perform create_alerts(
      new.airport_id, new.id, get_approver_ids(new.airport_id), 'inspection_missed', 'Inspection missed',
      concat_ws(' · due ', new.name, to_char(new.occurrence_date, 'FMDD Mon')), is_urgent => new.part139
    );
  end if;
  return null;
end $$;

create trigger create_alerts after update on inspections
for each row when (new.status <> old.status) execute function create_inspection_alerts();

-- Apart from "inspections", so that the alert does not raise the version under an inspector who is answering.
create table overdue_inspections (
  airport_id uuid not null,
  id uuid not null,
  primary key (airport_id, id),
  foreign key (airport_id, id) references inspections on delete cascade
);

create function create_overdue_inspection_alerts() returns trigger language plpgsql as $$
begin
  -- An assignee who has since become a maintenance lead cannot read inspections.
  perform create_alerts(
    airport_id, id, get_approver_ids(airport_id) || exclude_role(airport_id, assignee_ids, 'maintenance'),
    'inspection_overdue', 'Inspection overdue',
    name, is_urgent => part139
  )
  from inspections where airport_id = new.airport_id and id = new.id;
  return null;
end $$;

create trigger create_alerts after insert on overdue_inspections
for each row execute function create_overdue_inspection_alerts();
