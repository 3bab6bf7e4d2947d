create table review_policies (
  like record_columns including all,
  scope scope not null,
  roles text[] not null default '{supervisor}'
    check (cardinality(roles) > 0 and roles <@ '{manager,supervisor,maintenance}'),
  unique (airport_id, scope)
);
call track_record_table('review_policies', 'review_policy');

create function create_review_policies() returns trigger language plpgsql as $$
begin
  insert into review_policies (airport_id, scope) values (new.id, 'airfield'), (new.id, 'non_airfield');
  return null;
end $$;

create trigger create_review_policies after insert on airports
for each row execute function create_review_policies();

-- The floor plan is the record's newest photo.
create table terminal_maps (
  like record_columns including all,
  name text not null check (name <> '')
);
call track_record_table('terminal_maps', 'terminal_map');
