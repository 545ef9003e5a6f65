/**
 * Each runs once, in order. Phones update with work pending, so a released one is never edited.
 * A `record_id` is the id of a consignment, an expense or a note, or 'savedSignature'.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE consignment (
    id TEXT PRIMARY KEY,
    shelf TEXT NOT NULL CHECK (shelf IN ('open', 'history', 'withdrawn')),
    hold TEXT NOT NULL CHECK (hold IN ('held', 'disputed', 'withdrawn')),
    notice TEXT,
    number TEXT NOT NULL,
    planned_date TEXT NOT NULL,
    server_updated_at INTEGER,
    search_text TEXT NOT NULL,
    shown TEXT NOT NULL,
    server_copy TEXT
  );
  CREATE INDEX consignment_shelf ON consignment (shelf, planned_date, number, search_text);
  CREATE INDEX consignment_noticed ON consignment (notice) WHERE notice IS NOT NULL;
  CREATE INDEX consignment_disputed ON consignment (hold) WHERE hold = 'disputed';
  CREATE INDEX consignment_age ON consignment (server_updated_at);

  CREATE TABLE journal (
    id TEXT PRIMARY KEY,
    record_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    server_version INTEGER,
    item TEXT NOT NULL,
    UNIQUE (record_id, position)
  );

  CREATE TABLE outbox (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    record_id TEXT NOT NULL,
    entity TEXT NOT NULL,
    op TEXT NOT NULL,
    version INTEGER NOT NULL,
    dispatched INTEGER NOT NULL DEFAULT 0,
    attempts INTEGER NOT NULL DEFAULT 0,
    last_tried_at TEXT,
    last_error TEXT,
    refusal TEXT,
    payload TEXT NOT NULL
  );
  CREATE INDEX outbox_record ON outbox (record_id);

  CREATE TABLE unconfirmed (record_id TEXT PRIMARY KEY);

  CREATE TABLE file (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    size INTEGER NOT NULL,
    uploaded INTEGER NOT NULL DEFAULT 0,
    stored_at INTEGER NOT NULL
  );
  CREATE TABLE file_use (
    record_id TEXT NOT NULL,
    file_id TEXT NOT NULL,
    PRIMARY KEY (record_id, file_id)
  );
  CREATE TABLE download (file_id TEXT PRIMARY KEY);

  CREATE TABLE expense (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    on_server INTEGER NOT NULL,
    entry TEXT NOT NULL
  );

  CREATE TABLE position (
    sequence INTEGER PRIMARY KEY,
    consignment_id TEXT NOT NULL,
    content TEXT NOT NULL
  );

  CREATE TABLE directory (id TEXT PRIMARY KEY, kind TEXT NOT NULL, content TEXT NOT NULL);

  CREATE TABLE signer (
    record_id TEXT NOT NULL,
    site TEXT NOT NULL,
    name TEXT NOT NULL,
    id_doc TEXT,
    signed_at INTEGER NOT NULL,
    PRIMARY KEY (record_id, site, name)
  );
  CREATE INDEX signer_site ON signer (site, signed_at);

  CREATE TABLE key_value (key TEXT PRIMARY KEY, value TEXT NOT NULL)
  `,
];
