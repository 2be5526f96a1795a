import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";

import { sizes, useIsWide } from "../theme";
import { Screen } from "./Screen";
import { Sheet } from "./Sheet";

interface FormFrameProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose: () => void;
  actions?: ReactNode;
  footer?: ReactNode;
  /** The dialog's width on a computer. */
  width?: number;
}

/** The frame of a form route: a pushed screen on a phone and a dialog on a computer. */
export function FormFrame({
  onClose,
  width = sizes.dialogWidth,
  ...frameProps
}: FormFrameProps): ReactElement {
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  if (isWide) return <Sheet isOpen={isFocused} onClose={onClose} width={width} {...frameProps} />;
  return <Screen onBack={onClose} gap="lg" {...frameProps} />;
}
