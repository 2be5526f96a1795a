import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";

import { sizes, spacing, useIsWide } from "../theme";
import { Column } from "./Column";
import { Screen } from "./Screen";
import { Sheet } from "./Sheet";
import { useDocumentTitle } from "./useDocumentTitle";

interface FormFrameProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose: () => void;
  actions?: ReactNode;
  /** Replaces the app-wide notice on a pushed screen. */
  banner?: ReactNode;
  footer?: ReactNode;
  /** The dialog's width on a computer. */
  width?: number;
}

/**
 * Whether form routes are dialogs. A tablet pushes them as a phone does: on iOS a modal route
 * covers the toasts and every screen pushed after it, and cannot present a sheet while it opens.
 */
export function useHasFormDialogs(): boolean {
  return useIsWide() && Platform.OS === "web";
}

/** The frame of a form route: a dialog on a computer, and otherwise a pushed screen. */
export function FormFrame({
  onClose,
  banner,
  width = sizes.dialogWidth,
  children,
  ...frameProps
}: FormFrameProps): ReactElement {
  const isDialog = useHasFormDialogs();
  const isFocused = useIsFocused();
  useDocumentTitle(frameProps.title);
  if (isDialog)
    return (
      <Sheet isOpen={isFocused} onClose={onClose} width={width} {...frameProps}>
        {children}
      </Sheet>
    );
  return (
    <Screen narrow onBack={onClose} banner={banner} {...frameProps}>
      <Column gap="lg" style={styles.fields}>
        {children}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { flexGrow: 1, paddingTop: spacing.sm },
});
