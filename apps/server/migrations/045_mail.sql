-- Mail that waits to be sent. A row holds no text and no code: both are made when it is sent.
create table outgoing_mail (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('alert', 'invitation', 'password_reset')),
  airport_id uuid references airports,
  alert_id uuid,
  failure_count integer not null default 0,
  next_attempt_at timestamptz(3) not null default get_now(),
  check ((kind = 'alert') = (alert_id is not null)),
  check ((kind = 'password_reset') = (airport_id is null)),
  foreign key (airport_id, alert_id) references alerts on delete cascade
);
create index on outgoing_mail (next_attempt_at);

create function queue_alert_mail() returns trigger language plpgsql as $$
begin
  insert into outgoing_mail (user_id, kind, airport_id, alert_id)
  select id, 'alert', new.airport_id, new.id from users
  -- An address is unconfirmed, and may be mistyped, until its invitation is accepted.
  where id = new.user_id and password_hash is not null
    and (email_preference = 'all' or (email_preference = 'urgent' and new.is_urgent));
  return null;
end $$;

create trigger queue_mail after insert on alerts for each row execute function queue_alert_mail();
