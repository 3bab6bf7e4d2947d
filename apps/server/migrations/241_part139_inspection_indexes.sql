create index on inspections (airport_id, submitted_at) include (inspection_type) where part139;
create index on inspections (airport_id, occurrence_date) where part139;
