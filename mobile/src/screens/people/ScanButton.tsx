import FileText from "lucide-react-native/icons/file-text";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ImageViewer } from "../../components/files";
import { showErrorToast } from "../../components/showErrorToast";
import type { Certificate } from "../../core/api/certificates";
import { openRemoteFile } from "../../core/files/downloads";
import { PDF_MIME_TYPE } from "../../core/files/prepareFile";
import { RoundButton } from "../../ui/RoundButton";

interface ScanButtonProps {
  certificate: Certificate;
  title: string;
}

/** Shows a photo in the app, and hands a PDF to the device's viewer. */
export function ScanButton({ certificate, title }: ScanButtonProps): ReactElement {
  const { t } = useTranslation("people");
  const [isViewing, setIsViewing] = useState(false);
  // A replaced scan keeps its path, so the version keeps the image cache from showing the old one.
  const path =
    `/api/certificates/${certificate.id}/scan?version=${Date.parse(certificate.updatedAt)}` as const;

  function openScan(): void {
    if (certificate.scanContentType === PDF_MIME_TYPE) {
      openRemoteFile({ path, name: `${t(`certificateKinds.${certificate.kind}`)}.pdf` }).catch(
        showErrorToast,
      );
    } else {
      setIsViewing(true);
    }
  }

  return (
    <>
      <RoundButton
        icon={FileText}
        label={t("certificate.openScan", { title })}
        onPress={openScan}
      />
      {isViewing && (
        <ImageViewer
          title={title}
          images={[{ path: `${path}&variant=preview` }]}
          onClose={() => setIsViewing(false)}
        />
      )}
    </>
  );
}
