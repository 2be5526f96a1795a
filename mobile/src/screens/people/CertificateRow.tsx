import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Certificate } from "../../core/api/certificates";
import { formatDateWithYear } from "../../core/format/dates";
import type { ForegroundColor } from "../../theme";
import { ListRow } from "../../ui/ListRow";
import { ScanButton } from "./ScanButton";

const STATUS_COLORS: Record<Certificate["status"], ForegroundColor> = {
  valid: "secondary",
  expiring: "warning",
  expired: "danger",
};

interface CertificateRowProps {
  certificate: Certificate;
  onPress?: () => void;
}

export function CertificateRow({ certificate, onPress }: CertificateRowProps): ReactElement {
  const { t } = useTranslation("people");
  const title = certificate.name || t(`certificateKinds.${certificate.kind}`);
  return (
    <ListRow
      title={title}
      subtitle={t(`certificateStatuses.${certificate.status}`, {
        date: formatDateWithYear(certificate.expiresOn),
      })}
      subtitleColor={STATUS_COLORS[certificate.status]}
      action={certificate.scanContentType && <ScanButton certificate={certificate} title={title} />}
      onPress={onPress}
    />
  );
}
