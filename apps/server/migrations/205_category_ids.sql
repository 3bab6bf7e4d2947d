-- Records refer to their category by id, so a rename writes one row and leaves their versions as they are.

create function get_category_id(target_airport_id uuid, target_name text) returns uuid language sql stable
return (select id from categories where airport_id = target_airport_id and name = target_name);

do $$
declare
  table_name text;
begin
  foreach table_name in array '{work_orders,meters,pm_schedules,pm_occurrences}'::text[] loop
    -- Unlike an update, a change of type fires no trigger, so it raises no version and adds no audit event.
    execute format(
      'alter table %1$I drop constraint %2$I;
       alter table %1$I rename category to category_id;
       alter table %1$I alter category_id type uuid using get_category_id(airport_id, category_id);
       alter table %1$I add foreign key (airport_id, category_id) references categories',
      table_name, table_name || '_airport_id_category_fkey'
    );
  end loop;
end $$;

drop function get_category_id;
