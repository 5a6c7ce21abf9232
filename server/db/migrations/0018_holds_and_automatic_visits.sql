alter table bookings add held_until timestamptz(3), add released_at timestamptz(3);
update bookings set held_until = hold_expires_at where hold_expires_at is not null;

alter table visits add auto_confirmed boolean not null default false;
