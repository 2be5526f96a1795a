import BellRing from "lucide-react-native/icons/bell-ring";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FormError } from "../../components/form";
import { type BunkerStatus, useSetReminderDays } from "../../core/api/bunker";
import { getOptionalErrorMessage } from "../../core/api/errors";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";
import { Sheet } from "../../ui/Sheet";
import { Stepper } from "../../ui/Stepper";
import { Text } from "../../ui/Text";
import { showToast } from "../../ui/Toast";

const MAX_REMINDER_DAYS = 30;

export function ReminderCard({ status }: { status: BunkerStatus }): ReactElement {
  const { t } = useTranslation("bunker");
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={BellRing} tone="warning" />}
        title={t("reminder.title")}
        subtitle={t("reminder.summary", { count: status.bunkerReminderDays })}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ReminderSheet status={status} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

function ReminderSheet({
  status,
  onClose,
}: {
  status: BunkerStatus;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(["bunker", "common"]);
  const [dayCount, setDayCount] = useState(status.bunkerReminderDays);
  const { mutate, isPending, error } = useSetReminderDays(status.vesselId);

  function confirmSave(): void {
    showToast({ message: t("common:saved") });
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={t("reminder.title")}
      subtitle={status.vesselName}
      onClose={onClose}
      footer={
        <>
          <FormError error={getOptionalErrorMessage(error)} />
          <Button
            label={t("common:save")}
            isLoading={isPending}
            onPress={() => mutate(dayCount, { onSuccess: confirmSave })}
          />
        </>
      }
    >
      <Stepper
        label={t("reminder.days")}
        value={dayCount}
        onChange={setDayCount}
        min={1}
        max={MAX_REMINDER_DAYS}
      />
      <Text color="secondary">{t("reminder.explanation")}</Text>
    </Sheet>
  );
}
