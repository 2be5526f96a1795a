import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { createThemedStyles, radii, sizes, spacing } from "../theme";
import { Column } from "./Column";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
  /** Takes an equal share of a row of fields. */
  grow?: boolean;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  optional,
  grow,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const { t } = useTranslation("common");
  return (
    <Column grow={grow} style={styles.frame}>
      <Row>
        <Text variant="captionStrong" grow>
          {label}
        </Text>
        {optional && (
          <Text variant="caption" color="secondary">
            {t("optional")}
          </Text>
        )}
      </Row>
      {children}
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

export function FieldMessage({
  error,
  hint,
}: Pick<FieldProps, "error" | "hint">): ReactElement | null {
  if (error) {
    return (
      <Row role="alert" gap="xs" accessible>
        <Icon icon={CircleAlert} size="small" color="danger" />
        <Text variant="caption" color="danger">
          {error}
        </Text>
      </Row>
    );
  }
  return hint ? (
    <Text variant="caption" color="secondary">
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs + spacing.xxs },
});

export const useFieldBoxStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: sizes.border,
    borderColor: colors.fieldBorder,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.link, boxShadow: `0 0 0 ${sizes.border}px ${colors.link}` },
  flagged: {
    borderColor: colors.tones.warning.solid,
    backgroundColor: colors.tones.warning.background,
  },
  invalid: { borderColor: colors.tones.danger.solid },
}));
