-- Schedules share one database, so a simulated backup covers one company's rows.
create schema simulation;

create materialized view simulation.company_table as
select relname as table_name from pg_class join pg_attribute on attrelid = pg_class.oid
where relnamespace = 'public'::regnamespace and relkind = 'r' and attname = 'company_id';

create function simulation.dump_company(company uuid) returns jsonb language plpgsql as $$
declare
  target name;
  table_rows jsonb;
  backup jsonb := '{}';
begin
  for target in select table_name from simulation.company_table loop
    execute format('select jsonb_agg(t) from %I t where company_id = $1', target)
    into table_rows using company;
    backup := backup || jsonb_build_object(target, coalesce(table_rows, '[]'));
  end loop;
  return backup;
end $$;

-- The replica role turns off foreign keys and the append-only triggers.
create function simulation.restore_company(company uuid, backup jsonb) returns void
language plpgsql set session_replication_role = replica as $$
declare
  target name;
begin
  for target in select table_name from simulation.company_table loop
    execute format('delete from %I where company_id = $1', target) using company;
    execute format(
      'insert into %1$I overriding system value select * from jsonb_populate_recordset(null::%1$I, $1)',
      target
    ) using backup->target;
  end loop;
end $$;
