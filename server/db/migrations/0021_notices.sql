-- A notification is now a kind, its values and its subject. Those already stored keep their words.
alter table notifications
  add column notice_values json,
  add column subject_type text,
  add column subject_id uuid,
  add column property_id uuid,
  add column named_ids uuid[] not null default '{}',
  alter column title drop not null,
  alter column body drop not null,
  alter column link drop not null,
  add constraint values_or_words
    check (num_nonnulls(title, body, link) = case when notice_values is null then 3 else 0 end);

drop index notifications_about_person, notifications_about_chats;

-- Until now only the link said what a notification was about, and after "?about=" whom it named.
with linked as materialized (
  select id, user_id, category, link,
    case when link ~ '^/(tickets|visits|bookings|chats|properties)/[0-9a-f]{8}-'
      then left(split_part(link, '/', 3), 36)::uuid end as record_id,
    nullif(split_part(link, '?about=', 2), '')::uuid as person_id
  from notifications),
subjects as (
  select linked.id,
    case
      when tickets.id is not null then 'ticket'
      when visits.id is not null then 'visit'
      when bookings.id is not null then 'booking'
      when conversations.id is not null then 'conversation'
      when properties.id is not null then 'property'
      else 'team'
    end as type,
    coalesce(tickets.id, visits.id, bookings.id, conversations.id, properties.id,
      case when link like '/invitations%' then person_id end, user_id) as subject_id,
    coalesce(tickets.property_id, visits.property_id, bookings.property_id,
      conversations.property_id, properties.id) as property_id,
    array[person_id, visits.tenant_id, visits.owner_id, bookings.owner_id, conversations.tenant_id,
      conversations.owner_id, tickets.tenant_id, tickets.owner_id]
      || array(select unnest(array[actor_id, assignee_id]) from ticket_events
        where ticket_id = tickets.id) as people
  from linked
  left join tickets on tickets.id = record_id
  left join visits on visits.id = record_id
  left join bookings on bookings.id = record_id
  left join conversations on conversations.id = record_id
  left join properties on properties.id = record_id)
update notifications
set subject_type = subjects.type, subject_id = subjects.subject_id,
  property_id = subjects.property_id,
  named_ids = array(select distinct person from unnest(people) person where person <> user_id)
from subjects where subjects.id = notifications.id;

create index notifications_by_subject on notifications (subject_id, user_id);
create index notifications_by_person_named on notifications using gin (named_ids);

create table device_tokens (
  session_id uuid primary key references sessions on delete cascade,
  token text not null
);
insert into device_tokens select id, device_token from sessions where device_token is not null;
alter table sessions drop column device_token;
