import { timelineSizes } from "./timelineSizes";
import type { DaySpan } from "./timeScale";

/** A label that shows fewer characters than this before its ellipsis is abbreviated instead. */
const MIN_TRUNCATED_CHARACTER_COUNT = 8;

/** A horizontal extent, in points from the start of the first day. */
export interface Extent {
  left: number;
  width: number;
}

/** The extent of `span`, widened around its centre to `minWidth` without leaving the first day. */
export function getBarExtent(span: DaySpan, dayWidth: number, minWidth: number): Extent {
  const exactWidth = (span.endOffset - span.startOffset) * dayWidth;
  const width = Math.max(minWidth, exactWidth);
  return { left: Math.max(0, span.startOffset * dayWidth - (width - exactWidth) / 2), width };
}

/** Returns `label` or `abbreviation`, whichever is legible in `availableWidth`, or else "". */
export function fitLabel(
  { label, abbreviation = "" }: { label: string; abbreviation?: string },
  availableWidth: number,
  fontScale: number,
): string {
  const characterCount = availableWidth / (timelineSizes.characterWidth * fontScale);
  if (characterCount >= Math.min(label.length, MIN_TRUNCATED_CHARACTER_COUNT)) return label;
  const abbreviationWidth = abbreviation.length * timelineSizes.capitalWidth * fontScale;
  return abbreviationWidth <= availableWidth ? abbreviation : "";
}
