import Award from "lucide-react-native/icons/award";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryView } from "../../components/QueryView";
import { useCertificates } from "../../core/api/certificates";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { useAppNavigation } from "../../core/navigation/hooks";
import { useCurrentUser } from "../../core/session/session";
import { Card } from "../../ui/Card";
import { EmptyView } from "../../ui/EmptyView";
import { Notice } from "../../ui/Notice";
import { Panes } from "../../ui/Panes";
import { RowGroup } from "../../ui/RowGroup";
import { Screen } from "../../ui/Screen";
import { CertificateRow } from "./CertificateRow";

export function MyCertificatesScreen(): ReactElement {
  const { t } = useTranslation("people");
  const navigation = useAppNavigation();
  const query = useCertificates(useCurrentUser().id);

  return (
    <Screen
      title={t("certificate.mine")}
      onBack={() => navigation.goBack()}
      onRefresh={refetchActiveQueries}
    >
      <QueryView query={query}>
        {(certificates) =>
          certificates.length === 0 ? (
            <EmptyView
              icon={Award}
              title={t("certificate.emptyTitle")}
              message={t("certificate.askOffice")}
            />
          ) : (
            <Panes
              primary={
                <Card>
                  <RowGroup>
                    {certificates.map((certificate) => (
                      <CertificateRow key={certificate.id} certificate={certificate} />
                    ))}
                  </RowGroup>
                </Card>
              }
              secondary={<Notice tone="neutral" message={t("certificate.askOffice")} />}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
