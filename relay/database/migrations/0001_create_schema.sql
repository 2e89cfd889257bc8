-- Up Migration

create table subscriptions (
  id bigint generated always as identity primary key,
  token text collate "C" not null unique,
  platform text not null generated always as (split_part(token, ':', 1)) stored,
  -- ZoneCodes[] as JSON.
  zones text collate "C" not null,
  last_seen_on date not null default current_date
);

-- Finds the subscribers of a zone key, such as 'county:OKC143', in id order.
create table subscription_zones (
  zone_key text collate "C" not null,
  subscription_id bigint not null references subscriptions on delete cascade,
  primary key (zone_key, subscription_id)
);
create index subscription_zones_subscription_id_index on subscription_zones (subscription_id);

-- The new and changed subscriptions that are still to be checked against the active alerts.
-- subscription_id is not unique, so that a change during a check adds a row for another check.
create table subscription_changes (
  id bigint generated always as identity primary key,
  subscription_id bigint not null,
  created_at timestamptz not null default now()
);

-- subscription_id is no foreign key, whose check would lock and rewrite each subscription of a fan-out.
create table notification_records (
  subscription_id bigint primary key,
  expires_at timestamptz not null,
  -- NotificationRecord[] as JSON.
  records text collate "C" not null
);

-- Has exactly one row.
create table relay_state (
  last_poll_at timestamptz not null default 'epoch',
  last_successful_poll_at timestamptz,
  -- Null unless a fan-out is in progress.
  fan_out_started_at timestamptz,
  -- Alert[] as JSON. The type jsonb would reject a NUL character in an alert's text.
  alerts text not null default '[]'
);
-- Compression would delay each fan-out, which starts after this column is written.
alter table relay_state alter column alerts set storage external;
insert into relay_state default values;

-- The platforms on which a push has failed and none has been accepted since.
create table failing_platforms (
  platform text primary key,
  first_failure_at timestamptz not null default now()
);
