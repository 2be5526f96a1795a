import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";

import type { Tone } from "../theme";
import { Column } from "./Column";
import { IconTile } from "./IconTile";
import { Row } from "./Row";
import { Text } from "./Text";

interface CardHeaderProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  trailing?: ReactNode;
}

export function CardHeader({
  title,
  subtitle,
  icon,
  tone,
  trailing,
}: CardHeaderProps): ReactElement {
  return (
    <Row gap="md">
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column grow>
        <Text role="heading" aria-level={2} variant="subheading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}
