-- Ids are compared byte by byte, which is faster than any linguistic collation.
create domain record_id as text collate "C";

-- Its indexes serve the searches for a part of a text.
create extension if not exists pg_trgm;

create table organisations (
  id record_id primary key,
  name text not null,
  languages text[] not null,
  modules text[] not null,
  event_categories text[] not null,
  version integer not null default 1,
  created_at timestamptz not null
);

create table accounts (
  id record_id primary key,
  email text not null unique,
  password_hash text
);
create index on accounts using gin (email gin_trgm_ops);

create table sessions (
  id record_id primary key,
  account_id record_id not null references accounts on delete cascade,
  generation integer not null
);
create index on sessions (account_id);

create table session_tokens (
  token_hash record_id primary key,
  session_id record_id not null references sessions on delete cascade,
  type text not null check (type in ('access', 'refresh')),
  generation integer not null,
  expires_at timestamptz not null
);
create index on session_tokens (session_id);

create table password_codes (
  code_hash record_id primary key,
  account_id record_id not null references accounts on delete cascade,
  expires_at timestamptz not null
);

create table throttle_counters (
  key_hash record_id primary key,
  attempt_count integer not null,
  expires_at timestamptz not null
);

create table clients (
  org_id record_id not null references organisations,
  id record_id not null,
  name text not null,
  contact_note text not null,
  archived boolean not null default false,
  version integer not null default 1,
  created_at timestamptz not null,
  deleted_at timestamptz,
  primary key (org_id, id)
);

create table users (
  org_id record_id not null references organisations,
  id record_id not null,
  auth_id record_id not null references accounts,
  name text not null,
  role text not null check (role in ('guard', 'supervisor', 'admin', 'client')),
  site_ids text[] not null,
  client_id record_id,
  phone text,
  language text not null,
  active boolean not null default true,
  invitation_status text not null,
  last_contact_at timestamptz,
  erased_at timestamptz,
  version integer not null default 1,
  created_at timestamptz not null,
  deleted_at timestamptz,
  primary key (org_id, id),
  foreign key (org_id, client_id) references clients
);
create unique index users_one_profile_per_account on users (auth_id) where deleted_at is null;
create index on users (org_id, name, id);
create index on users using gin (name gin_trgm_ops);

-- Append-only, and written with every pass. It has no foreign keys, which would cost two lookups a row.
create table audit_entries (
  org_id record_id not null,
  id bigint generated always as identity,
  user_id record_id,
  action record_id not null,
  entity record_id not null,
  entity_id record_id not null,
  changes jsonb,
  at timestamptz not null,
  primary key (org_id, at, id)
);
create index on audit_entries (user_id, at);
create index on audit_entries (org_id, entity, action, at) where entity <> 'pass';
-- The entry of a pass is found by its time, which is the pass's synced_at.
create index on audit_entries (entity_id) where entity <> 'pass';
