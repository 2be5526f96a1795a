import IdCard from "lucide-react-native/icons/id-card";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { User } from "../../core/api/users";
import { LANGUAGE_NAMES } from "../../core/i18n/i18n";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { Panel } from "../../ui/Panel";
import { ValueRow } from "../../ui/ValueRow";

export function DetailsCard({ person }: { person: User }): ReactElement {
  const { t } = useTranslation("people");
  return (
    <Card>
      <CardHeader title={t("details")} icon={IdCard} tone="neutral" />
      <Panel gap="md">
        <ValueRow label={t("fields.email")} value={person.email || t("noEmail")} />
        {person.phone !== "" && <ValueRow label={t("fields.phone")} value={person.phone} />}
        <ValueRow label={t("fields.language")} value={LANGUAGE_NAMES[person.language]} />
        <ValueRow
          label={t("fields.noticeDays")}
          value={t("dayCount", { count: person.noticeDays })}
        />
        <ValueRow
          label={t("fields.travelsByAir")}
          value={person.travelsByAir ? t("yes") : t("no")}
        />
      </Panel>
    </Card>
  );
}
