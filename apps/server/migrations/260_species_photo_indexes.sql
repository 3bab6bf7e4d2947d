-- With both, finding each species' latest photo merges two indexes and reads neither table.
create index on wildlife_events (airport_id, id) include (species, occurred_at) where type = 'sighting';
create index on media (airport_id, record_id) include (id, sequence_number) where kind = 'photo';
