import { useMutation } from "@tanstack/react-query";
import Download from "lucide-react-native/icons/download";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Upload from "lucide-react-native/icons/upload";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { showErrorToast } from "../../components/showErrorToast";
import { getErrorMessage } from "../../core/api/errors";
import { type ImportKind, saveTemplate } from "../../core/api/spreadsheets";
import { LANGUAGES, LANGUAGE_NAMES } from "../../core/i18n/i18n";
import { useAppNavigation } from "../../core/navigation/hooks";
import { useCurrentUser } from "../../core/session/session";
import { useIsWide } from "../../theme";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { Notice } from "../../ui/Notice";
import { Panel } from "../../ui/Panel";
import { Panes } from "../../ui/Panes";
import { Screen } from "../../ui/Screen";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { SummaryCard } from "../../ui/SummaryCard";
import { Text } from "../../ui/Text";
import type { ImportFlow } from "./useImport";

export function ImportStart({ kind, flow }: { kind: ImportKind; flow: ImportFlow }): ReactElement {
  const { t } = useTranslation("spreadsheets");
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const idleHeadlineKey = flow.isDragging ? "start.dropHeadline" : "start.headline";
  return (
    <Screen title={t(`kinds.${kind}.title`)} onBack={() => navigation.goBack()}>
      <Panes
        primary={
          <>
            <SummaryCard
              label={t("start.limits")}
              headline={t(flow.isReading ? "start.reading" : idleHeadlineKey)}
              caption={t("start.caption")}
            >
              <Button
                variant="contrast"
                icon={Upload}
                label={t("start.chooseFile")}
                isLoading={flow.isReading}
                onPress={flow.chooseFile}
              />
              {isWide && (
                <Text variant="caption" color="secondary" align="center">
                  {t("start.dropHint")}
                </Text>
              )}
            </SummaryCard>
            {flow.error !== undefined && (
              <Notice
                tone="danger"
                title={t("start.failed")}
                message={getErrorMessage(flow.error)}
              />
            )}
          </>
        }
        secondary={<TemplateCard kind={kind} />}
      />
    </Screen>
  );
}

function TemplateCard({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation("spreadsheets");
  const [language, setLanguage] = useState(useCurrentUser().language);
  const download = useMutation({
    mutationFn: () => saveTemplate(kind, language, t(`kinds.${kind}.name`)),
    onError: showErrorToast,
  });
  return (
    <Card>
      <CardHeader
        icon={FileSpreadsheet}
        tone="success"
        title={t("template.title")}
        subtitle={t("template.hint")}
      />
      <Panel>
        <Text>{t(`kinds.${kind}.columns`)}</Text>
      </Panel>
      <SegmentedControl
        role="radiogroup"
        label={t("template.language")}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onChange={setLanguage}
      />
      <Button
        variant="secondary"
        icon={Download}
        label={t("template.download")}
        isLoading={download.isPending}
        onPress={() => download.mutate()}
      />
    </Card>
  );
}
