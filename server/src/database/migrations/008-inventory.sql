create table assets (
  org_id record_id not null,
  id record_id not null,
  site_id record_id not null,
  name text not null,
  serial text not null,
  condition text not null,
  archived boolean not null default false,
  version integer not null default 1,
  created_at timestamptz not null,
  deleted_at timestamptz,
  primary key (org_id, id),
  foreign key (org_id, site_id) references sites
);
create index on assets (site_id);
create index on assets (org_id, name, id);
create index on assets using gin (name gin_trgm_ops, serial gin_trgm_ops, condition gin_trgm_ops);

create table access_chips (
  org_id record_id not null references organisations,
  id record_id not null,
  code text not null,
  holder_id record_id,
  site_ids text[] not null,
  status text not null check (status in ('active', 'lost', 'revoked')),
  version integer not null default 1,
  created_at timestamptz not null,
  deleted_at timestamptz,
  primary key (org_id, id),
  foreign key (org_id, holder_id) references users
);
create unique index on access_chips (lower(code), org_id) where deleted_at is null;
create index on access_chips (org_id, code, id);
create index on access_chips using gin (code gin_trgm_ops);
create index on access_chips (holder_id);
