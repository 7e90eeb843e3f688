-- A message repeats the site and the guard of its shift, so that scope and filters need no join. Neither can change.
alter table messages add site_id record_id, add guard_id record_id;
update messages set site_id = shifts.site_id, guard_id = shifts.guard_id
from shifts where (shifts.org_id, shifts.id) = (messages.org_id, messages.shift_id);
alter table messages
  alter site_id set not null,
  alter guard_id set not null,
  add foreign key (org_id, site_id) references sites,
  add foreign key (org_id, guard_id) references users;
create index on messages (site_id, sequence_number);
drop index messages_read_at_idx;
create index on messages (guard_id, read_at);

-- Lists of records, in their sort order.
create index on access_chips (org_id, code, id);
create index on assets (org_id, name, id);
create index on checkpoints (org_id, name, id);
create index on sites (org_id, name, id);
create index on users (org_id, name, id);

-- Searches in records.
create index on access_chips using gin (code gin_trgm_ops);
create index on accounts using gin (email gin_trgm_ops);
create index on assets using gin (name gin_trgm_ops, serial gin_trgm_ops, condition gin_trgm_ops);
create index on checkpoints using gin (name gin_trgm_ops);
create index on devices using gin (label gin_trgm_ops);
create index on users using gin (name gin_trgm_ops);

-- References that a list counts, or that a search by name follows.
create index on access_chips (holder_id);
create index on events (reporter_id);
create index on routes (site_id);
create index on sites (client_id);
drop index alerts_guard_id_idx;
create index on alerts (guard_id, type);

-- Filters that few rows match.
create index on alerts (org_id, created_at, id) where status <> 'resolved';
create index on events (org_id, category, created_at);
create index on events (org_id, severity, created_at);
create index on events (org_id, type, created_at);
create index on shifts (planned_start) where cancelled_at is not null;

-- A site's passes are listed in the order of their shifts' ids.
create index on shifts (site_id, id);

-- Every pass writes an audit entry, which has to update as few and as narrow indexes as possible.
drop index audit_entries_org_id_entity_action_at_idx, audit_entries_org_id_user_id_at_idx;
create index on audit_entries (org_id, entity, action, at) where entity <> 'pass';
create index on audit_entries (user_id, at);

-- Erasure searches the reasons of manual passes.
create index on passes (org_id) where reason is not null;
