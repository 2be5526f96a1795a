import ArrowRight from "lucide-react-native/icons/arrow-right";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IMPORT_KINDS, type ImportCounts, type ImportKind } from "../../core/api/spreadsheets";
import { useAppNavigation, useOpenTab } from "../../core/navigation/hooks";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { Chip } from "../../ui/Chip";
import { Panes } from "../../ui/Panes";
import { Screen } from "../../ui/Screen";
import { SummaryCard } from "../../ui/SummaryCard";
import { CountFigures } from "./CountFigures";

interface ImportResultProps {
  kind: ImportKind;
  counts: ImportCounts;
}

export function ImportResult({ kind, counts }: ImportResultProps): ReactElement {
  const { t } = useTranslation("spreadsheets");
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const nextKind = IMPORT_KINDS[IMPORT_KINDS.indexOf(kind) + 1];
  return (
    <Screen title={t(`kinds.${kind}.title`)} onBack={() => navigation.goBack()}>
      <Panes
        align="stretch"
        primary={
          <SummaryCard
            style={styles.pane}
            label={t(`kinds.${kind}.name`)}
            headline={t("result.headline", { count: counts.create + counts.update })}
            badge={<Chip tone="success" icon={Check} label={t("result.saved")} />}
          >
            <CountFigures counts={counts} />
          </SummaryCard>
        }
        secondary={
          <Card style={styles.pane}>
            <CardHeader
              icon={ArrowRight}
              title={t("result.nextStep")}
              subtitle={nextKind && t(`kinds.${nextKind}.hint`)}
            />
            {nextKind && (
              <Button
                label={t(`kinds.${nextKind}.title`)}
                onPress={() => navigation.setParams({ kind: nextKind })}
              />
            )}
            <Button
              variant={nextKind ? "secondary" : "primary"}
              label={t(kind === "people" ? "result.showPeople" : "result.showFleet")}
              onPress={() => openTab(kind === "people" ? "People" : "Fleet")}
            />
          </Card>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ pane: { flexGrow: 1 } });
