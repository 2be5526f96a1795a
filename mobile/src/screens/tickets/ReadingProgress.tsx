import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useTheme } from "../../theme";
import { Card } from "../../ui/Card";
import { Column } from "../../ui/Column";
import { Row } from "../../ui/Row";
import { SkeletonCards } from "../../ui/Skeleton";
import { Text } from "../../ui/Text";

export function ReadingProgress({ fileName }: { fileName?: string | null }): ReactElement {
  const { t } = useTranslation("tickets");
  const { colors } = useTheme();
  return (
    <>
      <Card>
        <Row gap="lg" role="status" accessible>
          <ActivityIndicator size="large" color={colors.link} aria-hidden />
          <Column grow>
            <Text variant="subheading">{t("import.reading")}</Text>
            <Text variant="caption" color="secondary">
              {fileName}
            </Text>
          </Column>
        </Row>
      </Card>
      <SkeletonCards count={2} />
    </>
  );
}
