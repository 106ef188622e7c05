import { StyleSheet } from 'react-native';

export const sceneStyles = StyleSheet.create({
  /** Fills its parent, and is transformed around the origin of its children's coordinates. */
  plane: {
    position: 'absolute',
    left: 0,
    top: 0,
    right: 0,
    bottom: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});
