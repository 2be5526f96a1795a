import StickyNote from "lucide-react-native/icons/sticky-note";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../ui/Card";
import { CardHeader } from "../ui/CardHeader";
import { Text } from "../ui/Text";

export function AssignmentNoteCard({ note }: { note: string }): ReactElement | null {
  const { t } = useTranslation("planning");
  if (!note) return null;
  return (
    <Card>
      <CardHeader icon={StickyNote} tone="neutral" title={t("fields.note")} />
      <Text selectable>{note}</Text>
    </Card>
  );
}
