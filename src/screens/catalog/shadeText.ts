import type { Shade } from '../../domain/collection';

/** `AC-412 · Veined` */
export function formatShadeCode(shade: Shade): string {
  return [shade.articleCode, shade.group].filter(Boolean).join(' · ');
}
