import type { CollectionRecords, SinkMount } from '../collection';
import type { DisplayUnit } from '../length';
import type { EndSide, FaucetHolePattern, Project, UpstandSide } from '../project';
import type { InteriorModelId } from '../room/interiorModels';

export type TopEdit =
  | { type: 'setLength'; valueMm: number }
  | { type: 'setDepth'; valueMm: number }
  | { type: 'setThickness'; valueMm: number }
  | { type: 'setOpening'; valueMm: number }
  | { type: 'setWallSide'; side: EndSide; isOn: boolean }
  | { type: 'setEdgeSide'; side: EndSide; isOn: boolean }
  | { type: 'setEdgeProfile'; edgeProfileId: string }
  | { type: 'setUpstandOn'; isOn: boolean }
  | { type: 'setUpstandHeight'; valueMm: number }
  | { type: 'setUpstandSide'; side: UpstandSide; isOn: boolean }
  | { type: 'setShade'; shadeId: string }
  | { type: 'setFinish'; kind: 'wall' | 'floor'; finishId: string };

export type SinkEdit =
  | { type: 'setSinkMount'; mount: SinkMount }
  | { type: 'setSinkOffset'; side: EndSide; valueMm: number }
  | { type: 'centerSinks' }
  | { type: 'setSinkCount'; count: number }
  | { type: 'setSinkSpacing'; valueMm: number }
  | { type: 'setSinkSetback'; valueMm: number | null }
  | { type: 'setFaucetHolePattern'; pattern: FaucetHolePattern };

export type SinkModelEdit = { type: 'setSinkModel'; sinkId: string | null; mount?: SinkMount };

type SinkRevisionEdit = { type: 'reviseSinkModel'; sinkId: string };

export type ItemEdit =
  | { type: 'addItem'; modelId: InteriorModelId }
  | { type: 'removeItem'; itemId: string }
  | { type: 'moveItem'; itemId: string; xMm: number }
  | { type: 'setItemModel'; itemId: string; modelId: InteriorModelId }
  | { type: 'setCabinetWidth'; itemId: string; valueMm: number };

export type ProjectEdit = TopEdit | SinkEdit | SinkModelEdit | SinkRevisionEdit | ItemEdit;

export interface EditContext {
  collection: CollectionRecords;
  displayUnit: DisplayUnit;
}

export interface EditResult {
  project: Project;
  /** Tells the user about a side effect of the edit, or why it was refused. */
  message?: string;
}
