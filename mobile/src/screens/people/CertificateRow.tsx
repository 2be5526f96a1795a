import Award from "lucide-react-native/icons/award";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Certificate } from "../../core/api/certificates";
import { formatDateWithYear } from "../../core/format/dates";
import type { Tone } from "../../theme";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";
import { ScanButton } from "./ScanButton";

const STATUS_TONES: Record<Certificate["status"], Tone> = {
  valid: "success",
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
  const tone = STATUS_TONES[certificate.status];
  return (
    <ListRow
      title={title}
      subtitle={t(`certificateStatuses.${certificate.status}`, {
        date: formatDateWithYear(certificate.expiresOn),
      })}
      subtitleColor={certificate.status === "valid" ? "secondary" : tone}
      leading={<IconTile icon={Award} tone={tone} />}
      action={certificate.scanContentType && <ScanButton certificate={certificate} title={title} />}
      onPress={onPress}
    />
  );
}
