import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type DimensionValue } from "react-native";

import { radii, sizes, spacing, useTheme } from "../theme";
import { Card } from "./Card";
import { Column } from "./Column";
import { Row } from "./Row";

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({ width = "100%", height = spacing.md }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radii.md, backgroundColor: colors.panel }} />;
}

/** The loading state of a list or a detail screen. */
export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  const { t } = useTranslation("common");
  return (
    <Column role="progressbar" aria-label={t("loading")} gap="md" accessible>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={sizes.tile} height={sizes.tile} />
            <Column gap="sm" grow>
              <Skeleton width="55%" />
              <Skeleton width="35%" />
            </Column>
          </Row>
          <Skeleton height={sizes.tile} />
        </Card>
      ))}
    </Column>
  );
}
