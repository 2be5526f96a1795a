import { iconSizes, spacing } from "../../theme";
import type { Bar } from "./bar";
import { timelineSizes } from "./timelineSizes";
import type { DaySpan } from "./timeScale";

/** A label that shows fewer characters than this before its ellipsis is abbreviated instead. */
const MIN_TRUNCATED_CHARACTER_COUNT = 8;
const ICON_WIDTH = iconSizes.small + spacing.xs;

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

type BarContent = Pick<Bar, "label" | "icon" | "marks">;

/**
 * The most informative content that is legible in `availableWidth`. A bar with an abbreviation
 * gives up its icon, then its full label, then its marks. Without a label, only the icon is left.
 */
export function fitContent(
  { label, abbreviation, icon, marks }: BarContent & Pick<Bar, "abbreviation">,
  availableWidth: number,
  fontScale: number,
): BarContent {
  function canFit(content: BarContent): boolean {
    const iconCount = (content.marks?.length ?? 0) + (content.icon ? 1 : 0);
    const textWidth =
      content.label === label
        ? Math.min(label.length, MIN_TRUNCATED_CHARACTER_COUNT) * timelineSizes.characterWidth
        : content.label.length * timelineSizes.capitalWidth;
    return iconCount * ICON_WIDTH + textWidth * fontScale <= availableWidth;
  }

  const reducedContents = abbreviation
    ? [
        { label, marks },
        { label: abbreviation, icon, marks },
        { label: abbreviation, marks },
        { label: abbreviation },
      ]
    : [];
  return [{ label, icon, marks }, ...reducedContents].find(canFit) ?? { label: "", icon };
}
