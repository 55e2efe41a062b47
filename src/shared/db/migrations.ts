const VERSION_1 = [
  `CREATE TABLE chats (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    emoji TEXT NOT NULL,
    color TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    sort_order INTEGER NOT NULL,
    pin_count INTEGER NOT NULL DEFAULT 0
  ) STRICT`,

  `CREATE TABLE messages (
    sort_key INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    chat_id TEXT NOT NULL REFERENCES chats (id) ON DELETE CASCADE,
    created_at INTEGER NOT NULL,
    edited_at INTEGER,
    reply_to_id TEXT REFERENCES messages (id) ON DELETE SET NULL,
    pinned_at INTEGER,
    deleted INTEGER NOT NULL DEFAULT 0,
    link_url TEXT,
    summary TEXT,
    body TEXT NOT NULL DEFAULT ''
  ) STRICT`,
  'CREATE INDEX messages_by_chat ON messages (chat_id, deleted)',
  'CREATE INDEX messages_by_parent ON messages (reply_to_id) WHERE reply_to_id IS NOT NULL',
  'CREATE INDEX messages_by_pin ON messages (chat_id, pinned_at) WHERE pinned_at IS NOT NULL',
  'CREATE INDEX messages_by_link ON messages (link_url) WHERE link_url IS NOT NULL',

  `CREATE TABLE checklist_items (
    message_id TEXT NOT NULL REFERENCES messages (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    done INTEGER NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (message_id, position)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE drafts (
    chat_id TEXT PRIMARY KEY REFERENCES chats (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    reply_to_id TEXT,
    edit_message_id TEXT,
    edit_text TEXT
  ) STRICT`,

  `CREATE TABLE attachments (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    message_id TEXT REFERENCES messages (id) ON DELETE CASCADE,
    draft_chat_id TEXT REFERENCES chats (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('image', 'video', 'audio', 'file')),
    path TEXT NOT NULL,
    thumbnail_path TEXT,
    file_name TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    duration_ms INTEGER,
    width INTEGER,
    height INTEGER,
    waveform TEXT,
    CHECK ((message_id IS NULL) <> (draft_chat_id IS NULL))
  ) STRICT`,
  'CREATE INDEX attachments_by_message ON attachments (message_id)',
  'CREATE INDEX attachments_by_draft ON attachments (draft_chat_id) WHERE draft_chat_id IS NOT NULL',
  'CREATE TABLE unowned_files (path TEXT PRIMARY KEY) STRICT, WITHOUT ROWID',
  'CREATE TABLE storage_usage (attachment_bytes INTEGER NOT NULL) STRICT',
  'INSERT INTO storage_usage VALUES (0)',

  `CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    message_id TEXT NOT NULL UNIQUE REFERENCES messages (id) ON DELETE CASCADE,
    fire_at INTEGER NOT NULL,
    notification_id TEXT NOT NULL UNIQUE,
    state TEXT NOT NULL CHECK (state IN ('scheduled', 'fired', 'cancelled')),
    armed INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX reminders_by_state ON reminders (state, fire_at)',
  `CREATE INDEX reminders_to_notify ON reminders (fire_at)
    WHERE state = 'scheduled' OR (state = 'fired' AND armed = 0)`,

  `CREATE TABLE link_previews (
    url TEXT PRIMARY KEY,
    title TEXT,
    description TEXT,
    image_url TEXT,
    fetched_at INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('ok', 'failed'))
  ) STRICT`,

  `CREATE TABLE search_texts (
    sort_key INTEGER PRIMARY KEY REFERENCES messages (sort_key) ON DELETE CASCADE,
    folded TEXT NOT NULL,
    hit TEXT NOT NULL
  ) STRICT`,
  `CREATE VIRTUAL TABLE search_index USING fts5 (
    tokens, tokenize = 'ascii', detail = none, content = '', contentless_delete = 1
  )`,
  // A newest-first walk decodes each index page whole, so smaller pages start it faster.
  "INSERT INTO search_index (search_index, rank) VALUES ('pgsz', 1000)",

  `CREATE TRIGGER after_search_text_delete AFTER DELETE ON search_texts BEGIN
    DELETE FROM search_index WHERE rowid = old.sort_key;
  END`,
  `CREATE TRIGGER after_attachment_insert AFTER INSERT ON attachments BEGIN
    DELETE FROM unowned_files WHERE path IN (new.path, new.thumbnail_path);
    UPDATE storage_usage SET attachment_bytes = attachment_bytes + new.size_bytes;
  END`,
  `CREATE TRIGGER after_attachment_delete AFTER DELETE ON attachments BEGIN
    INSERT INTO unowned_files VALUES (old.path);
    INSERT INTO unowned_files SELECT old.thumbnail_path WHERE old.thumbnail_path IS NOT NULL;
    UPDATE storage_usage SET attachment_bytes = attachment_bytes - old.size_bytes;
  END`,
  `CREATE TRIGGER after_pinned_insert AFTER INSERT ON messages WHEN new.pinned_at IS NOT NULL BEGIN
    UPDATE chats SET pin_count = pin_count + 1 WHERE id = new.chat_id;
  END`,
  `CREATE TRIGGER after_pin_update AFTER UPDATE OF pinned_at, chat_id ON messages BEGIN
    UPDATE chats SET pin_count = pin_count - 1 WHERE id = old.chat_id AND old.pinned_at IS NOT NULL;
    UPDATE chats SET pin_count = pin_count + 1 WHERE id = new.chat_id AND new.pinned_at IS NOT NULL;
  END`,
  `CREATE TRIGGER after_pinned_delete AFTER DELETE ON messages WHEN old.pinned_at IS NOT NULL BEGIN
    UPDATE chats SET pin_count = pin_count - 1 WHERE id = old.chat_id;
  END`,
  `CREATE TRIGGER after_link_update AFTER UPDATE OF link_url ON messages
    WHEN old.link_url IS NOT NULL BEGIN
    DELETE FROM link_previews WHERE url = old.link_url
      AND NOT EXISTS (SELECT 1 FROM messages WHERE link_url = old.link_url);
  END`,
  `CREATE TRIGGER after_link_delete AFTER DELETE ON messages WHEN old.link_url IS NOT NULL BEGIN
    DELETE FROM link_previews WHERE url = old.link_url
      AND NOT EXISTS (SELECT 1 FROM messages WHERE link_url = old.link_url);
  END`,
];

/** Append-only: the entry at index N takes `user_version` from N to N + 1. */
export const MIGRATIONS: string[][] = [VERSION_1];
