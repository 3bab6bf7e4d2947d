-- For the tasks that were finished today.
create index on tasks (airport_id, updated_at);
