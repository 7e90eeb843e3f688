-- Ignores letter case and pads each number to ten digits, so that "gate 2" precedes "Gate 10".
-- An ICU collation would do the same, but not every PostgreSQL build or database encoding has ICU.
create function get_name_sort_key(name text) returns text immutable parallel safe
  return regexp_replace(regexp_replace(lower(name), '[0-9]+', '000000000\&', 'g'), '0*([0-9]{10,})', '\1', 'g');

drop index users_org_id_name_id_idx, sites_org_id_name_id_idx, checkpoints_org_id_name_id_idx, assets_org_id_name_id_idx;
create index users_by_name on users (org_id, get_name_sort_key(name), id);
create index sites_by_name on sites (org_id, get_name_sort_key(name), id);
create index checkpoints_by_name on checkpoints (org_id, get_name_sort_key(name));
create index routes_by_name on routes (org_id, get_name_sort_key(name));
create index assets_by_name on assets (org_id, get_name_sort_key(name));
create index devices_by_label on devices (org_id, get_name_sort_key(label), id);
