-- Records refer to a category by (airport_id, name) with "on update cascade", so a rename carries over.
create table categories (
  like record_columns including all,
  name text not null check (name <> ''),
  sub_categories text[] not null default '{}',
  unique (airport_id, name)
);
create unique index on categories (airport_id, lower(name));
call track_record_table('categories', 'category');
