import type { LucideIcon } from "lucide-react-native";
import type { LayoutRectangle } from "react-native";

import type { Period } from "../../core/format/periods";

export type BarVariant = "captain" | "crew" | "gap" | "handoverGap" | "absence" | "inactive";

export interface BarDrop {
  period: Period;
  /** The row under the bar, unless that is its own. */
  rowId: string | undefined;
}

export interface Bar extends Period {
  key: string;
  variant: BarVariant;
  label: string;
  /** Replaces `label` on a short bar. */
  abbreviation?: string;
  /** The accessible name. It states the dates, and the meaning of `icon` and `marks`. */
  description: string;
  icon?: LucideIcon;
  /** Icons after the label. */
  marks?: LucideIcon[];
  /** `bounds` is the position of the bar in a browser's window. */
  onPress: (bounds?: LayoutRectangle) => void;
  /** Makes the bar draggable within `TimelineRows`. Its preview stays until the promise resolves. */
  onDrop?: (drop: BarDrop) => Promise<void>;
}
