import type { SinkMount } from '../collection';
import type { EdgeSide, FaucetHolePattern, ItemKind, UpstandSide } from './schema';

export const MOUNT_LABELS: Record<SinkMount, string> = { under: 'Undermount', vessel: 'Vessel' };

export const SIDE_LABELS: Record<EdgeSide | UpstandSide, string> = {
  front: 'Front',
  back: 'Back',
  left: 'Left',
  right: 'Right',
};

export const FAUCET_HOLE_PATTERN_LABELS: Record<FaucetHolePattern, string> = {
  none: 'None',
  single: 'Single',
  centerset: 'Centerset',
  widespread: 'Widespread',
};

export const ITEM_KIND_LABELS: Record<ItemKind, string> = {
  mirror: 'Mirror',
  faucet: 'Faucet',
  cabinet: 'Cabinet',
  shelf: 'Shelf',
};
