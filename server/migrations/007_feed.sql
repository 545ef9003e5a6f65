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
create index change_unexpired on change (company_id, audience, expires_at);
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

create function number_changes(company uuid) returns void language plpgsql as $$
begin
  if not exists (select from change where company_id = company and seq is null) then
    return;
  end if;
  -- One numbering at a time, or a higher number could become visible before a lower one.
  perform pg_advisory_xact_lock(hashtextextended(company::text, 0));
  update change set seq = nextval('change_seq')
  where ctid = any (array(
    select ctid from change where company_id = company and seq is null for update skip locked
  ));
end $$;

-- Changes with any kind of restore, after which old cursors mean nothing.
create function feed_epoch() returns text language sql stable as $$
  select concat_ws(' ', oid, 'change'::regclass::oid, extract(epoch from pg_postmaster_start_time()))
  from pg_database where datname = current_database()
$$;

-- Up to `backlog_end` only unexpired rows count. Null starts a full pull, whose backlog ends now.
create function read_feed(
  company uuid, audiences text[], after bigint, backlog_end bigint, page_size integer
) returns json language plpgsql as $$
declare
  head bigint;
begin
  perform enter_company(company);
  perform number_changes(company);
  select coalesce(max(seq), 0) into head from unnest(audiences) followed, lateral (
    select seq from change where (company_id, audience) = (company, followed) and seq is not null
    order by seq desc limit 1
  ) newest;
  backlog_end := coalesce(backlog_end, head);

  return json_build_object('epoch', feed_epoch(), 'head', head, 'changes', array(
    -- Found by expiry rather than by number, so that old history is never walked.
    with backlog as materialized (
      select seq, entity, id from change
      where company_id = company and audience = any(audiences) and expires_at > now()
        and after < backlog_end
    )
    select row_to_json(page) from (
      select * from backlog where seq > after and seq <= backlog_end
      union all
      select news.* from unnest(audiences) followed, lateral (
        select seq, entity, id from change
        where (company_id, audience) = (company, followed) and seq > greatest(after, backlog_end)
        order by seq limit page_size
      ) news
    ) page
    order by seq limit page_size
  ));
end $$;
