import dayjs from "dayjs";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { FormField, FormScreen, OfflineEntryNotice, useZodForm } from "../../components/form";
import { type EntryVessel, VesselEntryGate } from "../../components/onBoard/VesselEntryGate";
import { type UnsentReading, bunkerOutbox } from "../../core/api/bunker";
import { formatDateTime } from "../../core/format/dates";
import { formatLitres, formatNumber, parseWholeNumber } from "../../core/format/numbers";
import { useRouteParams } from "../../core/navigation/hooks";
import { useIsOnline } from "../../core/offline/connectivity";
import { sizes } from "../../theme";
import { Column } from "../../ui/Column";
import { Row } from "../../ui/Row";
import { CounterSheet } from "./CounterSheet";
import { DetailButton } from "./DetailButton";
import { Keypad } from "./Keypad";
import { LevelDisplay } from "./LevelDisplay";
import { LevelHint } from "./LevelHint";
import { TimeSheet } from "./TimeSheet";
import { MAX_LEVEL_LITRES, formatLevelRangeError, levelSchema } from "./readingSchema";

/** One digit more than the largest level has, so that too high a level gets a message. */
const MAX_DIGIT_COUNT = String(MAX_LEVEL_LITRES).length + 1;

const schema = z.object({
  levelLitres: levelSchema,
  counterReading: z.number().nullable(),
  takenAt: z.string().nullable(),
});

function normalizeDigits(text: string): string {
  return text
    .replace(/\D/g, "")
    .replace(/^0+(?=\d)/, "")
    .slice(0, MAX_DIGIT_COUNT);
}

export function QuickBunkerScreen(): ReactElement {
  const { t } = useTranslation("bunker");
  const params = useRouteParams<"QuickBunker">();
  const failedItem = bunkerOutbox.useItems().find((item) => item.id === params?.outboxItemId);
  return (
    <VesselEntryGate
      title={t("bunkerLevel")}
      vesselId={failedItem?.payload.vesselId ?? params?.vesselId}
      needsCaptain
    >
      {(vessel) => <QuickBunkerForm vessel={vessel} failedItem={failedItem} />}
    </VesselEntryGate>
  );
}

interface QuickBunkerFormProps {
  vessel: EntryVessel;
  failedItem: UnsentReading | undefined;
}

function QuickBunkerForm({ vessel, failedItem }: QuickBunkerFormProps): ReactElement {
  const { t } = useTranslation(["bunker", "common"]);
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<"counter" | "time">();
  const form = useZodForm(schema, {
    levelLitres: String(failedItem?.payload.levelLitres ?? ""),
    counterReading: failedItem?.payload.counterReading ?? null,
    takenAt: failedItem?.payload.takenAt ?? null,
  });
  const [digits, counterReading, takenAt] = useWatch({
    control: form.control,
    name: ["levelLitres", "counterReading", "takenAt"],
  });
  const levelLitres = parseWholeNumber(digits);
  const rangeError = (levelLitres ?? 0) > MAX_LEVEL_LITRES ? formatLevelRangeError() : undefined;
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <FormScreen
      form={form}
      title={t("bunkerLevel")}
      subtitle={vessel.name}
      width={sizes.narrowDialogWidth}
      summarizesErrors={false}
      banner={<OfflineEntryNotice />}
      submitLabel={isOnline ? undefined : t("quick.saveOffline")}
      savedMessage={t(isOnline ? "quick.saved" : "quick.savedOffline", {
        litres: formatLitres(levelLitres ?? 0),
      })}
      onSubmit={(values) =>
        bunkerOutbox.enqueue(
          { ...values, vesselId: vessel.id, takenAt: values.takenAt ?? dayjs().toISOString() },
          { replacesId: failedItem?.id },
        )
      }
    >
      <FormField form={form} name="levelLitres">
        {({ onChange, onSubmitEditing, error = rangeError }) => (
          <Column gap="md" style={styles.fill}>
            <Column justify="center" style={styles.fill}>
              <LevelDisplay
                digits={digits}
                isInvalid={Boolean(error)}
                onChange={(text) => onChange(normalizeDigits(text))}
                onSubmitEditing={onSubmitEditing}
              />
              <LevelHint
                vesselId={vessel.id}
                levelLitres={levelLitres}
                takenAt={takenAt}
                error={error}
              />
            </Column>
            <Row align="stretch">
              <DetailButton
                label={t("counterReading")}
                value={
                  counterReading === null ? t("common:optional") : formatNumber(counterReading)
                }
                onPress={() => setOpenSheet("counter")}
              />
              <DetailButton
                label={t("time")}
                value={takenAt ? formatDateTime(takenAt) : t("quick.now")}
                onPress={() => setOpenSheet("time")}
              />
            </Row>
            <Keypad digits={digits} onChange={(text) => onChange(normalizeDigits(text))} />
          </Column>
        )}
      </FormField>
      <FormField form={form} name="counterReading">
        {(field) => openSheet === "counter" && <CounterSheet {...field} onClose={closeSheet} />}
      </FormField>
      <FormField form={form} name="takenAt">
        {(field) => openSheet === "time" && <TimeSheet {...field} onClose={closeSheet} />}
      </FormField>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
