create table conversations (
  id uuid primary key default gen_random_uuid(),
  property_id uuid not null references properties,
  tenant_id uuid not null references users,
  owner_id uuid not null references users,
  last_position integer not null default 0,
  last_message_at timestamptz(3) not null,
  closed boolean not null default false,
  unique (property_id, tenant_id)
);

-- Each person's side of a conversation.
create table conversation_members (
  conversation_id uuid not null references conversations,
  user_id uuid not null references users,
  unread_count integer not null default 0 check (unread_count >= 0),
  read_up_to integer not null default 0,
  -- Its place in this person's list. Null until they open it or a message is sent.
  listed_at timestamptz(3),
  primary key (conversation_id, user_id)
);
create index conversation_members_latest on conversation_members (user_id, listed_at, conversation_id);
create index conversation_members_unread on conversation_members (user_id) where unread_count > 0;

create table messages (
  id uuid primary key default gen_random_uuid(),
  conversation_id uuid not null references conversations,
  position integer not null,
  sender_id uuid not null references users,
  client_id uuid not null,
  body text not null,
  photo_id uuid,
  sent_at timestamptz(3) not null,
  read_at timestamptz(3),
  unique (conversation_id, position),
  constraint messages_sent_once unique (sender_id, conversation_id, client_id)
);

create index notifications_about_chats on notifications (user_id, link) where category = 'chat';
