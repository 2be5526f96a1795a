import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";

import type { Tone } from "../theme";
import { IconTile } from "./IconTile";
import { Row } from "./Row";
import { TitleBlock } from "./TitleBlock";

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
      <TitleBlock title={title} subtitle={subtitle} variant="subheading" />
      {trailing}
    </Row>
  );
}
