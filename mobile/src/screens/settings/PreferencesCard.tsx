import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NotificationToggle } from "../../components/NotificationToggle";
import { showErrorToast } from "../../components/showErrorToast";
import { useUpdateMe } from "../../core/api/me";
import { LANGUAGE_OPTIONS } from "../../core/i18n/i18n";
import { useCurrentUser } from "../../core/session/session";
import { Card } from "../../ui/Card";
import { ChoiceField } from "../../ui/ChoiceField";
import { Divider } from "../../ui/Divider";

export function PreferencesCard(): ReactElement {
  const { t } = useTranslation("settings");
  const user = useCurrentUser();
  const { mutate, isPending, variables } = useUpdateMe();
  const pendingLanguage = isPending ? variables.language : undefined;
  return (
    <Card>
      <ChoiceField
        label={t("language")}
        hint={t("languageHint")}
        options={LANGUAGE_OPTIONS}
        value={pendingLanguage ?? user.language}
        onChange={(language) => mutate({ language }, { onError: showErrorToast })}
      />
      <Divider />
      <NotificationToggle />
    </Card>
  );
}
