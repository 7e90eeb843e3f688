create index auto_ended_shifts on shifts (planned_end) where 'auto_ended' = any(flags);
