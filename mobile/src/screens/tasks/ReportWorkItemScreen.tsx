import dayjs from "dayjs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { PhotoField } from "../../components/files";
import { FormField, FormScreen, OfflineEntryNotice, useZodForm } from "../../components/form";
import { type EntryVessel, VesselEntryGate } from "../../components/onBoard/VesselEntryGate";
import { type UnsentWorkItem, workItemOutbox } from "../../core/api/tasks";
import { useCurrentAssignment } from "../../core/api/currentAssignment";
import { useRouteParams } from "../../core/navigation/hooks";
import { useIsOnline } from "../../core/offline/connectivity";
import type { LocalFile } from "../../platform/localFile";
import { useIsWide } from "../../theme";
import { TextField } from "../../ui/TextField";
import { MAX_PHOTO_COUNT, taskTextSchema } from "./taskSchema";

const schema = taskTextSchema.extend({ photos: z.custom<LocalFile[]>() });

export function ReportWorkItemScreen(): ReactElement {
  const { t } = useTranslation("tasks");
  const params = useRouteParams<"ReportWorkItem">();
  const failedItem = workItemOutbox.useItems().find((item) => item.id === params?.outboxItemId);
  return (
    <VesselEntryGate title={t("report.title")} vesselId={failedItem?.payload.vesselId}>
      {(vessel) => <WorkItemForm vessel={vessel} failedItem={failedItem} />}
    </VesselEntryGate>
  );
}

interface WorkItemFormProps {
  vessel: EntryVessel;
  failedItem: UnsentWorkItem | undefined;
}

function WorkItemForm({ vessel, failedItem }: WorkItemFormProps): ReactElement {
  const { t } = useTranslation("tasks");
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const isOnBoard = useCurrentAssignment().current?.vesselId === vessel.id;
  const [startedAt] = useState(() => failedItem?.payload.reportedAt ?? dayjs().toISOString());
  const form = useZodForm(schema, {
    title: failedItem?.payload.title ?? "",
    description: failedItem?.payload.description ?? "",
    photos: failedItem?.files ?? [],
  });

  function enqueueReport({ photos, ...text }: z.output<typeof schema>): Promise<string> {
    // A report that was started on board still counts when it is finished ashore.
    const reportedAt = isOnBoard ? dayjs().toISOString() : startedAt;
    return workItemOutbox.enqueue(
      { ...text, vesselId: vessel.id, reportedAt },
      { files: photos, replacesId: failedItem?.id },
    );
  }

  return (
    <FormScreen
      form={form}
      title={t("report.title")}
      subtitle={vessel.name}
      banner={<OfflineEntryNotice />}
      submitLabel={t("report.submit")}
      savedMessage={t(isOnline ? "report.saved" : "report.savedOffline")}
      onSubmit={enqueueReport}
    >
      <FormField form={form} name="title">
        {(field) => (
          <TextField
            label={t("fields.title")}
            placeholder={t("report.titlePlaceholder")}
            autoFocus={isWide}
            {...field}
          />
        )}
      </FormField>
      <FormField form={form} name="description">
        {(field) => (
          <TextField
            label={t("fields.description")}
            placeholder={t("report.descriptionPlaceholder")}
            optional
            multiline
            {...field}
          />
        )}
      </FormField>
      <FormField form={form} name="photos">
        {(field) => (
          <PhotoField label={t("fields.photos")} optional maxCount={MAX_PHOTO_COUNT} {...field} />
        )}
      </FormField>
    </FormScreen>
  );
}
