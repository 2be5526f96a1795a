import type { LucideIcon } from "lucide-react-native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import {
  createContext,
  useContext,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, shadows, sizes, spacing, useGutter, useIsWide } from "../theme";
import { Button } from "./Button";
import { Column } from "./Column";
import { RoundButton } from "./RoundButton";
import { Row } from "./Row";
import { TitleBlock } from "./TitleBlock";
import { useBottomInset } from "./useBottomInset";
import { useDocumentTitle } from "./useDocumentTitle";
import { ScrollEdgesContext } from "./useScrollEdges";

/** A notice for the whole app, shown on every screen that has no `banner` of its own. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** The back action of a screen that has no `onBack` of its own. */
export const ScreenBackContext = createContext<(() => void) | undefined>(undefined);

export interface ScreenFrameProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Controls opposite the title. */
  actions?: ReactNode;
  /** Controls that stay in view under the title, such as tabs or a search field. */
  toolbar?: ReactNode;
  banner?: ReactNode;
  /** A button in the header on a computer, and the footer on a phone. */
  mainAction?: { label: string; icon: LucideIcon; onPress: () => void };
  /** Controls that are pinned above the keyboard. */
  footer?: ReactNode;
  /** Centres the screen in a column of reading width. */
  narrow?: boolean;
}

/** Safe areas, header and footer around an unpadded body. `Screen` and `ListScreen` build on it. */
export function ScreenFrame({
  title,
  subtitle,
  onBack: onOwnBack,
  actions,
  toolbar,
  banner,
  mainAction,
  footer: ownFooter,
  narrow,
  children,
}: ScreenFrameProps): ReactElement {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isWide = useIsWide();
  const gutter = { paddingHorizontal: useGutter() };
  const appBanner = useContext(ScreenBannerContext);
  const onDefaultBack = useContext(ScreenBackContext);
  const onBack = onOwnBack ?? onDefaultBack;
  const mainButton = mainAction && <Button compact={isWide} {...mainAction} />;
  const footer = ownFooter ?? (!isWide && mainButton);
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);
  const scrollEdgeListeners = useMemo(() => ({ setHasContentAbove, setHasContentBelow }), []);
  useDocumentTitle(title);
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.screen, safeArea]}>
      <View style={[styles.column, narrow && styles.narrow]}>
        <Column gap="md" style={[styles.header, isWide && styles.wideHeader, gutter]}>
          <Row gap="md" wrap={isWide}>
            {onBack && <RoundButton icon={ChevronLeft} label={t("back")} onPress={onBack} />}
            <TitleBlock
              title={title}
              subtitle={subtitle}
              level={1}
              variant={onBack && !isWide ? "heading" : "title"}
              numberOfLines={2}
              style={isWide && styles.wideTitle}
            />
            {actions ? (
              <Row wrap={isWide} style={isWide && styles.wideActions}>
                {actions}
              </Row>
            ) : null}
            {isWide && mainButton}
          </Row>
          {banner ?? appBanner}
          {toolbar}
        </Column>
        <Column grow>
          <ScrollEdgesContext value={isWide ? null : scrollEdgeListeners}>
            {children}
          </ScrollEdgesContext>
          {!isWide && hasContentAbove && <View testID="content-above" style={styles.topEdge} />}
          {!isWide && hasContentBelow && footer ? (
            <View testID="content-below" style={styles.bottomEdge} />
          ) : null}
        </Column>
        {footer ? (
          <KeyboardStickyView offset={{ opened: bottomInset.windowOffset }}>
            <View
              style={[
                styles.footer,
                gutter,
                isWide && styles.wideFooter,
                { paddingBottom: bottomInset.padding + spacing.md },
              ]}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}

const EDGE_STYLE = {
  position: "absolute",
  left: 0,
  right: 0,
  height: sizes.border,
  pointerEvents: "none",
} as const;

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: "100%" },
  narrow: { maxWidth: sizes.readingWidth, alignSelf: "center" },
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  wideHeader: { paddingTop: spacing.xxl + spacing.xs, paddingBottom: spacing.lg },
  wideTitle: { minWidth: sizes.minTitleWidth },
  wideActions: { flexShrink: 1 },
  footer: { gap: spacing.sm, paddingTop: spacing.md, backgroundColor: colors.page },
  topEdge: { ...EDGE_STYLE, top: 0, backgroundColor: colors.border },
  bottomEdge: {
    ...EDGE_STYLE,
    bottom: 0,
    backgroundColor: colors.border,
    boxShadow: shadows.footer,
  },
  wideFooter: { width: "100%", maxWidth: sizes.narrowDialogWidth, alignSelf: "flex-end" },
}));
