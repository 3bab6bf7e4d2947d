create table tasks (
  like record_columns including all,
  title text not null check (title <> ''),
  description text not null default '',
  assignee_id uuid,
  due_at timestamptz(3),
  priority priority not null default 'medium',
  status text not null default 'open' check (status in ('open', 'in_progress', 'done', 'cancelled')),
  foreign key (airport_id, assignee_id) references members
);
create index on tasks (airport_id, created_at, id);
create index on tasks (airport_id, status, created_at, id);
create index on tasks (airport_id, assignee_id, created_at, id);
call track_record_table('tasks', 'task', owner_column => 'assignee_id');

create function create_task_alerts() returns trigger language plpgsql as $$
begin
  if new.assignee_id is distinct from old.assignee_id then
    perform create_alerts(
      new.airport_id, new.id, array[new.assignee_id], 'task_assigned', 'Task assigned to you', new.title,
      is_urgent => new.priority = 'urgent'
    );
  end if;
  return null;
end $$;

create trigger create_alerts after insert or update on tasks for each row execute function create_task_alerts();
