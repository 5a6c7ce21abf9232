-- A code is derived from its seed, so that it can be sent again. Older codes have only their hash.
alter table one_time_codes add column seed text;
