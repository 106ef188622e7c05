import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { isDarkColor } from '../../domain/color';
import { getFinish } from '../../domain/room/finishes';
import { useDesignField, type DesignProps } from './useDesign';

/** The scene runs under the status bar, so its icons contrast with the wall instead of the theme. */
export function WallStatusBar({ projectId }: DesignProps): ReactNode {
  const { colorHex } = getFinish('wall', useDesignField(projectId, 'wallFinishId'));
  const isFocused = useIsFocused();
  return (
    isFocused && <StatusBar barStyle={isDarkColor(colorHex) ? 'light-content' : 'dark-content'} />
  );
}
