create table events (
  org_id record_id not null,
  id record_id not null,
  site_id record_id not null,
  shift_id record_id,
  reporter_id record_id not null,
  number integer not null,
  type text not null check (type in ('incident', 'visit', 'intervention', 'alarm')),
  category text not null,
  severity integer not null check (severity between 1 and 3),
  is_urgent boolean not null,
  text text not null,
  visitor_name text,
  checked_out_at timestamptz,
  photo_keys text[] not null,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  flags text[] not null,
  status text not null check (status in ('open', 'acknowledged', 'closed')),
  handled_by record_id,
  acknowledged_at timestamptz,
  closed_at timestamptz,
  escalated_at timestamptz,
  created_at timestamptz not null,
  synced_at timestamptz not null,
  primary key (org_id, id),
  unique (site_id, number, org_id),
  foreign key (org_id, site_id) references sites,
  foreign key (org_id, shift_id) references shifts,
  foreign key (org_id, reporter_id) references users,
  foreign key (org_id, handled_by) references users
);

create index events_by_time on events (org_id, created_at, id);
create index events_by_site on events (org_id, site_id, created_at, id);
create index events_by_shift on events (org_id, shift_id);
create index events_by_number on events (org_id, number);
create index events_by_reporter on events (reporter_id);
create index events_by_type on events (org_id, type, created_at);
create index events_by_category on events (org_id, category, created_at);
create index events_by_severity on events (org_id, severity, created_at);
create index events_by_text on events using gin (text gin_trgm_ops, visitor_name gin_trgm_ops);
create index unclosed_events on events (org_id, created_at, id) where status != 'closed';
create index active_visits on events (org_id, site_id) where type = 'visit' and checked_out_at is null;

-- The escalation job reads only the urgent events that still wait for it.
create index on events (synced_at) where is_urgent and status = 'open' and escalated_at is null;

-- A number is never used again, even after its event was deleted.
create table event_counters (
  org_id record_id not null,
  site_id record_id not null,
  last_number integer not null,
  primary key (org_id, site_id),
  foreign key (org_id, site_id) references sites
);

create table event_timeline_entries (
  org_id record_id not null,
  event_id record_id not null,
  id bigint generated always as identity,
  action text not null check (action in ('acknowledge', 'annotate', 'close', 'checkOut')),
  user_id record_id not null,
  note text,
  lat double precision,
  lng double precision,
  at timestamptz not null,
  primary key (org_id, event_id, id),
  foreign key (org_id, event_id) references events on delete cascade,
  foreign key (org_id, user_id) references users
);

-- A row commits only after its file is on disk.
create table stored_photos (
  org_id record_id not null references organisations,
  key text not null,
  upload_hash text not null,
  primary key (org_id, key)
);
