import { sizes } from "../../theme";

export const timelineSizes = {
  // Four weeks fit a phone of 360 points.
  touch: { minDayWidth: 11.5, laneHeight: sizes.touchTarget, minTargetWidth: sizes.touchTarget },
  pointer: { minDayWidth: 9, laneHeight: 32, minTargetWidth: 24 },
  titleWidth: 176,
  /** Narrower days are labelled by the week. */
  minLabelledDayWidth: 22,
  /** Estimates for the text of a bar, which is not measured. */
  characterWidth: 6.8,
  capitalWidth: 9,
  /** A pinned label stops this far from the end of its bar. */
  pinnedLabelWidth: 96,
  minBarWidth: 18,
  resizeHandleWidth: 10,
  /** A narrower bar only moves, since its handles would leave nothing between them. */
  minResizableBarWidth: 30,
};
