export const INITIAL_SCHEMA = [
  `CREATE TABLE category (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL UNIQUE,
    created_at INTEGER NOT NULL
  ) WITHOUT ROWID`,

  `CREATE TABLE collection (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL UNIQUE,
    color TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) WITHOUT ROWID`,

  `CREATE TABLE tag (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL UNIQUE,
    folded_name TEXT NOT NULL,
    created_at INTEGER NOT NULL
  ) WITHOUT ROWID`,

  `CREATE TABLE snippet (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    pinned_at INTEGER,
    updated_at INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    is_favorite INTEGER NOT NULL,
    copy_count INTEGER NOT NULL,
    last_copied_at INTEGER,
    language TEXT NOT NULL,
    category_id TEXT REFERENCES category ON DELETE SET NULL,
    title TEXT NOT NULL,
    preview_code TEXT NOT NULL,
    description TEXT NOT NULL
  )`,
  'CREATE INDEX snippet_by_recency ON snippet (pinned_at, updated_at, id, is_favorite)',
  'CREATE INDEX snippet_by_copies ON snippet (pinned_at, copy_count, last_copied_at, updated_at, id, is_favorite)',
  'CREATE INDEX snippet_by_last_copy ON snippet (last_copied_at) WHERE last_copied_at IS NOT NULL',
  'CREATE INDEX snippet_by_favorite ON snippet (is_favorite) WHERE is_favorite = 1',
  'CREATE INDEX snippet_by_language ON snippet (language)',
  'CREATE INDEX snippet_by_category ON snippet (category_id)',

  `CREATE TABLE snippet_code (
    snippet_row_id INTEGER PRIMARY KEY REFERENCES snippet ON DELETE CASCADE,
    saved_at INTEGER NOT NULL,
    code TEXT NOT NULL
  )`,

  `CREATE TABLE snippet_search (
    snippet_row_id INTEGER PRIMARY KEY REFERENCES snippet ON DELETE CASCADE,
    metadata TEXT GENERATED ALWAYS AS (title || ' ' || tag || ' ' || language || ' ' || description) STORED,
    title TEXT NOT NULL,
    tag TEXT NOT NULL,
    language TEXT NOT NULL,
    description TEXT NOT NULL,
    code TEXT NOT NULL
  )`,

  `CREATE TABLE snippet_version (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    snippet_row_id INTEGER NOT NULL REFERENCES snippet ON DELETE CASCADE,
    saved_at INTEGER NOT NULL,
    code TEXT NOT NULL
  )`,
  'CREATE INDEX snippet_version_by_snippet ON snippet_version (snippet_row_id, saved_at)',
  `CREATE TRIGGER keep_replaced_code AFTER UPDATE OF code ON snippet_code BEGIN
    INSERT INTO snippet_version (snippet_row_id, saved_at, code) VALUES (old.snippet_row_id, old.saved_at, old.code);
  END`,

  `CREATE TABLE snippet_tag (
    snippet_row_id INTEGER NOT NULL REFERENCES snippet ON DELETE CASCADE,
    tag_id TEXT NOT NULL REFERENCES tag ON DELETE CASCADE,
    position INTEGER NOT NULL,
    PRIMARY KEY (snippet_row_id, tag_id)
  ) WITHOUT ROWID`,
  'CREATE INDEX snippet_tag_by_tag ON snippet_tag (tag_id)',

  `CREATE TABLE membership (
    collection_id TEXT NOT NULL REFERENCES collection ON DELETE CASCADE,
    snippet_row_id INTEGER NOT NULL REFERENCES snippet ON DELETE CASCADE,
    added_at INTEGER NOT NULL,
    PRIMARY KEY (collection_id, snippet_row_id)
  ) WITHOUT ROWID`,
  'CREATE INDEX membership_by_snippet ON membership (snippet_row_id)',

  `CREATE TABLE draft (
    snippet_id TEXT REFERENCES snippet (id) ON DELETE CASCADE,
    updated_at INTEGER NOT NULL,
    title TEXT,
    content_json TEXT NOT NULL
  )`,
  // A plain UNIQUE constraint would allow several drafts with a NULL snippet_id.
  "CREATE UNIQUE INDEX draft_by_snippet ON draft (ifnull(snippet_id, ''))",

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    font_size INTEGER NOT NULL,
    accent_color TEXT NOT NULL,
    view_mode TEXT NOT NULL,
    sort_mode TEXT NOT NULL,
    locale TEXT NOT NULL,
    first_launch_at INTEGER NOT NULL,
    last_backup_at INTEGER,
    reminder_dismissed_at INTEGER,
    is_vacuum_pending INTEGER NOT NULL DEFAULT 0
  )`,
];
