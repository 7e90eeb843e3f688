-- A share is revoked once deleted_at is set. Its values and files are in the media storage.
create table report_shares (
  org_id record_id not null,
  id record_id not null,
  client_id record_id not null,
  client_name text not null,
  type text not null,
  site_ids text[] not null,
  site_names text[] not null,
  "from" date not null,
  "to" date not null,
  include_guard_names boolean not null,
  verification_code record_id not null unique,
  pdf_hash record_id not null unique,
  created_by record_id not null,
  version integer not null default 1,
  created_at timestamptz not null,
  deleted_at timestamptz,
  primary key (org_id, id),
  foreign key (org_id, client_id) references clients,
  foreign key (org_id, created_by) references users
);
create index on report_shares (org_id, created_at, id);
create index on report_shares (client_id, created_at);
