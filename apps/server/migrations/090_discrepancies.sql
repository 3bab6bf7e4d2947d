create table discrepancies (
  like record_columns including all,
  description text not null check (description <> ''),
  severity text not null check (severity in ('low', 'medium', 'high')),
  status text not null default 'new' check (status in ('new', 'triaged', 'dismissed', 'converted', 'corrected')),
  lat double precision,
  lng double precision,
  location_name text,
  inspection_id uuid,
  field_key text,
  field_label text,
  asset_id uuid,
  part139 boolean not null default false,
  notam_required boolean not null default false,
  marks_out_of_service boolean not null default false,
  reported_at timestamptz(3) not null,
  work_order_id uuid,
  dismissal_reason text,
  dismissed_by uuid,
  dismissed_at timestamptz(3),
  corrective_action text,
  corrected_by uuid,
  corrected_at timestamptz(3),
  check ((lat is null) = (lng is null)),
  check (status <> 'converted' or work_order_id is not null),
  check ((status = 'dismissed') = ((dismissal_reason, dismissed_by, dismissed_at) is not null)),
  check ((status = 'corrected') = ((corrective_action, corrected_by, corrected_at) is not null)),
  foreign key (airport_id, inspection_id) references inspections on delete set null (inspection_id),
  foreign key (airport_id, asset_id) references assets on delete set null (asset_id),
  foreign key (airport_id, dismissed_by) references members,
  foreign key (airport_id, corrected_by) references members
);
create index on discrepancies (airport_id, reported_at, id);
create index on discrepancies (airport_id, status, reported_at, id);
create index on discrepancies (airport_id, inspection_id);
create index on discrepancies (airport_id, asset_id) where asset_id is not null;
create unique index on discrepancies (airport_id, work_order_id);
call track_record_table('discrepancies', 'discrepancy', parent_column => 'work_order_id');

create function create_discrepancy_alerts() returns trigger language plpgsql as $$
begin
  perform create_alerts(
    new.airport_id, new.id, get_approver_ids(new.airport_id), 'discrepancy_reported',
    case new.severity when 'high' then 'High discrepancy' else 'New discrepancy' end,
    concat_ws(' · ', left(new.description, 200), new.location_name),
    is_urgent => new.severity = 'high'
  );
  return null;
end $$;

create trigger create_alerts after insert on discrepancies
for each row execute function create_discrepancy_alerts();

create trigger create_escalation_alerts after update on discrepancies
for each row when (new.severity = 'high' and old.severity <> 'high') execute function create_discrepancy_alerts();

-- An inspection lists the ids of its discrepancies.
create function notify_discrepancy_inspection() returns trigger language plpgsql as $$
begin
  perform notify_change(coalesce(new.airport_id, old.airport_id), coalesce(new.inspection_id, old.inspection_id));
  return null;
end $$;

create trigger notify_inspection after insert or delete on discrepancies
for each row execute function notify_discrepancy_inspection();
