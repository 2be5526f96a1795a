import Bell from "lucide-react-native/icons/bell";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useEffect, type ReactElement } from "react";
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

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `toast` in the `ToastHost`, replacing the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();

  useEffect(() => hideToast, []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isExtended = toast.action !== undefined || toast.tone === "danger";
    const durationMs = toast.durationMs ?? (isExtended ? EXTENDED_DURATION_MS : DURATION_MS);
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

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
