/** Joins the non-empty `parts` of a subtitle, as in "1015 · Welder · Plant 1". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
