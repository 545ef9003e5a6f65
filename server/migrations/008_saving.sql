-- A restored counter is behind the numbers that phones bring back.
create function move_counter_past(company uuid, number text) returns void language sql as $$
  insert into consignment_counter as counter
  select company, part[1]::integer, part[2]::integer
  from regexp_matches(number, '^([0-9]{4})-([0-9]{1,8})$') part
  on conflict (company_id, year) do update
  set last_serial = greatest(counter.last_serial, excluded.last_serial)
$$;

-- Null if the token leads to another consignment: the link is lost, and the signed work is not.
create function claim_link(c consignment, link_token text) returns text language plpgsql as $$
begin
  insert into public_link values (link_token, c.company_id, c.id) on conflict do nothing;
  return case when found then link_token end;
end $$;

-- Writes what the rules decided, in one round trip. src/consignments/write.ts builds `writes`.
create function save_consignments(company uuid, writes jsonb) returns void language plpgsql as $$
declare
  write jsonb;
  saved consignment;
  former_date date;
begin
  for write in select jsonb_array_elements(writes) loop
    saved := jsonb_populate_record(null::consignment, write->'row');

    if write ? 'readSequence' then
      update consignment c set
        status = saved.status, terms = coalesce(saved.terms, c.terms),
        planned_date = saved.planned_date, timeline = saved.timeline,
        cancel_reason = saved.cancel_reason, driver_id = saved.driver_id,
        driver_name = saved.driver_name, custody = saved.custody, amendments = saved.amendments,
        flags = saved.flags, pdf_file_id = saved.pdf_file_id, deca_file_id = saved.deca_file_id,
        revision = saved.revision, version = saved.version, updated_at = saved.updated_at,
        ended_at = coalesce(c.ended_at, saved.ended_at),
        chain_sequence = saved.chain_sequence, chain_hash = saved.chain_hash
      where (c.company_id, c.id) = (company, saved.id)
        and c.chain_sequence = (write->'readSequence')::integer
      returning c.ordinal into saved.ordinal;
      if not found then
        raise serialization_failure using message = 'The consignment changed after it was read';
      end if;
    else
      saved.ordinal := nextval('consignment_ordinal');
      saved.copy_token := claim_link(saved, saved.copy_token);
      saved.deca_token := claim_link(saved, saved.deca_token);
      insert into consignment select saved.* on conflict do nothing;
      if not found then
        raise serialization_failure using message = 'The consignment was created meanwhile';
      end if;
      if 'recovered_from_phone' = any(saved.flags) then
        perform move_counter_past(company, saved.number);
      end if;
    end if;

    if write ? 'searchKeys' then
      former_date := write->>'formerDate';
      if former_date is not null then
        delete from search_key
        where (company_id, month, ordinal) = (company, month_of(former_date), saved.ordinal);
      end if;
      insert into search_key
      select company, month_of(saved.planned_date), key, saved.planned_date, saved.ordinal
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
