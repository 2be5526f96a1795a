import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { sizes, spacing, type Tone } from "../theme";
import { Button } from "./Button";
import { Column } from "./Column";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

interface EmptyViewProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; icon?: LucideIcon };
}

export function EmptyView({ icon, title, message, tone, action }: EmptyViewProps): ReactElement {
  return (
    <Column gap="lg" align="center" style={styles.view}>
      <IconTile icon={icon} tone={tone} large />
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  view: {
    width: "100%",
    maxWidth: sizes.narrowDialogWidth,
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
});
