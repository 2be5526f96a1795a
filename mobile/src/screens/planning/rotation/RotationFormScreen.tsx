import { useState, type ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormError, useDiscardPrompt, useFormSubmit, useZodForm } from "../../../components/form";
import { EnterActionContext } from "../../../components/form/FormField";
import {
  usePreviewRotation,
  type RotationPreview,
  type RotationRequest,
} from "../../../core/api/rotations";
import { addDays, getToday } from "../../../core/format/dates";
import { useAppNavigation, useRouteParams } from "../../../core/navigation/hooks";
import { playHaptic } from "../../../platform/haptics";
import { useIsWide } from "../../../theme";
import { Button } from "../../../ui/Button";
import { FormFrame } from "../../../ui/FormFrame";
import { showToast } from "../../../ui/Toast";
import { DEFAULT_CHANGE_TIME } from "../fields";
import { RotationFields } from "./RotationFields";
import { RotationPreviewSheet } from "./RotationPreviewSheet";
import { rotationSchema } from "./rotationSchema";

const DEFAULT_DAY_COUNT = 364;

/** Submitting opens the preview, and only the preview saves. */
export function RotationFormScreen(): ReactElement {
  const { t } = useTranslation(["rotations", "common"]);
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const {
    vesselId = "",
    roleOnBoard = "crew",
    startDate = getToday(),
  } = useRouteParams<"RotationForm">() ?? {};
  const form = useZodForm(rotationSchema, {
    vesselId,
    roleOnBoard,
    userId: "",
    partnerId: "",
    weeks: { weeksOn: 2, weeksOff: 2 },
    startDate,
    changeTime: DEFAULT_CHANGE_TIME,
    untilDate: addDays(getToday(), DEFAULT_DAY_COUNT),
  });
  const { isDirty, errors } = useFormState({ control: form.control });
  const discardPrompt = useDiscardPrompt(isDirty);
  const previewRequest = usePreviewRotation();
  const [draft, setDraft] = useState<{ rotation: RotationRequest; preview: RotationPreview }>();
  const { submit, isSubmitting, error } = useFormSubmit(form, async (rotation) =>
    setDraft({ rotation, preview: await previewRequest.mutateAsync(rotation) }),
  );
  const fieldErrorSummary =
    Object.keys(errors).length > 0 ? t("common:form.checkFields") : undefined;

  function handleSaved(): void {
    playHaptic("success");
    showToast({ message: t("saved") });
    setDraft(undefined);
    discardPrompt.allowLeaving();
    navigation.goBack();
  }

  return (
    <FormFrame
      title={t("title")}
      onClose={() => navigation.goBack()}
      footer={
        <>
          <FormError error={error ?? fieldErrorSummary} />
          <Button label={t("preview")} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <EnterActionContext value={isWide ? submit : undefined}>
        <RotationFields form={form} />
      </EnterActionContext>
      {draft && (
        <RotationPreviewSheet
          {...draft}
          onSaved={handleSaved}
          onClose={() => setDraft(undefined)}
        />
      )}
      {discardPrompt.dialog}
    </FormFrame>
  );
}
