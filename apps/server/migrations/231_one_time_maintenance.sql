-- This is the check (interval_days is not null or meter_id is not null). A schedule with neither falls due once,
-- on next_due, which advance_pm_schedule then clears.
alter table pm_schedules drop constraint pm_schedules_check1;
