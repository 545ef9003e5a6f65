-- The server forgets each idempotency key as it stores it, so it treats every replay as new.
create function delete_receipt() returns trigger language plpgsql as $$
begin
  delete from receipt where (company_id, user_id, id) = (new.company_id, new.user_id, new.id);
  return null;
end $$;

create trigger delete_receipt after insert on receipt for each row execute function delete_receipt();
