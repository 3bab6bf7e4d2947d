-- The SQL form of the domain package's toSearchText. The leading space lets "% a%" match the first word.
create function to_search_text(source_text text) returns text language sql immutable parallel safe
return ' ' || translate(lower(source_text), E'-/(#\t\n', '      ');

drop function get_work_order_search_text cascade;

-- Stored, because computing it for each candidate row takes ten times as long as comparing it.
alter table work_orders add search_text text generated always as (
  to_search_text('WO ' || number::text || ' ' || title || ' ' || coalesce(location_name, ''))
) stored;
alter table tasks add search_text text generated always as (to_search_text(title || ' ' || description)) stored;
alter table inspections add search_text text generated always as (to_search_text(name)) stored;

create index on work_orders using gin (search_text gin_trgm_ops);
create index on tasks using gin (search_text gin_trgm_ops);
create index on inspections using gin (search_text gin_trgm_ops);

analyze work_orders, tasks, inspections;
