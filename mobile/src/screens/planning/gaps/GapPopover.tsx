import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, type LayoutRectangle } from "react-native";

import { FormError } from "../../../components/form";
import type { Vacancy } from "../../../core/api/plans";
import { useAppNavigation } from "../../../core/navigation/hooks";
import { spacing } from "../../../theme";
import { Button } from "../../../ui/Button";
import { Column } from "../../../ui/Column";
import { Popover } from "../../../ui/Popover";
import { Text } from "../../../ui/Text";
import { CandidateList } from "./CandidateList";
import { useGapOffer } from "./useGapOffer";
import { usePlanCandidate } from "./usePlanCandidate";

const INITIAL_CANDIDATE_COUNT = 3;
const POPOVER_SIZE = { width: 460, height: 420, minHeight: 340 };

interface GapPopoverProps {
  gap: Vacancy;
  anchor: LayoutRectangle;
  onClose: () => void;
}

/** "Who can fill this?" beside the bar of `gap`, so that the plan around it stays in view. */
export function GapPopover({ gap, anchor, onClose }: GapPopoverProps): ReactElement {
  const { t } = useTranslation("gaps");
  const navigation = useAppNavigation();
  const { vacancy, remainingVacancy, title, subtitle } = useGapOffer(gap);
  const planning = usePlanCandidate(vacancy, onClose);

  function openForm(userId?: string): void {
    onClose();
    navigation.navigate("AssignmentForm", { ...remainingVacancy, userId });
  }

  return (
    <Popover
      label={title}
      anchor={{ ...anchor, width: Math.min(anchor.width, POPOVER_SIZE.width) }}
      size={POPOVER_SIZE}
      onClose={onClose}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Column gap="xxs">
          <Text variant="label" color="secondary">
            {subtitle}
          </Text>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
        </Column>
        <CandidateList
          vacancy={vacancy}
          planning={planning}
          initialCount={INITIAL_CANDIDATE_COUNT}
          onNamePress={openForm}
        />
        <FormError error={planning.error} />
        <Button label={t("openForm")} variant="secondary" compact onPress={() => openForm()} />
      </ScrollView>
    </Popover>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
