import type { Repository } from '../../../data/repository';
import type { DocumentPicker, FileSystem, ShareSheet } from '../../../platform/services';

export interface ImportServices {
  repository: Repository;
  fileSystem: FileSystem;
  documentPicker: Pick<DocumentPicker, 'copyToCache'>;
}

export interface ExportServices {
  repository: Repository;
  fileSystem: FileSystem;
  documentPicker: Pick<DocumentPicker, 'saveFile'>;
  shareSheet: ShareSheet;
}
