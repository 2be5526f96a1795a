import FileUp from "lucide-react-native/icons/file-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFilePicker } from "../../components/files";
import { getErrorMessage } from "../../core/api/errors";
import type { LocalFile } from "../../platform/localFile";
import { createThemedStyles, radii, sizes, spacing, useIsWide } from "../../theme";
import { Button } from "../../ui/Button";
import { Column } from "../../ui/Column";
import { IconTile } from "../../ui/IconTile";
import { Notice } from "../../ui/Notice";
import { Text } from "../../ui/Text";

interface TicketSourcesProps {
  uploadError: Error | null;
  onPick: (file: LocalFile) => void;
}

/** The ways to hand in a ticket file. */
export function TicketSources({ uploadError, onPick }: TicketSourcesProps): ReactElement {
  const { t } = useTranslation("tickets");
  const styles = useStyles();
  const isWide = useIsWide();
  const picker = useFilePicker({ allowPdf: true, onPick: ([file]) => file && onPick(file) });

  return (
    <>
      {picker.notice ??
        (uploadError && <Notice tone="danger" message={getErrorMessage(uploadError)} />)}
      <Column gap="xl" style={[styles.zone, picker.isDragging && styles.hovered]}>
        <Column gap="sm" align="center">
          <IconTile icon={FileUp} large />
          <Text variant="heading" align="center">
            {t(isWide ? "import.dropTitle" : "import.pickTitle")}
          </Text>
          <Text color="secondary" align="center">
            {t("import.pickMessage")}
          </Text>
        </Column>
        <Column gap="sm">
          {[...picker.sources].reverse().map((source, index) => (
            <Button
              key={source.label}
              variant={index === 0 ? "primary" : "secondary"}
              disabled={picker.isPreparing}
              {...source}
            />
          ))}
        </Column>
        <Text variant="caption" color="secondary" align="center">
          {t("import.limits")}
        </Text>
      </Column>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  zone: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxxl,
    borderWidth: sizes.focusBorder,
    borderStyle: "dashed",
    borderColor: colors.fieldBorder,
    borderRadius: radii.lg,
  },
  hovered: { borderColor: colors.link, backgroundColor: colors.tones.info.background },
}));
