-- One row for each record and each audience that follows it. A write clears `seq`, and the next
-- reader numbers the row after that write has committed, so no cursor can pass a late commit.
create table change (
  company_id uuid not null,
  -- 'office', 'drivers' or a user's id.
  audience text collate "C" not null,
  entity text collate "C" not null,
  id uuid not null,
  seq bigint,
  -- From then on a full pull leaves it out.
  expires_at timestamptz not null,
  primary key (company_id, id, audience, entity)
);
create index change_in_order on change (company_id, audience, seq) where seq is not null;
create index change_unexpired on change (company_id, audience, expires_at) where seq is not null;
create index change_unnumbered on change (company_id) where seq is null;
call isolate_by_company('change');

create sequence change_seq cache 1;

-- Rows are locked in one order, so that two writers cannot deadlock on them.
create function record_changes(company uuid, changes jsonb) returns void language plpgsql as $$
begin
  insert into change (company_id, audience, entity, id, expires_at)
  select company, audience, entity, id, coalesce("expiresAt", 'infinity')
  from jsonb_to_recordset(changes) as (audience text, entity text, id uuid, "expiresAt" timestamptz)
  order by id, audience
  on conflict (company_id, id, audience, entity) do update
  set seq = null, expires_at = excluded.expires_at
  where change.seq is not null or change.expires_at <> excluded.expires_at;
end $$;
