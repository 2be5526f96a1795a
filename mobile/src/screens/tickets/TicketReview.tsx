import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen, useZodForm } from "../../components/form";
import type { Assignment } from "../../core/api/assignments";
import { type Ticket, useConfirmTicket } from "../../core/api/tickets";
import { useIsWide } from "../../theme";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { formatAssignment } from "./formatAssignment";
import { LegCard } from "./LegCard";
import { LegList } from "./LegList";
import { LegWarnings } from "./LegWarnings";
import { OriginalPane, getDialogWidth } from "./OriginalPane";
import { FlaggedFieldsNotice, SharedFileNotice } from "./ReadingNotices";
import { TicketFields } from "./TicketFields";
import { ticketSchema } from "./ticketSchema";
import { EMPTY_LEG, EMPTY_TICKET, getSuggestedValues, listFlaggedKeys } from "./ticketValues";

interface TicketReviewProps {
  assignment: Assignment;
  /** Read once, so that a late suggestion never replaces typed values. */
  draft?: Ticket;
  hasReadFailed?: boolean;
}

/** The form for a new ticket. It shows one leg at a time and saves the selected ones together. */
export function TicketReview({
  assignment,
  draft,
  hasReadFailed,
}: TicketReviewProps): ReactElement {
  const { t } = useTranslation("tickets");
  const isWide = useIsWide();
  const confirmation = useConfirmTicket(assignment.id, draft?.id);
  const [suggestion] = useState(draft?.suggestion);
  const form = useZodForm(ticketSchema, suggestion ? getSuggestedValues(suggestion) : EMPTY_TICKET);
  const legs = useWatch({ control: form.control, name: "legs" });
  const [flaggedKeys, setFlaggedKeys] = useState(suggestion ? listFlaggedKeys(suggestion) : []);
  const [requestedIndex, setRequestedIndex] = useState(0);

  const selectedIndexes = legs.flatMap((leg, index) => (leg.isSelected ? index : []));
  const index = legs[requestedIndex]?.isSelected ? requestedIndex : (selectedIndexes[0] ?? 0);
  const nextIndex = selectedIndexes.find((selectedIndex) => selectedIndex > index);
  const flaggedFieldsNotice = suggestion && (
    <FlaggedFieldsNotice flaggedKeys={flaggedKeys} legIndex={index} />
  );

  async function continueToLeg(legIndex: number): Promise<boolean> {
    const isValid = await form.trigger([`legs.${index}`, "bookingRef", "passengerName"]);
    if (isValid) setRequestedIndex(legIndex);
    return isValid;
  }

  async function addLeg(): Promise<void> {
    if (!(await continueToLeg(legs.length))) return;
    const fromAirport = legs.at(-1)?.toAirport ?? null;
    form.setValue("legs", [...legs, { ...EMPTY_LEG, fromAirport }], { shouldDirty: true });
  }

  function selectLeg(legIndex: number, isSelected: boolean): void {
    form.setValue(`legs.${legIndex}.isSelected`, isSelected, { shouldDirty: true });
    form.clearErrors(`legs.${legIndex}`);
  }

  function showFirstInvalidLeg(): void {
    const isInvalid = (legIndex: number): boolean => form.getFieldState(`legs.${legIndex}`).invalid;
    setRequestedIndex(selectedIndexes.find(isInvalid) ?? index);
  }

  return (
    <FormScreen
      form={form}
      title={t(suggestion ? "form.checkTitle" : "form.enterTitle")}
      subtitle={formatAssignment(assignment)}
      width={getDialogWidth(draft)}
      submitLabel={t("form.confirm", { count: selectedIndexes.length })}
      savedMessage={t("form.saved", { userName: assignment.userName })}
      nextStep={
        nextIndex === undefined
          ? undefined
          : {
              label: t("form.next", { position: nextIndex + 1 }),
              onPress: () => void continueToLeg(nextIndex),
            }
      }
      onInvalid={showFirstInvalidLeg}
      onSubmit={(values) => confirmation.mutateAsync(values.legs)}
    >
      <OriginalPane
        ticket={draft}
        notice={
          suggestion && (
            <>
              <SharedFileNotice
                passengerNames={suggestion.passengerNames}
                userName={assignment.userName}
              />
              {isWide && flaggedFieldsNotice}
            </>
          )
        }
      >
        {hasReadFailed && (
          <Notice tone="warning" title={t("import.failed")} message={t("import.failedMessage")} />
        )}
        {(draft || legs.length > 1) && (
          <LegCard form={form} index={index} ticket={draft}>
            {legs.length > 1 && (
              <LegList
                legs={legs}
                shownIndex={index}
                onShow={setRequestedIndex}
                onSelect={selectLeg}
              />
            )}
          </LegCard>
        )}
        {!isWide && flaggedFieldsNotice}
        <LegWarnings
          key={`warnings-${index}`}
          form={form}
          index={index}
          assignmentId={assignment.id}
        />
        <TicketFields
          key={index}
          form={form}
          index={index}
          flaggedKeys={flaggedKeys}
          onEdit={(editedKey) => setFlaggedKeys(flaggedKeys.filter((key) => key !== editedKey))}
        />
        {nextIndex === undefined && (
          <Button
            label={t("form.addLeg")}
            icon={Plus}
            variant="plain"
            compact
            onPress={() => void addLeg()}
          />
        )}
      </OriginalPane>
    </FormScreen>
  );
}
