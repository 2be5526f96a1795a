import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ImagePreview } from "../../components/files";
import { type Ticket, getTicketFile } from "../../core/api/tickets";
import { sizes, useIsWide } from "../../theme";
import { Panes } from "../../ui/Panes";

const PREVIEW_HEIGHT = 14 * sizes.control;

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
      <ImagePreview
        path={path}
        title={file.name}
        openLabel={t("form.enlarge")}
        minHeight={PREVIEW_HEIGHT}
      />
    </>
  );
  return <Panes primary={preview} secondary={children} />;
}
