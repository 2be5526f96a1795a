import Upload from "lucide-react-native/icons/upload";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../core/api/errors";
import type { ImportKind, ImportRow } from "../../core/api/spreadsheets";
import { formatNumber } from "../../core/format/numbers";
import { useAppNavigation } from "../../core/navigation/hooks";
import { useIsWide } from "../../theme";
import { Button } from "../../ui/Button";
import { Checkbox } from "../../ui/Checkbox";
import { FilterButton } from "../../ui/FilterButton";
import { ListScreen } from "../../ui/ListScreen";
import { Notice } from "../../ui/Notice";
import { Panes } from "../../ui/Panes";
import { RoundButton } from "../../ui/RoundButton";
import { Row } from "../../ui/Row";
import { MappingCard } from "./MappingCard";
import { MappingSheet } from "./MappingSheet";
import { PreviewRowCard, usePreviewTable } from "./PreviewRow";
import { ReviewSummary } from "./ReviewSummary";
import type { ImportFlow, Review } from "./useImport";

type RowAction = ImportRow["action"];

const ACTIONS: RowAction[] = ["error", "create", "update", "unchanged"];

interface ImportReviewProps extends Review {
  kind: ImportKind;
  flow: ImportFlow;
}

export function ImportReview({ kind, flow, source, preview }: ImportReviewProps): ReactElement {
  const { t } = useTranslation("spreadsheets");
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const table = usePreviewTable();
  const [isMapping, setIsMapping] = useState(false);
  const [sendsInvitations, setSendsInvitations] = useState(false);
  const [chosenAction, setChosenAction] = useState<RowAction | "all">();

  const { counts } = preview;
  const changeCount = counts.create + counts.update;
  const canCommit = counts.error === 0 && changeCount > 0;
  const isUnmapped = preview.fields.some((field) => field.isMissing);
  const presentActions = ACTIONS.filter((action) => counts[action] > 0);
  // Errors are shown first, because they block the import.
  const shownAction = presentActions.find((action) => action === (chosenAction ?? "error"));
  const rows = shownAction
    ? preview.rows.filter((row) => row.action === shownAction)
    : preview.rows;

  const fileButton = { icon: Upload, label: t("review.otherFile"), onPress: flow.chooseFile };
  const mainButton = canCommit ? (
    <Button
      compact={isWide}
      label={t("review.commit", { count: changeCount })}
      isLoading={flow.isCommitting || flow.isReading}
      onPress={() => flow.commit(sendsInvitations)}
    />
  ) : isUnmapped ? (
    <Button compact={isWide} label={t("mapping.edit")} onPress={() => setIsMapping(true)} />
  ) : (
    <Button compact={isWide} isLoading={flow.isReading} {...fileButton} />
  );
  const secondaryButton = isWide ? (
    <Button compact variant="secondary" disabled={flow.isCommitting} {...fileButton} />
  ) : (
    <RoundButton disabled={flow.isCommitting} {...fileButton} />
  );

  return (
    <ListScreen
      title={t(`kinds.${kind}.title`)}
      subtitle={t("review.nothingSaved")}
      onBack={() => navigation.goBack()}
      actions={
        <>
          {(canCommit || isUnmapped) && secondaryButton}
          {isWide && mainButton}
        </>
      }
      toolbar={
        flow.error !== undefined && <Notice tone="danger" message={getErrorMessage(flow.error)} />
      }
      footer={!isWide && mainButton}
      header={
        <>
          <Panes
            align="stretch"
            primary={<ReviewSummary fileName={source.file.name} preview={preview} />}
            secondary={<MappingCard preview={preview} onEdit={() => setIsMapping(true)} />}
          />
          {canCommit && counts.recipient > 0 && kind === "people" && (
            <Checkbox
              label={t("review.invite", { count: counts.recipient })}
              hint={t("review.inviteHint")}
              value={sendsInvitations}
              onChange={setSendsInvitations}
            />
          )}
          {canCommit && counts.recipient > 0 && kind === "assignments" && (
            <Notice tone="info" message={t("review.notified", { count: counts.recipient })} />
          )}
          {presentActions.length > 1 && (
            <Row>
              <FilterButton
                label={t("review.rows")}
                allLabel={t("review.allRows")}
                options={presentActions.map((value) => ({
                  value,
                  label: `${t(`actions.${value}`)} (${formatNumber(counts[value])})`,
                }))}
                value={shownAction}
                onChange={(action) => setChosenAction(action ?? "all")}
              />
            </Row>
          )}
        </>
      }
      items={rows}
      gap="sm"
      getKey={(row) => String(row.number)}
      renderItem={(row) => <PreviewRowCard row={row} />}
      table={table}
    >
      {isMapping && (
        <MappingSheet
          key={preview.sheetName}
          flow={flow}
          source={source}
          preview={preview}
          onClose={() => setIsMapping(false)}
        />
      )}
    </ListScreen>
  );
}
