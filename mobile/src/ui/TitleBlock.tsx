import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { TextVariant } from "../theme";
import { Column } from "./Column";
import { Text } from "./Text";

interface TitleBlockProps {
  title: string;
  subtitle?: string;
  variant: TextVariant;
  level?: 1 | 2;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

/** A heading with its subtitle, which takes the remaining width of a header row. */
export function TitleBlock({
  title,
  subtitle,
  variant,
  level = 2,
  numberOfLines,
  style,
}: TitleBlockProps): ReactElement {
  return (
    <Column grow style={style}>
      <Text role="heading" aria-level={level} variant={variant} numberOfLines={numberOfLines}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="secondary">
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}
