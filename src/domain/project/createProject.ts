import type { CollectionRecords } from '../collection';
import { DEFAULT_FLOOR_FINISH, DEFAULT_WALL_FINISH } from '../room/finishes';
import type { Project } from './schema';
import { SINK_MARGIN_MM } from './sinkLayout';

export interface NewProjectInput {
  id: string;
  name: string;
  createdAt: string;
  collection: CollectionRecords;
}

function getDefaultRecordId(records: readonly { id: string; active: boolean }[]): string {
  const record = records.find(candidate => candidate.active) ?? records[0];
  if (!record) {
    throw new Error('collection must have at least one shade and one edge profile');
  }
  return record.id;
}

/** Creates the top alone: no upstand, sink or placed items. */
export function createProject({ id, name, createdAt, collection }: NewProjectInput): Project {
  return {
    id,
    name,
    createdAt,
    updatedAt: createdAt,
    lengthMm: 1200,
    depthMm: 500,
    thicknessMm: 20,
    wallSides: [],
    shadeId: getDefaultRecordId(collection.shades),
    edgeProfileId: getDefaultRecordId(collection.edges),
    edgeSides: ['front'],
    upstandOn: false,
    upstandHeightMm: 100,
    upstandSides: ['back'],
    sinkId: null,
    sinkMount: 'under',
    sinkLeftMm: SINK_MARGIN_MM,
    sinkCount: 1,
    sinkSpacingMm: null,
    sinkFrontSetbackMm: null,
    faucetHolePattern: 'single',
    wallFinishId: DEFAULT_WALL_FINISH.id,
    floorFinishId: DEFAULT_FLOOR_FINISH.id,
    placedItems: [],
  };
}
