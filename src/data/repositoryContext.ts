import type { Database } from './database';
import type { SecureDeleter } from './secureDeleter';
import type { TitleOrder } from './snippets/titleOrder';

/** The state that the parts of one repository share. */
export interface RepositoryContext {
  database: Database;
  secureDeleter: SecureDeleter;
  titleOrder: TitleOrder;
  /** The target of each tag merged since launch, by source id, so that Undo can follow a merge. */
  mergedTagIds: Map<string, string>;
}
