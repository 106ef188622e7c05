/** Joins the texts of a row or card, without the absent ones, into one name for a screen reader. */
export function formatAccessibleName(texts: (string | false | null | undefined)[]): string {
  return texts.filter(Boolean).join(', ');
}
