import Fuel from "lucide-react-native/icons/fuel";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryView } from "../../components/QueryView";
import { UnsentReadingRow } from "../../components/onBoard/UnsentRow";
import { getBunkerFigures } from "../../components/onBoard/bunkerFigures";
import { useBunkerStatus, useUnsentReadings } from "../../core/api/bunker";
import { formatRelativeTime } from "../../core/format/dates";
import { useAppNavigation } from "../../core/navigation/hooks";
import { sizes } from "../../theme";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { Figures } from "../../ui/Figures";
import { Panel } from "../../ui/Panel";
import { Skeleton } from "../../ui/Skeleton";
import { TextLink } from "../../ui/TextLink";

export function BunkerCard({ vesselId }: { vesselId: string }): ReactElement {
  const { t } = useTranslation(["bunker", "onBoard"]);
  const navigation = useAppNavigation();
  const query = useBunkerStatus(vesselId);
  const [unsentReading] = useUnsentReadings(vesselId);
  const lastBunkerAt = query.data?.lastBunkerAt;
  const isOverdue = query.data?.isOverdue && !unsentReading;

  return (
    <Card>
      <CardHeader
        icon={Fuel}
        title={t("title")}
        subtitle={
          query.data
            ? lastBunkerAt
              ? formatRelativeTime(lastBunkerAt)
              : t("noReading")
            : undefined
        }
        trailing={
          <TextLink
            label={t("onBoard:bunkerOverview")}
            onPress={() => navigation.navigate("OnBoardBunker", { vesselId })}
          />
        }
      />
      <QueryView query={query} skeleton={<Skeleton height={sizes.control} />}>
        {(status) =>
          status?.lastBunkerAt && (
            <Panel>
              <Figures items={Object.values(getBunkerFigures(status))} />
            </Panel>
          )
        }
      </QueryView>
      {unsentReading && <UnsentReadingRow item={unsentReading} />}
      <Button
        icon={Fuel}
        label={t(isOverdue ? "enterOverdueLevel" : "enterLevel")}
        variant={isOverdue ? "dangerTint" : "secondary"}
        compact
        onPress={() => navigation.navigate("QuickBunker")}
      />
    </Card>
  );
}
