import type { Theme } from '../theme';

export interface IllustrationPalette {
  backdrop: string;
  line: string;
  paper: string;
  shade: string;
  accent: string;
  onAccent: string;
  brass: string;
  wood: string;
  danger: string;
}

export interface ArtworkProps {
  palette: IllustrationPalette;
}

export function createIllustrationPalette({ colors, isDark }: Theme): IllustrationPalette {
  return {
    backdrop: colors.accentMuted,
    line: isDark ? '#6F695F' : '#C9C1B2',
    paper: isDark ? '#DDD7CC' : colors.surface,
    shade: isDark ? '#BDB6A9' : colors.border,
    accent: isDark ? '#3F7F6D' : colors.accent,
    onAccent: '#FFFFFF',
    brass: '#C39A4B',
    wood: isDark ? '#94704A' : '#C59B6B',
    danger: '#B8462F',
  };
}
