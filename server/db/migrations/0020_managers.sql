-- "all", or the ids of the properties that a staff member manages.
alter table users
  add column manages jsonb not null default '[]',
  add constraint only_staff_manage check (manages = '[]' or role is not distinct from 'staff');
