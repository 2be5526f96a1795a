import Bell from "lucide-react-native/icons/bell";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useEffect, useId, type ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import {
  createThemedStyles,
  DarkSurface,
  radii,
  shadows,
  sizes,
  spacing,
  useIsWide,
} from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { TextLink } from "./TextLink";

const DURATION_MS = 3500;
const EXTENDED_DURATION_MS = 8000;
/** Clears the tab bar and a pinned footer above it on a phone. */
const PHONE_BOTTOM_OFFSET = 140;
const TONE_ICONS = { success: CircleCheck, danger: CircleAlert, info: Bell };

interface Toast {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

interface ToastState {
  toast: Toast | null;
  /** The overlays that are open, the topmost last. */
  overlayIds: string[];
  /** The overlay that shows `toast`; undefined for the screen beneath all overlays. */
  toastOverlayId?: string;
}

const useToastStore = create<ToastState>(() => ({ toast: null, overlayIds: [] }));

/** Shows `toast` in the topmost overlay or on the screen, replacing the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState(({ overlayIds }) => ({ toast, toastOverlayId: overlayIds.at(-1) }));
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns the function that unregisters the overlay, and hands its toast to the layer beneath. */
function registerOverlay(id: string): () => void {
  useToastStore.setState(({ overlayIds, toast, toastOverlayId }) => ({
    overlayIds: [...overlayIds, id],
    // A toast with an action catches presses, so it must not cover the new overlay's controls.
    toastOverlayId: toast?.action ? toastOverlayId : id,
  }));
  return () =>
    useToastStore.setState((state) => {
      const overlayIds = state.overlayIds.filter((otherId) => otherId !== id);
      const toastOverlayId = state.toastOverlayId === id ? overlayIds.at(-1) : state.toastOverlayId;
      return { overlayIds, toastOverlayId };
    });
}

/** A modal covers the `ToastHost`, so each overlay can show the toast itself. */
export function OverlayToast(): ReactElement {
  const id = useId();
  useEffect(() => registerOverlay(id), [id]);
  return <ToastLayer overlayId={id} />;
}

export function ToastHost(): ReactElement {
  const toast = useToastStore((state) => state.toast);

  useEffect(() => hideToast, []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isExtended = toast.action !== undefined || toast.tone === "danger";
    const durationMs = toast.durationMs ?? (isExtended ? EXTENDED_DURATION_MS : DURATION_MS);
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return <ToastLayer />;
}

function ToastLayer({ overlayId }: { overlayId?: string }): ReactElement {
  const styles = useStyles();
  const toast = useToastStore((state) => (state.toastOverlayId === overlayId ? state.toast : null));
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();

  function runAction(): void {
    hideToast();
    toast?.action?.onPress();
  }

  const bottom = insets.bottom + (isWide ? spacing.xxxl : PHONE_BOTTOM_OFFSET);
  return (
    <View role="status" style={[styles.host, { bottom }]}>
      {toast && (
        <View style={[styles.toast, !toast.action && styles.passive]}>
          <DarkSurface>
            <Icon icon={TONE_ICONS[toast.tone ?? "success"]} color={toast.tone ?? "success"} />
            <Text variant="captionStrong">{toast.message}</Text>
            {toast.action && <TextLink label={toast.action.label} onPress={runAction} />}
          </DarkSurface>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  host: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    maxWidth: sizes.dialogWidth,
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: sizes.border,
    borderColor: isDark ? colors.fieldBorder : colors.summary,
    borderRadius: radii.lg,
    backgroundColor: isDark ? colors.tones.neutral.background : colors.summary,
    boxShadow: shadows.overlay,
  },
  passive: { pointerEvents: "none" },
}));
