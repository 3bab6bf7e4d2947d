-- Every member sees runway status, including those who receive no events for FOD reports.
create function notify_runway_debris() returns trigger language plpgsql as $$
begin
  if (old.surface = 'runway' and not old.removed) or (new.surface = 'runway' and not new.removed) then
    perform pg_notify('changes', jsonb_build_object(
      'airportId', coalesce(new.airport_id, old.airport_id), 'entity', 'runway_debris', 'id', null,
      'audiences', '[{"entity": "runway_debris", "scope": null, "ownerIds": []}]'::jsonb
    )::text);
  end if;
  return null;
end $$;

create trigger notify_runway_debris after insert or update or delete on fod_reports
for each row execute function notify_runway_debris();
