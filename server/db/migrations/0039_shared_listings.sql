alter table links add column made_for text;
drop index links_by_subject;
create index links_by_subject on links (subject_id, made_for);
create index links_by_sharer on links (made_for) where made_for is not null;

alter table visits add column plans jsonb;

create table tenant_plans (
  tenant_id uuid primary key references users,
  plans jsonb not null
);
