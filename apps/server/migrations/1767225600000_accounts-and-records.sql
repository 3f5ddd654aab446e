-- Up Migration

-- The two lookups are made before the user is known, so each is sharded by its own first column.
create table emails (
  email text collate "C" primary key,
  user_id uuid not null
);

create table attempts (
  subject bytea,
  scope bytea,
  count integer not null,
  expires_at timestamptz not null,
  primary key (subject, scope)
);

-- Every other table has user_id first in each of its keys.
create table users (
  user_id uuid primary key,
  email text not null,
  password_hash text not null,
  seq bigint not null default 0,
  mark text not null default '0'
);

-- A token outlives its session and its user, so that a phone can learn that the account was deleted.
create table tokens (
  user_id uuid,
  token_hash bytea,
  expires_at timestamptz not null,
  primary key (user_id, token_hash)
);

create table sessions (
  user_id uuid references users on delete cascade,
  token_hash bytea,
  id text not null,
  phone_name text not null,
  signed_in_at timestamptz not null,
  last_used_at timestamptz not null,
  primary key (user_id, token_hash),
  foreign key (user_id, token_hash) references tokens on delete cascade
);

create table resets (
  user_id uuid references users on delete cascade,
  ticket_hash bytea,
  code_hash bytea not null,
  tries integer not null default 0,
  expires_at timestamptz not null,
  primary key (user_id, ticket_hash)
);

-- The counter and mark that each write replaced. A cursor is sound if it names one of these or the user's own.
create table writes (
  user_id uuid references users on delete cascade,
  seq bigint,
  mark text not null,
  expires_at timestamptz not null,
  primary key (user_id, seq)
);

-- No foreign key, which would cost a lookup a row: every write and the erasure lock the user's row instead.
create table records (
  user_id uuid,
  seq bigint not null,
  recency integer not null,
  size integer not null generated always as (coalesce(octet_length(data::text), 0)) stored,
  entity text collate "C",
  id text collate "C",
  stamp text not null,
  -- Not jsonb, which reorders fields and refuses some text that a note can hold.
  data json,
  primary key (user_id, entity, id)
);

-- With statistics, the planner estimates 0 rows for an account newer than the last ANALYZE. It may then choose any
-- index that starts with user_id, and scan the whole account for each key of a push.
alter table records alter column user_id set statistics 0;

create index records_by_seq on records (user_id, seq);
create index records_by_recency on records (user_id, recency, seq);
