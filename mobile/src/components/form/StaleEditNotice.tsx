import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Notice } from "../../ui/Notice";
import type { ZodForm } from "./useZodForm";

interface StaleEditNoticeProps<Input extends FieldValues, Output> {
  form: ZodForm<Input, Output>;
  latestValues: Input;
  /** The fields that the user had changed when the server refused the save. */
  ownChanges: Partial<Input>;
}

/** Shows the newer record in the form, and offers to apply the user's own changes on top of it. */
export function StaleEditNotice<Input extends FieldValues, Output>({
  form,
  latestValues,
  ownChanges,
}: StaleEditNoticeProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const [isRestored, setIsRestored] = useState(false);

  // The refetched record can arrive just after this notice mounts.
  const showLatestValues = useEffectEvent(() => {
    if (!isRestored) form.reset(latestValues);
  });
  useEffect(() => showLatestValues(), [latestValues.updatedAt]);

  function restoreOwnChanges(): void {
    form.reset({ ...form.getValues(), ...ownChanges }, { keepDefaultValues: true });
    setIsRestored(true);
  }

  return (
    <Notice
      tone="warning"
      title={t("form.staleTitle")}
      message={t(isRestored ? "form.staleRestored" : "form.staleMessage")}
      action={isRestored ? undefined : { label: t("form.restore"), onPress: restoreOwnChanges }}
    />
  );
}
