import type { CollectionRecords } from '../collection';
import { getBlockingMessage, type Project } from '../project';

/** A blocked project would be exported without its sink, so exporting it is an error. */
export function assertProjectIsUnblocked(project: Project, collection: CollectionRecords): void {
  const blockingMessage = getBlockingMessage(project, collection);
  if (blockingMessage !== null) {
    throw new Error(`project must not be blocked, got "${blockingMessage}"`);
  }
}
