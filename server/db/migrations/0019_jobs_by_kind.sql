-- A worker looks only at its own kinds of job, and must not read past another kind's backlog.
create index jobs_due_by_kind on jobs (kind, run_at);
drop index jobs_due;
