import Maximize from "lucide-react-native/icons/maximize-2";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ImageViewer, RemoteImage } from "../../components/files";
import { type Ticket, getTicketFile } from "../../core/api/tickets";
import { radii, sizes, spacing, useIsWide } from "../../theme";
import { Chip } from "../../ui/Chip";
import { Panes } from "../../ui/Panes";
import { Touchable } from "../../ui/Touchable";

const PREVIEW_HEIGHT = 12 * sizes.control;

export function getDialogWidth(ticket: Ticket | undefined): number {
  return ticket?.fileName ? 2 * sizes.dialogWidth : sizes.dialogWidth;
}

interface OriginalPaneProps extends PropsWithChildren {
  ticket: Ticket | undefined;
  /** A notice about the file. */
  notice?: ReactNode;
}

/** On a computer, puts the first page of the ticket's file beside `children`. */
export function OriginalPane({ ticket, notice, children }: OriginalPaneProps): ReactNode {
  const { t } = useTranslation("tickets");
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const isWide = useIsWide();
  const file = ticket && getTicketFile(ticket);
  if (!isWide || !file)
    return (
      <>
        {notice}
        {children}
      </>
    );

  const path = `${file.path}?variant=preview` as const;
  const preview = (
    <>
      {notice}
      <Touchable feedback="highlight" onPress={() => setIsViewerOpen(true)}>
        <RemoteImage path={path} contentFit="contain" style={styles.image} />
        <View style={styles.hint}>
          <Chip icon={Maximize} label={t("form.enlarge")} />
        </View>
      </Touchable>
      {isViewerOpen && (
        <ImageViewer title={file.name} images={[{ path }]} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
  return <Panes primary={preview} secondary={children} />;
}

const styles = StyleSheet.create({
  image: { height: PREVIEW_HEIGHT, borderRadius: radii.lg },
  hint: { position: "absolute", right: spacing.md, bottom: spacing.md },
});
