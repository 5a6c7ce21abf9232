-- A staff member's kept answer is given again only while they have the access that it was made with.
alter table idempotency_keys add column staff_access jsonb;

update idempotency_keys
set staff_access = jsonb_build_object('ownerId', users.owner_id, 'manages', users.manages)
from users
where users.id = user_id and users.role = 'staff';
