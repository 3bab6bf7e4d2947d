create domain risk_rating as integer check (value between 1 and 5);

create table hazards (
  like record_columns including all,
  title text not null check (title <> ''),
  description text not null default '',
  location jsonb,
  location_name text,
  likelihood risk_rating not null,
  severity risk_rating not null,
  risk_score integer generated always as (likelihood * severity) stored,
  status text not null default 'open' check (status in ('open', 'mitigating', 'closed')),
  closed_at timestamptz(3),
  -- Set the first time the risk calls for an alert, and never cleared.
  is_escalated boolean not null,
  -- The reporter and the owners of corrective actions, who may read the hazard whatever their role.
  reader_ids uuid[] not null,
  custom jsonb not null default '{}',
  custom_fields jsonb not null default '[]',
  check ((status = 'closed') = (closed_at is not null))
);
create index on hazards (airport_id, risk_score, id);
create index on hazards (airport_id, status, risk_score, id);
call track_record_table('hazards', 'hazard', owner_column => 'reader_ids');

create table risk_assessments (
  airport_id uuid not null,
  id uuid not null default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  hazard_id uuid not null,
  likelihood risk_rating not null,
  severity risk_rating not null,
  residual_likelihood risk_rating,
  residual_severity risk_rating,
  note text not null default '',
  assessed_by uuid not null,
  assessed_at timestamptz(3) not null,
  primary key (airport_id, id),
  check ((residual_likelihood is null) = (residual_severity is null)),
  foreign key (airport_id, hazard_id) references hazards on delete cascade,
  foreign key (airport_id, assessed_by) references members
);
create index on risk_assessments (airport_id, hazard_id);
call track_child_table('risk_assessments', 'hazard_id');

create table corrective_actions (
  airport_id uuid not null,
  hazard_id uuid not null,
  id uuid not null default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  description text not null check (description <> ''),
  owner_id uuid not null,
  due_at timestamptz(3) not null,
  done_at timestamptz(3),
  done boolean generated always as (done_at is not null) stored,
  is_overdue_alerted boolean not null default false,
  primary key (airport_id, hazard_id, id),
  foreign key (airport_id, hazard_id) references hazards on delete cascade,
  foreign key (airport_id, owner_id) references members
);
create index on corrective_actions (airport_id, due_at) where not done and not is_overdue_alerted;
call track_child_table('corrective_actions', 'hazard_id');

create function create_hazard_alerts() returns trigger language plpgsql as $$
begin
  if new.is_escalated and old.is_escalated is not true then
    perform create_alerts(
      new.airport_id, new.id, get_approver_ids(new.airport_id), 'hazard_high',
      case when new.risk_score >= 15 then 'High hazard' else 'Catastrophic hazard' end,
      format('%s · score %s', new.title, new.risk_score), is_urgent => true, includes_actor => true
    );
  end if;
  return null;
end $$;

create trigger create_alerts after insert or update on hazards for each row execute function create_hazard_alerts();

create function create_corrective_action_alerts() returns trigger language plpgsql as $$
begin
  if new.owner_id is distinct from old.owner_id then
    perform create_alerts(
      new.airport_id, new.hazard_id, array[new.owner_id], 'action_assigned', 'Corrective action for you', new.description
    );
  elsif new.is_overdue_alerted and not old.is_overdue_alerted then
    perform create_alerts(
      new.airport_id, new.hazard_id, array[new.owner_id], 'action_overdue', 'Corrective action overdue', new.description
    );
  end if;
  return null;
end $$;

create trigger create_alerts after insert or update on corrective_actions
for each row execute function create_corrective_action_alerts();
