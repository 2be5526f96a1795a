import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { createThemedStyles, DarkSurface, radii, sizes, spacing } from "../theme";
import { Column } from "./Column";
import { Row } from "./Row";
import { Text } from "./Text";

interface SummaryCardProps extends PropsWithChildren {
  label: string;
  headline: string;
  caption?: string;
  /** A chip opposite `label`. */
  badge?: ReactNode;
  /** A button opposite `headline`. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The near-black card that answers a screen's main question. Its content uses the dark theme. */
export function SummaryCard({
  label,
  headline,
  caption,
  badge,
  action,
  style,
  children,
}: SummaryCardProps): ReactElement {
  const styles = useStyles();
  const labelText = (
    <Text variant="label" color="secondary">
      {label}
    </Text>
  );
  return (
    <View style={[styles.card, style]}>
      <DarkSurface>
        <Column gap={badge && action ? "sm" : "xs"}>
          {badge ? (
            <Row justify="space-between">
              {labelText}
              {badge}
            </Row>
          ) : null}
          <Row gap="lg">
            <Column gap="xs" grow>
              {!badge && labelText}
              <Text role="heading" aria-level={2} variant="title">
                {headline}
              </Text>
              {caption ? (
                <Text variant="caption" color="secondary">
                  {caption}
                </Text>
              ) : null}
            </Column>
            {action}
          </Row>
        </Column>
        {children}
      </DarkSurface>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  card: {
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: isDark ? colors.border : colors.summary,
    backgroundColor: colors.summary,
  },
}));
