create table alerts (
  org_id record_id not null,
  id record_id not null,
  type text not null,
  shift_id record_id not null,
  site_id record_id not null,
  guard_id record_id,
  status text not null check (status in ('open', 'acknowledged', 'resolved')),
  since timestamptz not null,
  round_index integer,
  -- Null unless the alert is open and still has to escalate.
  escalates_at timestamptz,
  acknowledged_by record_id,
  resolved_by record_id,
  created_at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, shift_id) references shifts,
  foreign key (org_id, site_id) references sites,
  foreign key (org_id, guard_id) references users,
  foreign key (org_id, acknowledged_by) references users,
  foreign key (org_id, resolved_by) references users
);
create unique index on alerts (shift_id, type, org_id) where status <> 'resolved';
create index on alerts (shift_id);
create index on alerts (created_at, id);
create index on alerts (site_id, created_at);
create index on alerts (type, created_at);
create index on alerts (guard_id, type);
create index on alerts (org_id, created_at, id) where status <> 'resolved';
create index on alerts (escalates_at) where escalates_at is not null;

create table alert_entries (
  org_id record_id not null,
  id bigint generated always as identity,
  alert_id record_id not null,
  action text not null check (action in ('raised', 'repeated', 'escalated', 'acknowledged', 'resolved')),
  user_id record_id,
  note text,
  at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, alert_id) references alerts on delete cascade,
  foreign key (org_id, user_id) references users
);
create index on alert_entries (alert_id);

-- One row per SOS that a guard triggered. Several can belong to one alert, and each is acknowledged on its own.
create table sos_signals (
  org_id record_id not null,
  id record_id not null,
  alert_id record_id not null,
  occurred_at timestamptz not null,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  acknowledged_by record_id,
  primary key (org_id, id),
  foreign key (org_id, alert_id) references alerts on delete cascade,
  foreign key (org_id, acknowledged_by) references users
);
create index on sos_signals (alert_id);

create table welfare_checks (
  org_id record_id not null,
  id record_id not null,
  shift_id record_id not null,
  occurred_at timestamptz not null,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  primary key (org_id, id),
  foreign key (org_id, shift_id) references shifts
);
create index on welfare_checks (shift_id, occurred_at);

create table instruction_confirmations (
  org_id record_id not null,
  site_id record_id not null,
  guard_id record_id not null,
  instructions_version integer not null,
  confirmed_at timestamptz not null,
  primary key (org_id, site_id, guard_id, instructions_version),
  foreign key (org_id, site_id) references sites,
  foreign key (org_id, guard_id) references users
);
