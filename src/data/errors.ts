export class SnippetNotFoundError extends Error {
  constructor(readonly snippetId: string) {
    super(`No snippet has id ${snippetId}`);
  }
}

/** A later release wrote the database. The file has not been modified. */
export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database schema version ${storedVersion} is newer than the supported version ${supportedVersion}`);
  }
}
