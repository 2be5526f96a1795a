import Keyboard from "lucide-react-native/icons/keyboard";
import { type PropsWithChildren, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FormLoader } from "../../components/form";
import { QueryFallback } from "../../components/QueryView";
import { type Assignment, useAssignment } from "../../core/api/assignments";
import { useStartExtraction, useTicket, useUploadTicket } from "../../core/api/tickets";
import { useAppNavigation, useRouteParams } from "../../core/navigation/hooks";
import type { LocalFile } from "../../platform/localFile";
import { Button } from "../../ui/Button";
import { FormFrame } from "../../ui/FormFrame";
import { formatAssignment } from "./formatAssignment";
import { ReadingProgress } from "./ReadingProgress";
import { TicketReview } from "./TicketReview";
import { TicketSources } from "./TicketSources";

/** Choose a file, wait for its reading, and check the form. The draft's id survives a reload. */
export function TicketImportScreen(): ReactElement {
  const { t } = useTranslation("tickets");
  const { assignmentId, draftId } = useRouteParams<"TicketImport">();
  return (
    <FormLoader title={t("add")} query={useAssignment(assignmentId)}>
      {(assignment) =>
        draftId ? (
          <DraftStep assignment={assignment} draftId={draftId} />
        ) : (
          <UploadStep assignment={assignment} />
        )
      }
    </FormLoader>
  );
}

function UploadStep({ assignment }: { assignment: Assignment }): ReactElement {
  const navigation = useAppNavigation();
  const upload = useUploadTicket(assignment.id);
  const extraction = useStartExtraction();
  const [isManual, setIsManual] = useState(false);
  if (isManual) return <TicketReview assignment={assignment} />;

  function uploadFile(file: LocalFile): void {
    upload.mutate(file, {
      // A draft whose read could not be started opens with the empty form.
      onSuccess: ({ id }) =>
        extraction.mutate(id, { onSettled: () => navigation.setParams({ draftId: id }) }),
    });
  }

  return upload.isPending || upload.isSuccess ? (
    <ImportFrame assignment={assignment}>
      <ReadingProgress fileName={upload.variables.name} />
    </ImportFrame>
  ) : (
    <ImportFrame assignment={assignment} onManualEntry={() => setIsManual(true)}>
      <TicketSources uploadError={upload.error} onPick={uploadFile} />
    </ImportFrame>
  );
}

function DraftStep({
  assignment,
  draftId,
}: {
  assignment: Assignment;
  draftId: string;
}): ReactElement {
  const query = useTicket(draftId);
  const draft = query.data;
  const [isManual, setIsManual] = useState(false);

  if (draft && (isManual || draft.extraction !== "pending")) {
    const hasReadFailed = !isManual && draft.extraction !== "done";
    return <TicketReview assignment={assignment} draft={draft} hasReadFailed={hasReadFailed} />;
  }
  const progress = <ReadingProgress fileName={draft?.fileName} />;
  return (
    <ImportFrame assignment={assignment} onManualEntry={draft && (() => setIsManual(true))}>
      <QueryFallback query={query} skeleton={progress}>
        {progress}
      </QueryFallback>
    </ImportFrame>
  );
}

interface ImportFrameProps extends PropsWithChildren {
  assignment: Assignment;
  onManualEntry?: () => void;
}

function ImportFrame({ assignment, onManualEntry, children }: ImportFrameProps): ReactElement {
  const { t } = useTranslation("tickets");
  const navigation = useAppNavigation();
  return (
    <FormFrame
      title={t("add")}
      subtitle={formatAssignment(assignment)}
      onClose={() => navigation.goBack()}
      footer={
        <Button
          label={t("import.manual")}
          icon={Keyboard}
          variant="secondary"
          disabled={!onManualEntry}
          onPress={() => onManualEntry?.()}
        />
      }
    >
      {children}
    </FormFrame>
  );
}
