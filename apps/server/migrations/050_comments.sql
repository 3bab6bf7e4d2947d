create table comments (
  airport_id uuid not null,
  id uuid not null default gen_random_uuid(),
  record_id uuid not null,
  author_id uuid not null,
  body text not null check (body <> ''),
  created_at timestamptz(3) not null,
  primary key (airport_id, id),
  foreign key (airport_id, record_id) references records on delete cascade,
  foreign key (airport_id, author_id) references members
);
create index on comments (airport_id, record_id, created_at);
call track_child_table('comments', 'record_id');
