-- A moment as it was written, with its UTC offset. It stays text because hashes cover it.
create domain instant as text;

-- A SHA-256 in hex.
create domain digest as text collate "C";

-- Until the transaction ends, only this company's rows exist.
create function enter_company(company uuid) returns text language sql
return set_config('arriero.company', company::text, true);

-- The setting is '' rather than null once a transaction has used it.
create function current_company() returns uuid language sql stable
return nullif(current_setting('arriero.company', true), '')::uuid;

-- Every table that holds a company's data goes through this.
create procedure isolate_by_company(target regclass, owner_column name default 'company_id')
language plpgsql as $$
begin
  execute format('alter table %s enable row level security, force row level security', target);
  execute format('create policy own_company on %s using (%I = current_company())', target, owner_column);
end $$;

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% on % is refused: the record is permanent', tg_op, tg_table_name
    using errcode = 'restrict_violation';
end $$;

create procedure make_append_only(target regclass) language plpgsql as $$
begin
  execute format(
    'create trigger append_only before update or delete or truncate on %s execute function refuse_change()',
    target
  );
end $$;
