create table tasks (
  org_id record_id not null,
  id record_id not null,
  site_id record_id not null,
  assignee_id record_id not null,
  title text not null,
  detail text not null default '',
  due_at timestamptz,
  status text not null check (status in ('assigned', 'done', 'declined')),
  -- The columns from here to is_result_outdated hold the guard's result.
  shift_id record_id,
  note text,
  photo_key text,
  completed_at timestamptz,
  lat double precision,
  lng double precision,
  is_result_outdated boolean not null default false,
  version integer not null default 1,
  created_at timestamptz not null,
  deleted_at timestamptz,
  primary key (org_id, id),
  foreign key (org_id, site_id) references sites,
  foreign key (org_id, assignee_id) references users,
  foreign key (org_id, shift_id) references shifts
);
create index on tasks (org_id, created_at, id);
create index on tasks (site_id, created_at);
create index on tasks (assignee_id, completed_at);
create index on tasks (shift_id);
create index on tasks (status, created_at) where status <> 'done';
create index on tasks using gin (title gin_trgm_ops);
