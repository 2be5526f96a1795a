import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useShipmates, type Shipmate } from "../core/api/assignments";
import { formatPosition } from "../core/format/people";
import { formatPeriod } from "../core/format/periods";
import { sizes } from "../theme";
import { Avatar } from "../ui/Avatar";
import { Card } from "../ui/Card";
import { CardHeader } from "../ui/CardHeader";
import { ListRow } from "../ui/ListRow";
import { Skeleton } from "../ui/Skeleton";
import { Text } from "../ui/Text";
import { CallButton } from "./CallButton";
import { QueryView } from "./QueryView";

/** The people who share part of an assignment, with their dates. */
export function ShipmatesCard({ assignmentId }: { assignmentId: string }): ReactElement {
  const { t } = useTranslation("schedule");
  const query = useShipmates(assignmentId);
  return (
    <Card gap="sm">
      <CardHeader icon={Users} title={t("shipmates")} />
      <QueryView query={query} skeleton={<Skeleton height={sizes.control} />}>
        {(shipmates) =>
          shipmates.length === 0 ? (
            <Text color="secondary">{t("noShipmates")}</Text>
          ) : (
            shipmates.map((shipmate) => <ShipmateRow key={shipmate.assignmentId} {...shipmate} />)
          )
        }
      </QueryView>
    </Card>
  );
}

function ShipmateRow({ name, phone, rank, roleOnBoard, start, end }: Shipmate): ReactElement {
  const position = formatPosition({ role: roleOnBoard, rank });
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={`${position} · ${formatPeriod({ start, end })}`}
      action={<CallButton name={name} phone={phone} />}
    />
  );
}
