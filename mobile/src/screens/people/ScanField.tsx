import FileText from "lucide-react-native/icons/file-text";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFilePicker } from "../../components/files";
import type { LocalFile } from "../../platform/localFile";
import { Button } from "../../ui/Button";
import { FieldFrame } from "../../ui/FieldFrame";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";
import { Panel } from "../../ui/Panel";
import { RoundButton } from "../../ui/RoundButton";
import { Row } from "../../ui/Row";

/** A newly picked file, the scan that the server already has, or none. */
export type ScanValue = LocalFile | "stored" | null;

interface ScanFieldProps {
  value: ScanValue;
  error?: string;
  onChange: (value: ScanValue) => void;
}

export function ScanField({ value, error, onChange }: ScanFieldProps): ReactElement {
  const { t } = useTranslation("people");
  const picker = useFilePicker({ allowPdf: true, onPick: ([file]) => onChange(file ?? null) });
  return (
    <FieldFrame label={t("certificate.scan")} error={error} optional>
      {value ? (
        <Panel>
          <ListRow
            title={value === "stored" ? t("certificate.storedScan") : value.name}
            leading={<IconTile icon={FileText} />}
            action={
              <RoundButton
                icon={X}
                variant="plain"
                label={t("certificate.removeScan")}
                onPress={() => onChange(null)}
              />
            }
          />
        </Panel>
      ) : (
        <Row wrap>
          {picker.sources.map((source) => (
            <Button
              key={source.label}
              compact
              variant="secondary"
              isLoading={picker.isPreparing}
              {...source}
            />
          ))}
        </Row>
      )}
      {picker.notice}
    </FieldFrame>
  );
}
