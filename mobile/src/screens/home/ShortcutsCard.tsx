import Award from "lucide-react-native/icons/award";
import Building2 from "lucide-react-native/icons/building-2";
import TreePalm from "lucide-react-native/icons/tree-palm";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CallButton } from "../../components/CallButton";
import { useCertificates } from "../../core/api/certificates";
import { useAppNavigation } from "../../core/navigation/hooks";
import { useCurrentUser } from "../../core/session/session";
import { Card } from "../../ui/Card";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";
import { RowGroup } from "../../ui/RowGroup";

/** The user's leave and certificates, and the office's phone number. */
export function ShortcutsCard(): ReactElement {
  const { t } = useTranslation(["crewHome", "people", "common"]);
  const navigation = useAppNavigation();
  const { id, company } = useCurrentUser();
  const renewalCount =
    useCertificates(id).data?.filter(({ status }) => status !== "valid").length ?? 0;
  return (
    <Card>
      <RowGroup>
        <ListRow
          title={t("people:leave.mine")}
          leading={<IconTile icon={TreePalm} />}
          onPress={() => navigation.navigate("MyAbsences")}
        />
        <ListRow
          title={t("people:certificate.mine")}
          subtitle={
            renewalCount > 0 ? t("certificatesToRenew", { count: renewalCount }) : undefined
          }
          subtitleColor="warning"
          leading={<IconTile icon={Award} tone={renewalCount > 0 ? "warning" : "success"} />}
          onPress={() => navigation.navigate("MyCertificates")}
        />
        {company.phone !== "" && (
          <ListRow
            title={t("common:roles.office")}
            subtitle={company.phone}
            leading={<IconTile icon={Building2} tone="neutral" />}
            action={<CallButton name={company.name} phone={company.phone} />}
          />
        )}
      </RowGroup>
    </Card>
  );
}
