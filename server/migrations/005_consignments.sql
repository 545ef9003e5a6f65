create sequence consignment_ordinal;

create table consignment (
  company_id uuid not null references company,
  id uuid not null,
  -- Orders the consignments of one day, by arrival.
  ordinal bigint not null default nextval('consignment_ordinal'),
  -- Not unique: a note recovered after a restore keeps the number that was signed.
  number text not null,
  source text not null check (source in ('panel', 'scan')),
  status text not null
    check (status in ('draft', 'assigned', 'loading', 'in_transit', 'delivered', 'cancelled')),
  terms jsonb compression lz4 not null,
  planned_date date not null,
  timeline jsonb not null,
  cancel_reason text,
  driver_id uuid,
  driver_name text,
  custody jsonb not null,
  amendments jsonb not null,
  flags text[] not null,
  scan_file_id digest,
  -- Also the document's hash, since a file's id is the digest of its bytes.
  pdf_file_id digest check ((pdf_file_id is not null) = (status = 'delivered')),
  deca_file_id digest,
  -- Null once revoked.
  copy_token text,
  deca_token text,
  revision integer not null,
  version integer not null,
  updated_at instant not null,
  -- When the server learnt of the delivery or cancellation.
  ended_at timestamptz,
  chain_sequence integer not null,
  chain_hash digest not null,
  primary key (company_id, id),
  foreign key (company_id, driver_id) references app_user,
  foreign key (company_id, scan_file_id) references file,
  foreign key (company_id, pdf_file_id) references file,
  foreign key (company_id, deca_file_id) references file
);
create index consignment_by_date on consignment (company_id, planned_date, ordinal);
create index consignment_by_status on consignment (company_id, status, planned_date, ordinal);
create index consignment_by_driver on consignment (company_id, driver_id, planned_date, ordinal);
create index consignment_flagged on consignment (company_id, planned_date, ordinal) where flags <> '{}';
call isolate_by_company('consignment');

create trigger never_removed before delete or truncate on consignment
execute function refuse_change();

-- A row without the columns that are no part of the document.
create function document_of(c consignment) returns jsonb language sql stable
return to_jsonb(c) - array[
  'flags', 'custody', 'version', 'updated_at', 'chain_sequence', 'chain_hash',
  'copy_token', 'deca_token', 'deca_file_id'
];

create trigger delivered_is_final before update on consignment for each row
when (old.status = 'delivered' and document_of(old) <> document_of(new))
execute function refuse_change();

create table consignment_counter (
  company_id uuid not null references company,
  year integer not null,
  last_serial integer not null,
  primary key (company_id, year)
);
call isolate_by_company('consignment_counter');

create table signature (
  company_id uuid not null,
  consignment_id uuid not null,
  id uuid not null,
  ordinal integer not null,
  entry jsonb not null,
  primary key (company_id, consignment_id, id),
  foreign key (company_id, consignment_id) references consignment
);
call isolate_by_company('signature');
call make_append_only('signature');

create table reservation (
  like signature including all,
  foreign key (company_id, consignment_id) references consignment
);
call isolate_by_company('reservation');
call make_append_only('reservation');

create table audit_event (
  company_id uuid not null,
  consignment_id uuid not null,
  sequence integer not null,
  id uuid not null,
  user_id uuid,
  action text not null,
  at instant not null,
  received_at instant not null,
  payload jsonb compression lz4 not null,
  payload_hash digest not null,
  previous_hash digest,
  hash digest not null,
  primary key (company_id, consignment_id, sequence),
  foreign key (company_id, consignment_id) references consignment,
  foreign key (company_id, user_id) references app_user
);
call isolate_by_company('audit_event');
call make_append_only('audit_event');

-- Every file that a consignment or its audit trail names. Who reads the one reads the other.
create table attachment (
  company_id uuid not null,
  file_id digest not null,
  consignment_id uuid not null,
  primary key (company_id, file_id, consignment_id),
  foreign key (company_id, file_id) references file,
  foreign key (company_id, consignment_id) references consignment
);
call isolate_by_company('attachment');
call make_append_only('attachment');

-- Leads from a token to its company. The consignment says whether the token still stands.
create table public_link (
  token text collate "C" primary key,
  company_id uuid not null,
  consignment_id uuid not null,
  foreign key (company_id, consignment_id) references consignment initially deferred
);
call isolate_by_company('public_link');
create policy bearer on public_link for select
using (token = current_setting('arriero.link_token', true));

create function follow_link(link_token text) returns setof public_link language sql as $$
  select set_config('arriero.link_token', link_token, true);
  select * from public_link where token = link_token;
$$;

-- Filed by month, so that a search reads one month's matches however long the history is.
create table search_key (
  company_id uuid not null,
  month date not null,
  key text collate "C" not null,
  planned_date date not null,
  ordinal bigint not null,
  primary key (company_id, month, key, planned_date, ordinal)
);
call isolate_by_company('search_key');

create function month_of(day date) returns date language sql immutable
return date_trunc('month', day::timestamp)::date;

-- The months of a date range, latest first. It returns dates so that callers need no cast:
-- under row-level security, a condition that casts a column is not used as an index condition.
create function list_months(first_date date, last_date date)
returns table (start date, next_start date) language sql immutable as $$
  select month::date, (month + '1 month')::date
  from generate_series(month_of(last_date)::timestamp, month_of(first_date), '-1 month') month
$$;

create view stored_consignment with (security_invoker) as
select company_id, id, json_build_object(
  'terms', terms,
  'copyToken', copy_token,
  'decaToken', deca_token,
  'head', json_build_object('sequence', chain_sequence, 'hash', chain_hash),
  'state', json_build_object(
    'id', id, 'companyId', company_id, 'number', number, 'source', source, 'status', status,
    'timeline', timeline, 'cancelReason', cancel_reason, 'driverId', driver_id,
    'driverName', driver_name, 'custody', custody, 'amendments', amendments, 'flags', flags,
    'scanFileId', scan_file_id, 'pdfFileId', pdf_file_id, 'docHash', pdf_file_id,
    'decaFileId', deca_file_id, 'revision', revision, 'version', version, 'updatedAt', updated_at,
    'signatures', array(
      select entry from signature s
      where (s.company_id, s.consignment_id) = (c.company_id, c.id) order by s.ordinal
    ),
    'reservationEntries', array(
      select entry from reservation r
      where (r.company_id, r.consignment_id) = (c.company_id, c.id) order by r.ordinal
    )
  )
) as record
from consignment c;
