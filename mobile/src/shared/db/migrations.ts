/** Step N takes the database from `user_version` N to N + 1. A released step never changes. */
export const MIGRATIONS: readonly string[] = [
    `
    CREATE TABLE documents (
        id TEXT PRIMARY KEY,
        title TEXT NOT NULL,
        foldedTitle TEXT NOT NULL,
        kind TEXT NOT NULL,
        layout TEXT NOT NULL,
        strip INTEGER NOT NULL DEFAULT 0,
        sourceLang TEXT,
        targetLang TEXT NOT NULL,
        filePath TEXT NOT NULL,
        fileNames TEXT NOT NULL,
        thumbnailPath TEXT,
        pageCount INTEGER NOT NULL,
        wordCount INTEGER NOT NULL DEFAULT 0,
        lastPage INTEGER NOT NULL DEFAULT 0,
        lastOffset INTEGER NOT NULL DEFAULT 0,
        progress REAL NOT NULL DEFAULT 0,
        engine TEXT NOT NULL,
        glossaryEnabled INTEGER NOT NULL DEFAULT 0,
        paused INTEGER NOT NULL DEFAULT 0,
        createdAt INTEGER NOT NULL,
        updatedAt INTEGER NOT NULL
    );
    CREATE INDEX documents_by_date ON documents (updatedAt DESC);

    CREATE TABLE chapters (
        id TEXT PRIMARY KEY,
        documentId TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
        "index" INTEGER NOT NULL,
        title TEXT NOT NULL,
        firstPage INTEGER NOT NULL,
        lastPage INTEGER NOT NULL,
        status TEXT NOT NULL DEFAULT 'untranslated',
        namesFound INTEGER NOT NULL DEFAULT 0,
        UNIQUE (documentId, "index")
    );

    CREATE TABLE pages (
        id TEXT PRIMARY KEY,
        documentId TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
        "index" INTEGER NOT NULL,
        chapterId TEXT REFERENCES chapters ON DELETE CASCADE,
        status TEXT NOT NULL DEFAULT 'pending',
        engine TEXT,
        error TEXT,
        read INTEGER NOT NULL DEFAULT 0,
        queued INTEGER NOT NULL DEFAULT 0,
        counted INTEGER NOT NULL DEFAULT 0,
        width REAL NOT NULL DEFAULT 0,
        height REAL NOT NULL DEFAULT 0,
        obstacles TEXT,
        words INTEGER NOT NULL DEFAULT 0,
        UNIQUE (documentId, "index")
    );
    CREATE INDEX pages_by_chapter ON pages (chapterId);
    CREATE INDEX pages_queued ON pages (documentId, "index") WHERE queued;
    CREATE INDEX pages_unsettled ON pages (status) WHERE status IN ('recognizing', 'translating', 'failed');

    CREATE TABLE blocks (
        id INTEGER PRIMARY KEY AUTOINCREMENT,
        pageId TEXT NOT NULL REFERENCES pages ON DELETE CASCADE,
        "order" INTEGER NOT NULL,
        bbox TEXT NOT NULL,
        vertical INTEGER NOT NULL,
        role TEXT NOT NULL,
        sourceText TEXT NOT NULL,
        translatedText TEXT,
        translatedSpans TEXT,
        failed INTEGER NOT NULL DEFAULT 0,
        outdated INTEGER NOT NULL DEFAULT 0,
        speaker TEXT,
        extras TEXT NOT NULL
    );
    CREATE INDEX blocks_by_page ON blocks (pageId, "order");

    CREATE TABLE page_texts (
        documentId TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
        pageIndex INTEGER NOT NULL,
        folded TEXT NOT NULL,
        UNIQUE (documentId, pageIndex)
    );

    CREATE TABLE glossary_entries (
        id INTEGER PRIMARY KEY AUTOINCREMENT,
        documentId TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
        original TEXT NOT NULL,
        gender TEXT NOT NULL,
        spelling TEXT NOT NULL,
        customSpelling TEXT,
        firstChapter INTEGER NOT NULL,
        reviewed INTEGER NOT NULL DEFAULT 0,
        dismissed INTEGER NOT NULL DEFAULT 0,
        extras TEXT NOT NULL,
        UNIQUE (documentId, original)
    );

    CREATE TABLE usage_days (
        date TEXT PRIMARY KEY,
        localPages INTEGER NOT NULL DEFAULT 0,
        localWords INTEGER NOT NULL DEFAULT 0,
        shortcutUses INTEGER NOT NULL DEFAULT 0
    );

    CREATE TABLE language_packs (
        code TEXT PRIMARY KEY,
        downloaded INTEGER NOT NULL,
        sizeMb REAL NOT NULL,
        version TEXT NOT NULL
    );
    `,
];
