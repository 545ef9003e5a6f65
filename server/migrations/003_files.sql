create table file (
  company_id uuid not null references company,
  -- The digest of the bytes.
  id digest not null,
  type text not null check (type in ('image/png', 'image/jpeg', 'application/pdf')),
  bytes bytea not null,
  created_at timestamptz not null default now(),
  primary key (company_id, id)
);
-- All three types are compressed already.
alter table file alter bytes set storage external;
call isolate_by_company('file');
call make_append_only('file');

-- Who has shown that they hold a file's bytes, and so may attach it.
create table upload (
  company_id uuid not null,
  user_id uuid not null,
  file_id digest not null,
  -- It is, or once was, this user's saved signature.
  saved_signature boolean not null default false,
  primary key (company_id, user_id, file_id),
  foreign key (company_id, user_id) references app_user,
  foreign key (company_id, file_id) references file
);
call isolate_by_company('upload');

alter table app_user add foreign key (company_id, saved_signature_file_id) references file;
