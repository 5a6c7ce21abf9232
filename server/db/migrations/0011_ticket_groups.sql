-- Search reads stored and typed text through this one function, so the two always agree.
create function fold_for_search(words text) returns text
language plpgsql immutable strict parallel safe as $$
begin
  words := replace(words, U&'\00B4', '');
  if octet_length(words) > length(words) then
    -- Digits of Indian scripts become 0 to 9, and Malayalam's chillus their plain consonants.
    words := translate(normalize(words, nfkd),
      '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯੦੧੨੩੪੫੬੭੮੯૦૧૨૩૪૫૬૭૮૯୦୧୨୩୪୫୬୭୮୯௦௧௨௩௪௫௬௭௮௯'
        '౦౧౨౩౪౫౬౭౮౯೦೧೨೩೪೫೬೭೮೯൦൧൨൩൪൫൬൭൮൯༠༡༢༣༤༥༦༧༨༩᥆᥇᥈᥉᥊᥋᥌᥍᥎᥏᱀᱁᱂᱃᱄᱅᱆᱇᱈᱉᱐᱑᱒᱓᱔᱕᱖᱗᱘᱙꯰꯱꯲꯳꯴꯵꯶꯷꯸꯹'
        'ൺൻർൽൾൿ‐‑‒–—―−',
      repeat('0123456789', 16) || 'ണനരലളക-------');
    -- Latin accents, nuktas, Malayalam's virama, curly quotes, the danda, and invisible marks.
    words := regexp_replace(words,
      '[\u0300-\u036F\u093C\u09BC\u0A3C\u0ABC\u0B3C\u0CBC\u0D4D\u02BC\u2018-\u201F\u0964\u0965'
        '\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u206F\uFE00-\uFE0F\uFEFF]', '', 'g');
  end if;
  -- "Wi-Fi" is "wifi" and "2,400" is "2400", but "204/205" stays two numbers.
  words := regexp_replace(words, '(?<=[0-9])[-./:](?=[0-9])', ' ', 'g');
  return lower(translate(words, '-./:,;!?()''"`', ''));
end $$;

alter table tickets
  add column search_text text not null generated always as (fold_for_search(
    coalesce(title || ' ', '') || description || ' ' || category || coalesce(' room ' || room, '')
  )) stored,
  -- What the owner gave a ticket of their own, apart from what it takes from its reports.
  add column chosen_category text,
  add column chosen_urgency text,
  add column chosen_due_at timestamptz(3),
  -- The group that a report was in when it was cancelled.
  add column cancelled_from_id uuid references tickets,
  add column has_lost_reports boolean not null default false;
create index tickets_cancelled_from_group on tickets (cancelled_from_id)
  where cancelled_from_id is not null;

-- The tenant sees such an event without its note.
alter table ticket_events add column private_note boolean not null default false;

-- Due times that passed on an open ticket and were then moved.
create table missed_due_times (
  ticket_id uuid not null references tickets,
  owner_id uuid not null references users,
  due_at timestamptz(3) not null,
  primary key (owner_id, due_at, ticket_id)
);

-- The rest brings earlier tickets in line, from what their timelines recorded.

-- How each report last came into a group: the owner grouped it, or it was opened by "Me too".
create temporary table joins as
select distinct on (ticket_id) ticket_id, kind, sequence, at
from ticket_events join tickets on tickets.id = ticket_id
where kind in ('grouped', 'ungrouped')
  or (from_status is null and description like 'Me too: %' and follow_up_of_id is null)
order by ticket_id, sequence desc;
delete from joins where kind = 'ungrouped';
analyze joins;

-- A cancelled report forgot its group. Its title, its moment of opening, or being the only one tells.
update tickets set cancelled_from_id = former.id
from (
  select distinct on (report_id) report_id, id from (
    select report.id as report_id, parent.id, parent.number,
      case joins.kind
        when 'grouped' then joins.at - parent.created_at < interval '5 seconds'
        else report.description = 'Me too: ' || parent.title
      end as is_match,
      joins.kind = 'grouped' and count(*) over (partition by report.id) = 1 as is_only
    from joins
    join tickets report on report.id = joins.ticket_id
    join tickets parent on parent.property_id = report.property_id and parent.tenant_id is null
    join ticket_events opening on opening.ticket_id = parent.id and opening.from_status is null
    where report.status = 'cancelled' and report.parent_id is null
      and opening.sequence < joins.sequence
      and (parent.closed_at is null or parent.closed_at >= report.closed_at)) candidates
  where is_match or is_only
  order by report_id, number desc) former
where tickets.id = former.report_id;

update tickets set has_lost_reports = true
where report_count = 0 and id in (select cancelled_from_id from tickets);

