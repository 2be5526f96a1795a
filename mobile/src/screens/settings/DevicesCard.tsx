import LogOut from "lucide-react-native/icons/log-out";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmedAction } from "../../components/ConfirmedAction";
import { QueryView } from "../../components/QueryView";
import { type Device, signOutDevice, useDevices } from "../../core/api/devices";
import { formatDate, formatRelativeDay } from "../../core/format/dates";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { Chip } from "../../ui/Chip";
import { ListRow } from "../../ui/ListRow";
import { RoundButton } from "../../ui/RoundButton";
import { RowGroup } from "../../ui/RowGroup";
import { Skeleton } from "../../ui/Skeleton";

export function DevicesCard(): ReactElement {
  const { t } = useTranslation("privacy");
  const query = useDevices();
  return (
    <Card>
      <CardHeader
        icon={MonitorSmartphone}
        title={t("devices.title")}
        subtitle={t("devices.subtitle")}
      />
      <QueryView query={query} skeleton={<Skeleton />}>
        {(devices) => (
          <RowGroup>
            {[...devices].sort(compareDevices).map((device) => (
              <DeviceRow key={device.id} device={device} />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Card>
  );
}

function compareDevices(first: Device, second: Device): number {
  return (
    Number(second.isCurrent) - Number(first.isCurrent) ||
    Date.parse(second.lastUsedAt) - Date.parse(first.lastUsedAt)
  );
}

function DeviceRow({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation(["privacy", "common"]);
  const name = device.deviceName || t("devices.unnamed");
  const signInDate = t("devices.signedInOn", { date: formatDate(device.createdAt) });

  if (device.isCurrent) {
    return (
      <ListRow
        title={name}
        subtitle={signInDate}
        trailing={<Chip tone="success" label={t("devices.current")} />}
      />
    );
  }
  return (
    <ListRow
      title={name}
      subtitle={`${signInDate}\n${t("devices.lastUsed", { day: formatRelativeDay(device.lastUsedAt) })}`}
      action={
        <ConfirmedAction
          title={t("devices.signOutTitle", { name })}
          message={t("devices.signOutMessage")}
          confirmLabel={t("common:signOut")}
          successMessage={t("devices.signedOut")}
          onConfirm={() => signOutDevice(device.id)}
        >
          {(openConfirmation) => (
            <RoundButton
              icon={LogOut}
              label={t("devices.signOut", { name })}
              onPress={openConfirmation}
            />
          )}
        </ConfirmedAction>
      }
    />
  );
}
