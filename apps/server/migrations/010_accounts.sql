create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  name text not null,
  -- Null until an invited user chooses a password.
  password_hash text,
  email_preference text not null default 'urgent' check (email_preference in ('urgent', 'all', 'none'))
);

create table account_codes (
  user_id uuid not null references users on delete cascade,
  purpose text not null check (purpose in ('invitation', 'password_reset')),
  code_hash text not null,
  attempt_count integer not null,
  expires_at timestamptz(3) not null,
  primary key (user_id, purpose)
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash text not null unique,
  -- Stays valid until token_hash is first used, so that a lost refresh response signs nobody out.
  previous_token_hash text unique,
  expires_at timestamptz(3) not null
);
create index on sessions (user_id);

create table sign_in_attempts (
  email text not null,
  ip_address text not null,
  attempted_at timestamptz(3) not null
);
create index on sign_in_attempts (email, attempted_at);

create table idempotency_keys (
  user_id uuid not null references users on delete cascade,
  key text not null,
  request_hash text not null,
  response json,
  created_at timestamptz(3) not null,
  primary key (user_id, key)
);
create index on idempotency_keys (created_at);

create table airports (
  id uuid primary key default gen_random_uuid(),
  icao text not null unique,
  name text not null,
  timezone text not null,
  units text not null default 'us' check (units in ('us', 'metric')),
  currency text not null default 'USD'
);
