import { useId } from 'react';

/** Returns a prefix for SVG ids that no other mounted component has, and that is valid in `url()`. */
export function useDefinitionPrefix(): string {
  return `scene${useId().replace(/\W/g, '')}`;
}
