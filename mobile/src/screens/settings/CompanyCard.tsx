import Building2 from "lucide-react-native/icons/building-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CallButton } from "../../components/CallButton";
import { useAppNavigation } from "../../core/navigation/hooks";
import { useCurrentUser } from "../../core/session/session";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { Panel } from "../../ui/Panel";
import { TextLink } from "../../ui/TextLink";
import { ValueRow } from "../../ui/ValueRow";
import { formatTimeZone } from "./timeZones";

export function CompanyCard(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const navigation = useAppNavigation();
  const { role, company } = useCurrentUser();
  return (
    <Card>
      <CardHeader
        title={company.name}
        icon={Building2}
        trailing={
          role === "office" ? (
            <TextLink
              label={t("common:edit")}
              aria-label={t("company.edit")}
              onPress={() => navigation.navigate("CompanyForm")}
            />
          ) : (
            <CallButton name={company.name} phone={company.phone} />
          )
        }
      />
      <Panel gap="md">
        <ValueRow label={t("company.phone")} value={company.phone || t("phone.missing")} />
        <ValueRow label={t("company.timeZone")} value={formatTimeZone(company.timeZone)} />
      </Panel>
    </Card>
  );
}
