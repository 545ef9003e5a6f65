create table expense (
  company_id uuid not null,
  id uuid not null,
  driver_id uuid not null,
  -- No foreign key: a receipt does not wait for a scanned note that is still on the phone.
  consignment_id uuid,
  type text not null check (type in ('fuel', 'toll', 'meal')),
  amount_cents integer not null,
  currency text not null check (currency = 'EUR'),
  litres double precision,
  date date not null,
  receipt_file_id digest not null,
  primary key (company_id, id),
  foreign key (company_id, driver_id) references app_user,
  foreign key (company_id, receipt_file_id) references file
);
create index on expense (company_id, date, id);
create index on expense (company_id, driver_id, date, id);
create index on expense (company_id, receipt_file_id);
call isolate_by_company('expense');

-- Keeps an upload that was already under way from bringing a deleted expense back.
create table deleted_expense (
  company_id uuid not null,
  driver_id uuid not null,
  id uuid not null,
  primary key (company_id, driver_id, id),
  foreign key (company_id, driver_id) references app_user
);
call isolate_by_company('deleted_expense');
