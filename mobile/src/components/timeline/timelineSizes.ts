import { sizes } from "../../theme";

export const timelineSizes = {
  touch: { minDayWidth: 16, laneHeight: sizes.touchTarget },
  pointer: { minDayWidth: 9, laneHeight: 32 },
  titleWidth: 176,
  /** Narrower days are labelled by the week. */
  minLabelledDayWidth: 22,
  /** Narrower bars show no label. An icon needs its own width on top. */
  minLabelledBarWidth: 44,
  /** A pinned label stops this far from the end of its bar. */
  pinnedLabelWidth: 96,
  minBarWidth: 18,
  resizeHandleWidth: 10,
};
