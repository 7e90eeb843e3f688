create table alerts (
  org_id record_id not null,
  id record_id not null,
  type text not null,
  shift_id record_id not null,
  site_id record_id not null,
  status text not null check (status in ('open', 'acknowledged', 'resolved')),
  created_at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, shift_id) references shifts,
  foreign key (org_id, site_id) references sites
);
create unique index on alerts (shift_id, type, org_id) where status <> 'resolved';
