-- A push token is used only while the session that registered it exists.
create table devices (
  org_id record_id not null references organisations,
  id record_id not null,
  label text not null,
  platform text not null,
  push_id text unique,
  assigned_to record_id,
  session_id record_id references sessions on delete set null,
  version integer not null default 1,
  created_at timestamptz not null,
  deleted_at timestamptz,
  primary key (org_id, id),
  foreign key (org_id, assigned_to) references users
);
create index on devices (assigned_to);
create index on devices (session_id);
create index on devices using gin (label gin_trgm_ops);
