-- The answer that an outbox item got, stored by the transaction that applied it.
create table receipt (
  company_id uuid not null,
  user_id uuid not null,
  id uuid not null,
  result jsonb not null,
  primary key (company_id, user_id, id)
);
call isolate_by_company('receipt');

-- All that is needed to judge a batch of outbox items, from one snapshot.
create function read_sync_state(
  company uuid, driver uuid, item_ids uuid[], consignment_ids uuid[], file_ids text[]
) returns json language plpgsql as $$
begin
  perform enter_company(company);
  return json_build_object(
    'receipts', array(
      select result from receipt
      where (company_id, user_id) = (company, driver) and id = any(item_ids)
    ),
    'consignments', array(
      select record from stored_consignment where company_id = company and id = any(consignment_ids)
    ),
    'files', array(
      select json_build_object(
        'id', file_id,
        'savedSignature', saved_signature,
        'type', (select type from file f where (f.company_id, f.id) = (company, file_id))
      )
      from upload where (company_id, user_id) = (company, driver) and file_id = any(file_ids)
    )
  );
end $$;

create function save_steps(company uuid, driver uuid, writes jsonb, results jsonb)
returns void language plpgsql as $$
begin
  perform enter_company(company);
  perform save_consignments(company, writes);
  insert into receipt
  select company, driver, (result->>'id')::uuid, result from jsonb_array_elements(results) result
  on conflict (company_id, user_id, id) do update set result = excluded.result
  where receipt.result->>'outcome' = 'refused';
end $$;
