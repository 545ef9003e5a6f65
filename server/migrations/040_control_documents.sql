create table deca_version (
  company_id uuid not null,
  consignment_id uuid not null,
  number integer not null,
  file_id digest not null,
  content jsonb not null,
  -- The last audit event that it takes into account.
  chain_sequence integer not null,
  primary key (company_id, consignment_id, number),
  foreign key (company_id, consignment_id) references consignment,
  foreign key (company_id, file_id) references file
);
call isolate_by_company('deca_version');
call make_append_only('deca_version');

-- Consignments whose control document may be out of date. A row commits with the change behind it.
create table deca_job (
  id bigint generated always as identity primary key,
  company_id uuid not null,
  consignment_id uuid not null,
  -- Moved on by whoever takes the job, so that it comes round again if they fail or die.
  not_before timestamptz not null default now(),
  foreign key (company_id, consignment_id) references consignment
);
call isolate_by_company('deca_job');
-- The worker takes a job before it knows whose it is.
create policy worker on deca_job using (current_company() is null);

create function queue_deca_job() returns trigger language plpgsql as $$
begin
  insert into deca_job (company_id, consignment_id) values (new.company_id, new.id);
  return null;
end $$;

create trigger deca_on_creation after insert on consignment for each row
when (new.status <> 'draft')
execute function queue_deca_job();

create trigger deca_on_change after update on consignment for each row
when (new.status <> 'draft' and (
  old.status = 'draft'
  or new.revision <> old.revision
  or new.deca_token <> old.deca_token
  or (new.status = 'cancelled' and old.status <> 'cancelled')
))
execute function queue_deca_job();
