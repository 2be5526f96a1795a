import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CallButton } from "../../../components/CallButton";
import type { Candidate } from "../../../core/api/plans";
import { sizes, spacing, useIsWide } from "../../../theme";
import { Avatar } from "../../../ui/Avatar";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { Column } from "../../../ui/Column";
import { IconLabel } from "../../../ui/IconLabel";
import { ListRow } from "../../../ui/ListRow";
import { Row } from "../../../ui/Row";
import { formatReason } from "../../../components/formatReasons";

interface CandidateRowProps {
  candidate: Candidate;
  isRecommended: boolean;
  /** The person whose assignment is being saved. */
  pendingUserId: string | undefined;
  onPress: () => void;
  onPlan: () => void;
}

export function CandidateRow({
  candidate: { userId, name, phone, reasons },
  isRecommended,
  pendingUserId,
  onPress,
  onPlan,
}: CandidateRowProps): ReactElement {
  const { t } = useTranslation("gaps");
  const isWide = useIsWide();
  const facts = reasons.filter((reason) => !reason.isWarning).map(formatReason);
  const warnings = reasons.filter((reason) => reason.isWarning).map(formatReason);
  const content = (
    <>
      <ListRow
        leading={isWide && <Avatar name={name} />}
        title={name}
        subtitle={facts.join(isWide ? " · " : "\n")}
        onPress={onPress}
        action={
          <Row>
            <CallButton name={name} phone={phone} />
            <Button
              label={t("plan")}
              aria-label={t("planPerson", { name })}
              variant={isRecommended ? "primary" : "secondary"}
              compact
              isLoading={pendingUserId === userId}
              disabled={pendingUserId !== undefined && pendingUserId !== userId}
              onPress={onPlan}
            />
          </Row>
        }
      />
      {warnings.length > 0 && (
        <Column gap="xs" style={isWide && styles.belowName}>
          {warnings.map((warning) => (
            <IconLabel key={warning} icon={TriangleAlert} tone="warning" label={warning} />
          ))}
        </Column>
      )}
    </>
  );
  return isWide ? (
    <Column>{content}</Column>
  ) : (
    <Card gap="xs" padding="md">
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({ belowName: { paddingLeft: sizes.tile + spacing.md } });
