-- Readiness is computed on request. A row records that an item was alerted or acknowledged.
create table readiness_items (
  like record_columns including all,
  code text not null,
  detail text not null,
  note text,
  acknowledged_by uuid,
  acknowledged_at timestamptz(3),
  check (num_nulls(note, acknowledged_by, acknowledged_at) in (0, 3)),
  foreign key (airport_id, acknowledged_by) references members
);
call track_record_table('readiness_items', 'readiness_item');

create index on discrepancies (airport_id) where notam_required;
