create table sites (
  org_id record_id not null references organisations,
  id record_id not null,
  client_id record_id,
  name text not null,
  lat double precision not null,
  lng double precision not null,
  timezone text not null,
  allow_manual_pass boolean not null default false,
  contract_target_percent integer,
  welfare_check_minutes integer,
  emergency_phone text,
  instructions text not null default '',
  contacts jsonb[] not null default '{}',
  instructions_version integer not null default 1,
  archived boolean not null default false,
  version integer not null default 1,
  created_at timestamptz not null,
  deleted_at timestamptz,
  primary key (org_id, id),
  foreign key (org_id, client_id) references clients
);
create index on sites (org_id, name, id);
create index on sites (client_id);

create table checkpoints (
  org_id record_id not null,
  id record_id not null,
  site_id record_id not null,
  name text not null,
  nfc_uid text,
  qr_value text,
  lat double precision,
  lng double precision,
  tolerance_m integer not null,
  archived boolean not null default false,
  version integer not null default 1,
  created_at timestamptz not null,
  deleted_at timestamptz,
  primary key (org_id, id),
  foreign key (org_id, site_id) references sites
);
create index on checkpoints (site_id);
create index on checkpoints (org_id, name, id);
create index on checkpoints using gin (name gin_trgm_ops);
create unique index on checkpoints (nfc_uid, org_id) where deleted_at is null;
create unique index on checkpoints (qr_value, org_id) where deleted_at is null;

create table routes (
  org_id record_id not null,
  id record_id not null,
  site_id record_id not null,
  name text not null,
  checkpoint_ids text[] not null,
  max_minutes integer not null,
  repeat_every_minutes integer,
  archived boolean not null default false,
  version integer not null default 1,
  created_at timestamptz not null,
  deleted_at timestamptz,
  primary key (org_id, id),
  foreign key (org_id, site_id) references sites
);
create index on routes (site_id);

create table route_versions (
  org_id record_id not null,
  route_id record_id not null,
  version integer not null,
  plan jsonb not null,
  primary key (org_id, route_id, version),
  foreign key (org_id, route_id) references routes
);

create table shifts (
  org_id record_id not null,
  id record_id not null,
  site_id record_id not null,
  route_id record_id,
  route_version integer,
  guard_id record_id,
  series_id record_id,
  planned_start timestamptz not null,
  planned_end timestamptz not null,
  actual_start timestamptz,
  actual_end timestamptz,
  is_start_corrected boolean not null default false,
  is_end_corrected boolean not null default false,
  status text not null default 'planned',
  flags text[] not null default '{}',
  cancelled_at timestamptz,
  start_lat double precision,
  start_lng double precision,
  end_lat double precision,
  end_lng double precision,
  late_start_reason text,
  cancel_reason text,
  correction_reason text,
  handover_note text,
  last_record_at timestamptz,
  last_synced_at timestamptz,
  last_lat double precision,
  last_lng double precision,
  last_position_at timestamptz,
  pass_grid text not null default '',
  flagged_count integer not null default 0,
  version integer not null default 1,
  created_at timestamptz not null,
  deleted_at timestamptz,
  primary key (org_id, id),
  foreign key (org_id, site_id) references sites,
  foreign key (org_id, route_id) references routes,
  foreign key (org_id, route_id, route_version) references route_versions,
  foreign key (org_id, guard_id) references users
) with (fillfactor = 80); -- Free space in each page lets the update that follows a pass skip the indexes.
create index on shifts (planned_start, id);
create index on shifts (site_id, planned_start);
create index on shifts (guard_id, planned_start);
create index on shifts (status, planned_start) where status <> 'ended' and cancelled_at is null;
create index on shifts (planned_start) where cancelled_at is not null;
-- A site's passes are listed in the order of their shifts' ids.
create index on shifts (site_id, id);

create table passes (
  org_id record_id not null,
  id record_id not null,
  shift_id record_id not null,
  checkpoint_id record_id not null,
  scanned_at timestamptz not null,
  synced_at timestamptz not null,
  method text not null,
  reason text,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  distance_m double precision,
  tolerance_m integer not null,
  round_index integer,
  state text,
  flags text[] not null,
  payload_hash text not null,
  -- With id first, nearly every comparison in the index ends at the first column.
  primary key (id, org_id),
  foreign key (org_id, shift_id) references shifts,
  foreign key (org_id, checkpoint_id) references checkpoints
);
create index on passes (shift_id);
-- Erasure searches the reasons of manual passes.
create index on passes (org_id) where reason is not null;

-- One row per applied operation. A pass has none, because its own row holds the hash.
create table operation_receipts (
  org_id record_id not null references organisations,
  id record_id not null,
  payload_hash text not null,
  primary key (org_id, id)
);

create table rejected_operations (
  org_id record_id not null,
  id record_id not null,
  user_id record_id not null,
  shift_id record_id,
  site_id record_id,
  type text,
  content text not null,
  code text not null,
  message text not null,
  received_at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, user_id) references users,
  foreign key (org_id, shift_id) references shifts
);
create index on rejected_operations (received_at);

-- row_version is PostgreSQL's xmin, which changes with every update of the row.
create view shift_details as
select
  shifts.*,
  shifts.xmin::text as row_version,
  sites.name as site_name,
  sites.timezone,
  sites.allow_manual_pass,
  routes.name as route_name,
  route_versions.plan as route_plan,
  users.name as guard_name,
  users.phone as guard_phone,
  greatest(shifts.last_synced_at, users.last_contact_at) as last_contact_at
from shifts
left join sites on (sites.org_id, sites.id) = (shifts.org_id, shifts.site_id)
left join routes on (routes.org_id, routes.id) = (shifts.org_id, shifts.route_id)
left join route_versions on (route_versions.org_id, route_versions.route_id, route_versions.version)
  = (shifts.org_id, shifts.route_id, coalesce(shifts.route_version, routes.version))
left join users on (users.org_id, users.id) = (shifts.org_id, shifts.guard_id);
