import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Tone } from "../theme";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";

interface IconLabelProps {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
  /** Replaces `label` for screen readers when the icon or the tone carries part of the meaning. */
  description?: string;
}

/** A small fact with its icon. Any tone other than "neutral" also makes it bold. */
export function IconLabel({
  icon,
  label,
  tone = "neutral",
  description,
}: IconLabelProps): ReactElement {
  return (
    <Row
      role={description ? "img" : undefined}
      aria-label={description}
      gap="xs"
      style={styles.label}
    >
      <Icon icon={icon} size="small" color={tone} />
      <Text variant={tone === "neutral" ? "caption" : "captionStrong"} color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
