import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { sizes, spacing, useIsWide } from "../theme";
import { Column } from "./Column";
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
  children,
  ...frameProps
}: FormFrameProps): ReactElement {
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  if (isWide)
    return (
      <Sheet isOpen={isFocused} onClose={onClose} width={width} {...frameProps}>
        {children}
      </Sheet>
    );
  return (
    <Screen onBack={onClose} {...frameProps}>
      <Column gap="lg" style={styles.fields}>
        {children}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { flexGrow: 1, paddingTop: spacing.sm },
});
