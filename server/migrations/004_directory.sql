create table client (
  company_id uuid not null references company,
  id uuid not null,
  kind text not null check (kind in ('shipper', 'consignee', 'carrier')),
  name text not null,
  tax_id text not null,
  address text not null,
  postcode text not null,
  town text not null,
  country text not null,
  lat double precision,
  lng double precision,
  contact_name text,
  contact_phone text,
  archived boolean not null default false,
  version integer not null default 1,
  primary key (company_id, id)
);
call isolate_by_company('client');

create table vehicle (
  company_id uuid not null references company,
  id uuid not null,
  plate text not null,
  trailer_plate text,
  archived boolean not null default false,
  version integer not null default 1,
  primary key (company_id, id)
);
call isolate_by_company('vehicle');
