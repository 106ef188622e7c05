import {
  findRecord,
  type CollectionRecords,
  type EdgeProfile,
  type Shade,
  type SinkModel,
} from '../collection';
import type { Project } from './schema';
import { isSinkPlacementValid } from './sinkLayout';

export const SINK_DOES_NOT_FIT_MESSAGE = 'Sink does not fit this top';

/** A record is undefined when the collection lacks its id; `sinkModel` also without a sink. */
export interface ProjectRecords {
  shade: Shade | undefined;
  edgeProfile: EdgeProfile | undefined;
  sinkModel: SinkModel | undefined;
}

export function findProjectRecords(
  project: Project,
  collection: CollectionRecords,
): ProjectRecords {
  return {
    shade: findRecord(collection.shades, project.shadeId),
    edgeProfile: findRecord(collection.edges, project.edgeProfileId),
    sinkModel: findRecord(collection.sinks, project.sinkId),
  };
}

/** Returns the reason why the project cannot be exported or sent, or null. */
export function getBlockingMessage(project: Project, collection: CollectionRecords): string | null {
  const { shade, edgeProfile, sinkModel } = findProjectRecords(project, collection);
  if (!shade) {
    return 'Shade is not in the collection';
  }
  if (!edgeProfile) {
    return 'Edge is not in the collection';
  }
  if (project.sinkId === null) {
    return null;
  }
  if (!sinkModel) {
    return 'Sink is not in the collection';
  }
  return isSinkPlacementValid(project, sinkModel) ? null : SINK_DOES_NOT_FIT_MESSAGE;
}

export function getDiscontinuedMessages(project: Project, collection: CollectionRecords): string[] {
  const { shade, edgeProfile, sinkModel } = findProjectRecords(project, collection);
  return Object.entries({ Shade: shade, Sink: sinkModel, Edge: edgeProfile })
    .filter(([, record]) => record?.active === false)
    .map(([label]) => `${label} discontinued`);
}
