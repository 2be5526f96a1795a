import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { GapFill } from "../../core/api/gapFills";
import { formatNumber } from "../../core/format/numbers";
import { useAppNavigation } from "../../core/navigation/hooks";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { IconLabel } from "../../ui/IconLabel";
import { Panes } from "../../ui/Panes";
import { ProgressBar } from "../../ui/ProgressBar";
import { SummaryCard } from "../../ui/SummaryCard";
import { StatusFrame } from "./StatusFrame";

const RULES = ["availability", "rest", "certificates", "priorities"] as const;

/** `gapFill` is absent until the run is created. */
export function SearchProgress({ gapFill }: { gapFill?: GapFill }): ReactElement {
  const { t } = useTranslation(["fillGaps", "common"]);
  const navigation = useAppNavigation();
  const coveredShare = gapFill?.coveredShare ?? 0;

  return (
    <StatusFrame>
      <Panes
        primary={
          <SummaryCard
            label={t("progress.label")}
            headline={t("progress.headline")}
            caption={
              gapFill?.status === "running"
                ? t("progress.best", { share: formatNumber(coveredShare, { style: "percent" }) })
                : t("progress.waiting")
            }
          >
            <ProgressBar label={t("progress.headline")} fraction={gapFill?.progress ?? 0} />
          </SummaryCard>
        }
        secondary={
          <>
            <Card>
              <CardHeader title={t("rules.title")} />
              {RULES.map((rule) => (
                <IconLabel key={rule} icon={Check} label={t(`rules.${rule}`)} />
              ))}
            </Card>
            <Button
              label={t("common:cancel")}
              variant="secondary"
              onPress={() => navigation.goBack()}
            />
          </>
        }
      />
    </StatusFrame>
  );
}
