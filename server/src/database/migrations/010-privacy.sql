-- An organisation without a row has not chosen yet. A null period keeps that data without limit.
create table retention_policies (
  org_id record_id primary key references organisations,
  coordinate_months integer check (coordinate_months > 0),
  visitor_name_months integer check (visitor_name_months > 0),
  event_months integer check (event_months > 0),
  version integer not null
);
