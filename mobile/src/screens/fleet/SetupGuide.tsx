import CalendarDays from "lucide-react-native/icons/calendar-days";
import Check from "lucide-react-native/icons/check";
import Ship from "lucide-react-native/icons/ship";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SpreadsheetsCard } from "../../components/SpreadsheetsCard";
import type { Dashboard } from "../../core/api/dashboard";
import { useAppNavigation } from "../../core/navigation/hooks";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";
import { Panes } from "../../ui/Panes";
import { ProgressBar } from "../../ui/ProgressBar";
import { RowGroup } from "../../ui/RowGroup";
import { SummaryCard } from "../../ui/SummaryCard";

/** Leads a new company to its first vessel, people and assignment. */
export function SetupGuide({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation(["fleet", "common"]);
  const navigation = useAppNavigation();
  const vesselId = dashboard.vessels[0]?.id;
  const steps = [
    {
      name: "vessel",
      icon: Ship,
      isDone: vesselId !== undefined,
      start: () => navigation.navigate("VesselForm"),
    },
    {
      name: "people",
      icon: Users,
      isDone: dashboard.peopleCount > 0,
      start: () => navigation.navigate("PersonForm"),
    },
    {
      name: "assignment",
      icon: CalendarDays,
      isDone: dashboard.hasAssignments,
      start: () => navigation.navigate("AssignmentForm", { vesselId }),
    },
  ] as const;
  const nextStep = steps.find((step) => !step.isDone);
  const doneCount = steps.filter((step) => step.isDone).length;
  const progressLabel = t("guide.progress", { doneCount, stepCount: steps.length });

  return (
    <Panes
      align="stretch"
      primary={
        <SummaryCard label={progressLabel} headline={t("guide.title")} style={styles.summary}>
          <ProgressBar label={progressLabel} fraction={doneCount / steps.length} />
          {nextStep && (
            <Button
              variant="contrast"
              icon={nextStep.icon}
              label={t(`guide.${nextStep.name}.action`)}
              onPress={nextStep.start}
            />
          )}
        </SummaryCard>
      }
      secondary={
        <>
          <Card>
            <RowGroup>
              {steps.map(({ name, icon, isDone, start }) => (
                <ListRow
                  key={name}
                  title={t(`guide.${name}.title`)}
                  subtitle={isDone ? undefined : t(`guide.${name}.description`)}
                  leading={
                    <IconTile icon={isDone ? Check : icon} tone={isDone ? "success" : "info"} />
                  }
                  trailing={isDone && <Chip label={t("common:done")} tone="success" />}
                  onPress={name === "assignment" && !vesselId ? undefined : start}
                />
              ))}
            </RowGroup>
          </Card>
          <SpreadsheetsCard isForSetup />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1 },
});