-- `overruled_at` is when the owner next set the group's urgency or due time.
create temporary table members as
select parent.id as group_id, report.category, report.urgency, report.created_at, report.due_at,
  report.assigned_at, joins.kind = 'grouped' as was_grouped,
  joins.kind = 'grouped' and parent.description = parent.title
    and joins.at - parent.created_at < interval '5 seconds' as is_founder,
  (select min(at) from ticket_events
    where ticket_id = parent.id and kind = 'triaged' and sequence > joins.sequence) as overruled_at
from tickets report
join tickets parent on parent.id = coalesce(report.parent_id, report.cancelled_from_id)
left join joins on joins.ticket_id = report.id;
create index on members (group_id);
analyze members;

-- A ticket's first due time was not kept. The notice that it had passed tells which one it was.
with moves as (
  select ticket_id, at, (details ->> 'dueAt')::timestamptz as due_at,
    lag((details ->> 'dueAt')::timestamptz) over (partition by ticket_id order by sequence) as was_due_at
  from ticket_events where kind = 'triaged'),
notices as (
  select link, min(created_at) as at from notifications where kind = 'ticket.overdue' group by link),
earlier as (
  select ticket_id, moves.at, moves.due_at, coalesce(
    was_due_at,
    (select min(due_at) from members where group_id = ticket_id and is_founder),
    (select max(created_at + span) from unnest('{4 hours,48 hours,168 hours}'::interval[]) span
      where notices.at <= moves.at and created_at + span <= notices.at)) as was_due_at
  from moves
  join tickets on tickets.id = ticket_id
  left join notices on link = '/tickets/' || ticket_id
  union all
  select group_id, overruled_at, null, min(due_at) from members
  where was_grouped group by group_id, overruled_at)
insert into missed_due_times
select distinct ticket_id, owner_id, was_due_at
from earlier join tickets on tickets.id = ticket_id
where was_due_at < at and was_due_at is distinct from earlier.due_at;

update tickets set chosen_category = category
where tenant_id is null and not exists (select from members where group_id = id and is_founder);

update tickets set chosen_urgency = urgency, chosen_due_at = due_at
where tenant_id is null and (chosen_category is not null
  or exists (select from ticket_events where ticket_id = tickets.id and kind = 'triaged'));

update tickets set
  created_at = least(tickets.created_at, reports.created_at),
  assigned_at = case when tickets.assigned_at is not null
    then least(tickets.assigned_at, reports.assigned_at) end,
  due_at = least(tickets.due_at, reports.due_at),
  urgency = case
    when 'emergency' = any(tickets.urgency || urgencies) then 'emergency'
    when 'normal' = any(tickets.urgency || urgencies) then 'normal'
    else 'low'
  end,
  category = coalesce(chosen_category, commonest.category)
from (
  select group_id, min(created_at) as created_at, min(assigned_at) as assigned_at,
    min(due_at) filter (where was_grouped and overruled_at is null) as due_at,
    array_agg(urgency) filter (where was_grouped and overruled_at is null) as urgencies
  from members group by group_id) reports
join (
  select distinct on (group_id) group_id, category from members group by group_id, category
  order by group_id, count(*) desc, category = 'other', min(created_at)) commonest using (group_id)
where id = group_id;

update jobs set run_at = due_at from tickets
where kind = 'tickets.flag-overdue' and key = tickets.id::text and due_at < run_at;

-- Notes on "Waiting on the owner", and on its end, were shown and sent to tenants.
update ticket_events set private_note = true
from (
  select id, coalesce(details ->> 'waitingOn',
    lag(details ->> 'waitingOn') over (partition by ticket_id order by sequence)) as about
  from ticket_events where kind = 'waiting') hold_ups
where hold_ups.id = ticket_events.id and about = 'owner' and note is not null;

update notifications set body = left(description, 140)
from ticket_events event join tickets on tickets.id = ticket_id
where private_note and user_id = tenant_id and link = '/tickets/' || ticket_id
  and notifications.kind = 'ticket.waiting'
  and notifications.created_at - event.at between interval '0' and interval '5 seconds';

-- A follow-up had the complaint in place of the first description, and none of the first photos.
create temporary table follow_ups as
with recursive chain as (
  select tickets.id, follow_up_id, description, photo_ids, null::text as complaint
  from tickets join ticket_events on ticket_id = tickets.id and from_status is null
  where follow_up_id is not null and follow_up_of_id is null
  union all
  select tickets.id, tickets.follow_up_id, chain.description, opening.photo_ids || chain.photo_ids,
    nullif(tickets.description, chain.description)
  from chain
  join tickets on tickets.id = chain.follow_up_id
  join ticket_events opening on ticket_id = tickets.id and from_status is null)
select * from chain;

update ticket_events set note = complaint, photo_ids = follow_ups.photo_ids
from follow_ups where ticket_id = follow_ups.id and from_status is null;

update tickets set description = follow_ups.description, cover_photo_id = photo_ids[1]
from follow_ups where tickets.id = follow_ups.id and follow_up_of_id is not null;

drop table joins, members, follow_ups;
