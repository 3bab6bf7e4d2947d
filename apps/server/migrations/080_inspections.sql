create table templates (
  like record_columns including all,
  name text not null,
  part139 boolean not null default false,
  fields jsonb not null
);
call track_record_table('templates', 'template');

create table inspections (
  like record_columns including all,
  template_id uuid not null,
  asset_id uuid,
  inspector_id uuid,
  name text not null,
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
  foreign key (airport_id, template_id) references templates,
  foreign key (airport_id, asset_id) references assets on delete set null (asset_id),
  foreign key (airport_id, inspector_id) references members,
  foreign key (airport_id, reviewed_by) references members
);
create index on inspections (airport_id, due_at, id);
create index on inspections (airport_id, status, due_at, id);
create index on inspections (airport_id, asset_id) where asset_id is not null;
call track_record_table('inspections', 'inspection');

create function create_inspection_alerts() returns trigger language plpgsql as $$
begin
  perform create_alerts(
    new.airport_id, new.id, get_approver_ids(new.airport_id), 'inspection_submitted', 'Inspection submitted',
    concat_ws(' by ', new.name, (select name from users where id = new.inspector_id))
  );
  return null;
end $$;

create trigger create_alerts after update on inspections
for each row when (new.status = 'submitted' and old.status <> 'submitted')
execute function create_inspection_alerts();
