import { createContext, useContext } from "react";

import type { Period } from "../../core/format/periods";
import type { Bar } from "./bar";

export interface Drag {
  bar: Bar;
  /** The period that a drop would give. It is `bar` itself while the dates are unchanged. */
  period: Period;
  /** The top of the bar's own lane, from the top of the scrolled content. */
  laneTop: number;
  /** The pointer's position in the window. Undefined for a resize, which stays in its row. */
  pointerY: number | undefined;
}

export interface DragController {
  toContentY: (windowY: number) => number;
  updateDrag: (drag: Drag) => void;
  endDrag: () => void;
  /** Calls the bar's `onDrop` if `drag` changes its period or row. */
  dropBar: (drag: Drag) => Promise<void>;
}

export const DragControllerContext = createContext<DragController | null>(null);

export function useDragController(): DragController {
  const controller = useContext(DragControllerContext);
  if (!controller) throw new Error("useDragController requires a TimelineRows ancestor.");
  return controller;
}
