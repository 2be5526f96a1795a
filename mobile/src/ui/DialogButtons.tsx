import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useIsWide } from "../theme";
import { Column } from "./Column";

/** A sheet's buttons, the main one first: stacked on a phone, and from the right on a computer. */
export function DialogButtons({ children }: PropsWithChildren): ReactElement {
  return (
    <Column gap="sm" style={useIsWide() && styles.row}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: "stretch", flexDirection: "row-reverse", flexWrap: "wrap" },
});
