import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { IconComponent } from './Icon';
import type { ThemeColors, Tone } from './theme';

export type Severity = 'neutral' | 'info' | 'warning' | 'danger';

interface SeverityAppearance {
  icon: IconComponent;
  tone: Tone;
  background: keyof ThemeColors;
}

export const APPEARANCE_BY_SEVERITY: Record<Severity, SeverityAppearance> = {
  neutral: { icon: Info, tone: 'secondary', background: 'surfaceMuted' },
  info: { icon: Info, tone: 'accent', background: 'accentMuted' },
  warning: { icon: TriangleAlert, tone: 'warning', background: 'warningMuted' },
  danger: { icon: CircleAlert, tone: 'danger', background: 'dangerMuted' },
};
