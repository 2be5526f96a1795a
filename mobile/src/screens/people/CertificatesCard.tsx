import Award from "lucide-react-native/icons/award";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RecordsCard } from "../../components/RecordsCard";
import { useCertificates } from "../../core/api/certificates";
import type { User } from "../../core/api/users";
import { useAppNavigation } from "../../core/navigation/hooks";
import { CertificateRow } from "./CertificateRow";

export function CertificatesCard({ person }: { person: User }): ReactElement {
  const { t } = useTranslation("people");
  const navigation = useAppNavigation();
  const userId = person.id;
  const addAction = {
    label: t("certificate.add"),
    onPress: () => navigation.navigate("CertificateForm", { userId }),
  };
  return (
    <RecordsCard
      title={t("certificate.title")}
      icon={Award}
      tone="success"
      query={useCertificates(userId)}
      emptyMessage={t("certificate.empty")}
      addAction={person.active ? addAction : undefined}
      renderItem={(certificate) => (
        <CertificateRow
          key={certificate.id}
          certificate={certificate}
          onPress={() =>
            navigation.navigate("CertificateForm", { userId, certificateId: certificate.id })
          }
        />
      )}
    />
  );
}
