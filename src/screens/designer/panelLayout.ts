import { useWindowDimensions } from 'react-native';

const MIN_SIDE_BY_SIDE_WIDTH = 720;

export const SIDE_PANEL_WIDTH = 380;

/** Whether the panel is beside the scene, as on a tablet, instead of below it. */
export function useIsSideBySide(): boolean {
  return useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
}
