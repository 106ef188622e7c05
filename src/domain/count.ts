/** For nouns whose plural adds an s. */
export function pluralizeNoun(noun: string, count: number): string {
  return count === 1 ? noun : `${noun}s`;
}

/** `1 project`, `2 projects`. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${pluralizeNoun(noun, count)}`;
}

/** `Linea 50` for one, and `2 × Linea 50` for more. */
export function formatMultiple(count: number, text: string): string {
  return count > 1 ? `${count} × ${text}` : text;
}
