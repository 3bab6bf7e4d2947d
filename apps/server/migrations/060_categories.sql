create table categories (
  like record_columns including all,
  name text not null check (name <> ''),
  sub_categories text[] not null default '{}',
  unique (airport_id, name)
);
call track_record_table('categories', 'category');
