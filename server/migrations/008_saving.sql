-- Writes what the rules decided, in one round trip. src/consignments/write.ts builds `writes`.
create function save_consignments(company uuid, writes jsonb) returns void language plpgsql as $$
declare
  write jsonb;
  saved consignment;
  former_date date;
begin
  for write in select jsonb_array_elements(writes) loop
    saved := jsonb_populate_record(null::consignment, write->'row');

    if write ? 'readVersion' then
      update consignment c set
        status = saved.status, terms = coalesce(saved.terms, c.terms),
        planned_date = saved.planned_date, timeline = saved.timeline,
        cancel_reason = saved.cancel_reason, driver_id = saved.driver_id,
        driver_name = saved.driver_name, custody = saved.custody, amendments = saved.amendments,
        flags = saved.flags, pdf_file_id = saved.pdf_file_id, deca_file_id = saved.deca_file_id,
        revision = saved.revision, version = saved.version, updated_at = saved.updated_at,
        ended_at = coalesce(c.ended_at, saved.ended_at),
        chain_sequence = saved.chain_sequence, chain_hash = saved.chain_hash
      where (c.company_id, c.id) = (company, saved.id) and c.version = (write->'readVersion')::integer;
      if not found then
        raise serialization_failure using message = 'The consignment changed after it was read';
      end if;
    else
      insert into consignment select saved.*;
      insert into public_link
      select token, company, saved.id from unnest(array[saved.copy_token, saved.deca_token]) token
      where token is not null;
    end if;

    if write ? 'searchKeys' then
      former_date := write->>'formerDate';
      if former_date is not null then
        delete from search_key
        where (company_id, month, consignment_id) = (company, month_of(former_date), saved.id);
      end if;
      insert into search_key
      select company, month_of(saved.planned_date), key, saved.planned_date, saved.id
      from jsonb_array_elements_text(write->'searchKeys') key;
    end if;

    if write->'signatures' <> '[]' then
      insert into signature
      select company, saved.id, (entry->>'id')::uuid, ordinal, entry
      from jsonb_to_recordset(write->'signatures') as (ordinal integer, entry jsonb);
    end if;

    if write->'reservations' <> '[]' then
      insert into reservation
      select company, saved.id, (entry->>'id')::uuid, ordinal, entry
      from jsonb_to_recordset(write->'reservations') as (ordinal integer, entry jsonb);
    end if;

    if write->'fileIds' <> '[]' then
      insert into attachment
      select company, file_id, saved.id from jsonb_array_elements_text(write->'fileIds') file_id
      on conflict do nothing;
    end if;

    insert into audit_event
    select company, saved.id, event.*
    from jsonb_to_recordset(write->'events') as event (
      sequence integer, id uuid, "userId" uuid, action text, at text, "receivedAt" text,
      payload jsonb, "payloadHash" text, "previousHash" text, hash text
    );

    perform record_changes(company, write->'changes');
  end loop;
end $$;
