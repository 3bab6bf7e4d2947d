-- Returns an asset to service, unless an open discrepancy that was reported after repaired_at marks it out of service.
create function restore_asset(target_airport_id uuid, target_id uuid, repaired_at timestamptz = '-infinity')
returns void language plpgsql as $$
begin
  -- Locking first lets the update see a concurrent transaction's resolution of another discrepancy.
  perform from assets where airport_id = target_airport_id and id = target_id for no key update;
  update assets set status = 'in_service', status_changed_at = get_now()
  where airport_id = target_airport_id and id = target_id and status = 'out_of_service'
    and not exists (
      select from discrepancies
      where airport_id = target_airport_id and asset_id = target_id and marks_out_of_service
        and status not in ('corrected', 'dismissed') and reported_at > repaired_at
    );
end $$;

create function restore_discrepancy_asset() returns trigger language plpgsql as $$
declare
  outage_start timestamptz := (select status_changed_at from assets where airport_id = old.airport_id and id = old.asset_id);
begin
  -- A dismissal or deletion repairs nothing, so it ends only an outage that a discrepancy began.
  if new.status = 'corrected' or old.created_at = outage_start or exists (
    select from discrepancies
    where airport_id = old.airport_id and asset_id = old.asset_id and marks_out_of_service and created_at = outage_start
  ) then
    perform restore_asset(old.airport_id, old.asset_id);
  end if;
  return null;
end $$;

create trigger restore_asset_on_resolution after update on discrepancies for each row
when (old.marks_out_of_service and new.status <> old.status and new.status in ('corrected', 'dismissed'))
execute function restore_discrepancy_asset();

create trigger restore_asset_on_deletion after delete on discrepancies for each row
when (old.marks_out_of_service and old.status not in ('corrected', 'dismissed'))
execute function restore_discrepancy_asset();

-- A light that failed after the work order was raised was not part of its repair.
create function restore_repaired_lights() returns trigger language plpgsql as $$
begin
  perform restore_asset(assets.airport_id, assets.id, new.submitted_at)
  from work_order_assets
  join assets on assets.airport_id = work_order_assets.airport_id and assets.id = asset_id
  where work_order_assets.airport_id = new.airport_id and work_order_id = new.id
    and assets.status = 'out_of_service' and status_changed_at <= new.created_at
    and exists (
      select from lighting_systems
      where airport_id = new.airport_id and rows @> jsonb_build_array(jsonb_build_object('lightIds', array[assets.id]))
    )
  order by assets.id;
  return null;
end $$;

create trigger restore_lights after update on work_orders for each row
when (new.part139 and new.status = 'closed' and old.status <> 'closed')
execute function restore_repaired_lights();
