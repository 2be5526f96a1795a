import { sizes } from "../../theme";

export const timelineSizes = {
  touch: { minDayWidth: 16, laneHeight: sizes.touchTarget },
  pointer: { minDayWidth: 9, laneHeight: 32 },
  titleWidth: 176,
  /** Narrower days are labelled by the week. */
  minLabelledDayWidth: 24,
  /** Narrower bars show their icon alone. */
  minLabelledBarWidth: 44,
  /** A pinned label stops this far from the end of its bar. */
  pinnedLabelWidth: 96,
  minBarWidth: 12,
  resizeHandleWidth: 10,
};
