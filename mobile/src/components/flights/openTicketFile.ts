import { getTicketFile, type Ticket } from "../../core/api/tickets";
import { openRemoteFile } from "../../core/files/downloads";
import { showErrorToast } from "../showErrorToast";

export function openTicketFile(ticket: Ticket): void {
  const file = getTicketFile(ticket);
  if (file) openRemoteFile(file).catch(showErrorToast);
}
