create table pm_schedules (
  like record_columns including all,
  scope scope not null,
  title text not null,
  next_due date
);
