create table messages (
  org_id record_id not null,
  id record_id not null,
  -- A thread is ordered by arrival, because the clocks of its two sides can disagree.
  sequence_number bigint generated always as identity,
  shift_id record_id not null,
  -- The shift's site and guard, which cannot change. They are repeated so that scope and filters need no join.
  site_id record_id not null,
  guard_id record_id not null,
  sender_id record_id not null,
  is_from_guard boolean not null,
  body text not null,
  sent_at timestamptz not null,
  read_at timestamptz,
  lat double precision,
  lng double precision,
  primary key (org_id, id),
  foreign key (org_id, shift_id) references shifts,
  foreign key (org_id, site_id) references sites,
  foreign key (org_id, guard_id) references users,
  foreign key (org_id, sender_id) references users
);
create index on messages (sequence_number);
create index on messages (shift_id, sequence_number);
create index on messages (shift_id) where is_from_guard and read_at is null;
create index on messages (site_id, sequence_number);
create index on messages (guard_id, read_at);
