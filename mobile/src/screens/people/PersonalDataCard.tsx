import { useMutation } from "@tanstack/react-query";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmedAction } from "../../components/ConfirmedAction";
import { showErrorToast } from "../../components/showErrorToast";
import { anonymizeUser, savePersonalData, signOutEverywhere } from "../../core/api/personalData";
import type { User } from "../../core/api/users";
import { formatDateWithYear } from "../../core/format/dates";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { ListRow } from "../../ui/ListRow";
import { RowGroup } from "../../ui/RowGroup";

export function PersonalDataCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation("privacy");
  const { id, name, active, email, anonymizedAt } = user;
  const dataExport = useMutation({ mutationFn: savePersonalData, onError: showErrorToast });

  return (
    <Card>
      <CardHeader
        icon={ShieldCheck}
        tone="neutral"
        title={t("title")}
        subtitle={
          anonymizedAt
            ? t("anonymize.doneOn", { date: formatDateWithYear(anonymizedAt) })
            : undefined
        }
      />
      <RowGroup>
        {active && email !== null && (
          <ConfirmedAction
            title={t("signOut.title", { name })}
            message={t("signOut.message")}
            confirmLabel={t("signOut.action")}
            successMessage={t("signOut.done")}
            onConfirm={() => signOutEverywhere(id)}
          >
            {(openConfirmation) => (
              <ListRow
                title={t("signOut.action")}
                subtitle={t("signOut.hint")}
                onPress={openConfirmation}
              />
            )}
          </ConfirmedAction>
        )}
        <ListRow
          title={t("export.action")}
          subtitle={dataExport.isPending ? t("export.pending") : t("export.hint")}
          disabled={dataExport.isPending}
          onPress={() => dataExport.mutate(user)}
        />
        {!anonymizedAt && (
          <ConfirmedAction
            title={t("anonymize.title", { name })}
            message={t("anonymize.message")}
            confirmLabel={t("anonymize.action")}
            successMessage={t("anonymize.done")}
            onConfirm={() => anonymizeUser(id)}
          >
            {(openConfirmation) => (
              <ListRow
                title={t("anonymize.action")}
                subtitle={active ? t("anonymize.needsDeactivation") : t("anonymize.hint")}
                disabled={active}
                onPress={openConfirmation}
              />
            )}
          </ConfirmedAction>
        )}
      </RowGroup>
    </Card>
  );
}
