import History from "lucide-react-native/icons/history";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { type ChangeRecord, useChanges } from "../../core/api/changes";
import { formatDateTime } from "../../core/format/dates";
import { useCurrentUser } from "../../core/session/session";
import { Avatar } from "../../ui/Avatar";
import { Button } from "../../ui/Button";
import { Column } from "../../ui/Column";
import { ListRow } from "../../ui/ListRow";
import { Panel } from "../../ui/Panel";
import { RoundButton } from "../../ui/RoundButton";
import { RowGroup } from "../../ui/RowGroup";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { QueryView } from "../QueryView";
import { type FieldTimeZones, useChangeFormatter } from "./useChangeFormatter";

interface ChangeHistoryProps {
  /** The id of an assignment, ticket or claim. */
  recordId: string;
  timeZones?: FieldTimeZones;
}

/** Opens the list of who changed a record and when. Only the office gets the button. */
export function ChangeHistoryButton(props: ChangeHistoryProps): ReactElement | null {
  const { t } = useTranslation("history");
  const [isOpen, setIsOpen] = useState(false);
  if (useCurrentUser().role !== "office") return null;

  return (
    <>
      <RoundButton icon={History} label={t("title")} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t("title")} onClose={() => setIsOpen(false)}>
        <ChangeList {...props} />
      </Sheet>
    </>
  );
}

function ChangeList({ recordId, timeZones }: ChangeHistoryProps): ReactElement {
  const { t } = useTranslation("history");
  const query = useChanges(recordId);
  const formatChanges = useChangeFormatter(timeZones);

  function renderRecord({ id, action, actorName, createdAt, changes }: ChangeRecord): ReactElement {
    const lines = formatChanges(changes);
    return (
      <Column key={id} gap="xs">
        <ListRow
          leading={<Avatar name={actorName} />}
          title={t(`actions.${action}`, { name: actorName })}
          subtitle={formatDateTime(createdAt)}
        />
        {lines.length > 0 && (
          <Panel gap="sm">
            {lines.map(({ label, before, after }) => (
              <Column key={label}>
                <Text variant="caption" color="secondary">
                  {label}
                </Text>
                <Text>{before === null ? after : `${before} → ${after}`}</Text>
              </Column>
            ))}
          </Panel>
        )}
      </Column>
    );
  }

  return (
    <QueryView query={query}>
      {(records) => (
        <>
          {records.length === 0 && <Text color="secondary">{t("empty")}</Text>}
          <RowGroup>{records.map(renderRecord)}</RowGroup>
          {query.hasNextPage && (
            <Button
              variant="secondary"
              label={t("showOlder")}
              isLoading={query.isFetchingNextPage}
              onPress={query.loadMore}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
