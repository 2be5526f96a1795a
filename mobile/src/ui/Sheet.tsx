import X from "lucide-react-native/icons/x";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, radii, shadows, sizes, spacing, useIsWide } from "../theme";
import { Backdrop, Overlay } from "./Overlay";
import { RoundButton } from "./RoundButton";
import { Row } from "./Row";
import { TitleBlock } from "./TitleBlock";

const TALL_HEIGHT = 640;

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  /** Called for the close button, the backdrop, Escape and Android's back button. */
  onClose: () => void;
  /** Round buttons beside the close button. */
  actions?: ReactNode;
  footer?: ReactNode;
  /** Pass false when `children` scroll by themselves; they then get no padding. */
  scrolls?: boolean;
  /** Keeps a fixed height while the content changes, as during a search. */
  tall?: boolean;
  /** The dialog's width on a computer. */
  width?: number;
}

/** A bottom sheet on a phone and a centred dialog on a computer. */
export function Sheet({
  isOpen,
  title,
  subtitle,
  onClose,
  actions,
  footer,
  scrolls = true,
  tall,
  width = sizes.narrowDialogWidth,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;

  const surfaceStyle = isWide
    ? [styles.dialog, { width }]
    : {
        paddingBottom: Math.max(insets.bottom, spacing.lg),
        paddingLeft: insets.left,
        paddingRight: insets.right,
      };
  return (
    // While a modal fades in, a browser gives it neither Escape nor the focus.
    <Overlay label={title} animationType={isWide ? "none" : "fade"} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View
          style={[
            styles.frame,
            isWide ? styles.centered : { paddingTop: insets.top + spacing.xxl },
          ]}
        >
          <Backdrop onPress={onClose} />
          <View
            style={[styles.surface, surfaceStyle, tall && styles.tall]}
            // Takes the initial focus, so that Enter does not press the first header button.
            tabIndex={-1}
            onAccessibilityEscape={onClose}
          >
            <Row style={styles.header}>
              <TitleBlock title={title} subtitle={subtitle} variant="heading" />
              {actions}
              <RoundButton icon={X} label={t("close")} onPress={onClose} />
            </Row>
            {scrolls ? (
              <ScrollView
                // Content without a control must still scroll by keyboard.
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                style={styles.scrollArea}
                contentContainerStyle={[
                  styles.content,
                  isWide && Boolean(footer) && styles.contentAboveFooter,
                ]}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer ? (
              <View style={[styles.footer, isWide && styles.dialogFooter]}>{footer}</View>
            ) : null}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: "flex-end" },
  centered: { alignItems: "center", justifyContent: "center", padding: spacing.xxxl },
  surface: {
    flexShrink: 1,
    outlineStyle: "solid",
    outlineWidth: 0,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
  dialog: {
    maxWidth: "100%",
    paddingBottom: spacing.xl,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  tall: { height: TALL_HEIGHT },
  header: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg, paddingBottom: spacing.md },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
  scrollArea: { outlineColor: colors.link, outlineOffset: -sizes.focusBorder },
  contentAboveFooter: { paddingBottom: spacing.xl },
  dialogFooter: {
    alignItems: "flex-end",
    marginBottom: -spacing.xs,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
}));
