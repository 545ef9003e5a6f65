create table note (
  company_id uuid not null,
  consignment_id uuid not null,
  id uuid not null,
  author_id uuid not null,
  -- Null once deleted. The row stays, so that a replayed request cannot bring the note back.
  text text,
  created_at timestamptz not null default now(),
  edited_at timestamptz,
  edit_ids uuid[] not null default '{}',
  primary key (company_id, consignment_id, id),
  foreign key (company_id, consignment_id) references consignment,
  foreign key (company_id, author_id) references app_user
);
call isolate_by_company('note');
