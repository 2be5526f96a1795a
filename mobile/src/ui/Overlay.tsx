import {
  type PropsWithChildren,
  type ReactElement,
  createContext,
  useContext,
  useEffect,
  useState,
} from "react";
import { Modal, StyleSheet, View } from "react-native";

import { captureFocus } from "../platform/keyboardFocus";
import { OverlayToast } from "./Toast";

/** react-native-web drops `role` from a dialog under another one, which invalidates its ARIA. */
const WEB_DIALOG_PROPS: object = { accessibilityRole: "dialog" };

/**
 * Whether the enclosing overlay can hold the focus; undefined outside an overlay. One that opens
 * over another loses the focus to that one until it is shown.
 */
export const OverlayFocusContext = createContext<boolean | undefined>(undefined);

interface OverlayProps extends PropsWithChildren {
  label: string;
  animationType: "fade" | "none";
  /** Called for Escape and Android's back button. */
  onClose: () => void;
}

/** A modal layer over the whole window. Open while mounted. */
export function Overlay({ label, animationType, onClose, children }: OverlayProps): ReactElement {
  const isNested = useContext(OverlayFocusContext) !== undefined;
  const [isShown, setIsShown] = useState(false);

  // Modal restores the focus too, but loses its target when a child has `autoFocus`.
  const [restoreFocus] = useState(captureFocus);
  useEffect(() => restoreFocus, [restoreFocus]);

  return (
    <Modal
      {...WEB_DIALOG_PROPS}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      // By default iOS rotates a phone to portrait for a modal.
      supportedOrientations={["portrait", "landscape"]}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      <OverlayFocusContext value={isShown || !isNested}>{children}</OverlayFocusContext>
      <OverlayToast />
    </Modal>
  );
}

/** Fills its parent, and catches the presses beside an overlay's surface. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
    />
  );
}
