import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { CallButton } from "../../components/CallButton";
import { FormField, FormLoader, FormScreen, useZodForm } from "../../components/form";
import { PhoneField, phoneSchema } from "../../components/form/PhoneField";
import { type Vessel, useDeleteVessel, useSaveVessel, useVessel } from "../../core/api/vessels";
import { useOpenTab, useRouteParams } from "../../core/navigation/hooks";
import { Card } from "../../ui/Card";
import { RowGroup } from "../../ui/RowGroup";
import { Stepper } from "../../ui/Stepper";
import { SwitchField } from "../../ui/SwitchField";
import { TextField } from "../../ui/TextField";
import { OutOfServiceCard } from "./OutOfServiceCard";

const MAX_CREW_COUNT = 20;

const vesselSchema = z.object({
  name: z.string().trim().min(1).max(100),
  registrationNo: z.string().trim().max(30),
  phone: phoneSchema,
  minCrew: z.number(),
  minCaptains: z.number(),
  requiresAdn: z.boolean(),
  updatedAt: z.string().optional(),
});

const NEW_VESSEL = {
  name: "",
  registrationNo: "",
  phone: "",
  minCrew: 3,
  minCaptains: 1,
  requiresAdn: false,
};

export function VesselFormScreen(): ReactElement {
  const vesselId = useRouteParams<"VesselForm">()?.vesselId;
  return vesselId ? <VesselEditor vesselId={vesselId} /> : <VesselForm />;
}

function VesselEditor({ vesselId }: { vesselId: string }): ReactElement {
  const { t } = useTranslation("fleet");
  return (
    <FormLoader title={t("form.editTitle")} query={useVessel(vesselId)}>
      {(vessel) => <VesselForm vessel={vessel} />}
    </FormLoader>
  );
}

function VesselForm({ vessel }: { vessel?: Vessel }): ReactElement {
  const { t } = useTranslation("fleet");
  const openTab = useOpenTab();
  const form = useZodForm(vesselSchema, vessel ?? NEW_VESSEL);
  const minCrew = useWatch({ control: form.control, name: "minCrew" });
  const saveVessel = useSaveVessel(vessel?.id);
  const deleteVessel = useDeleteVessel();

  return (
    <FormScreen
      form={form}
      title={vessel ? t("form.editTitle") : t("addVessel")}
      subtitle={vessel?.name}
      latestValues={vessel}
      onSubmit={saveVessel.mutateAsync}
      deletion={
        vessel && {
          label: t("form.delete"),
          title: t("form.deleteTitle", { name: vessel.name }),
          message: t("form.deleteMessage"),
          deletedMessage: t("form.deleted", { name: vessel.name }),
          onDelete: () => deleteVessel.mutateAsync(vessel.id),
          onDeleted: () => openTab("Fleet"),
        }
      }
    >
      <FormField form={form} name="name">
        {(field) => (
          <TextField
            label={t("form.name")}
            autoFocus={!vessel}
            autoCapitalize="words"
            autoCorrect={false}
            {...field}
          />
        )}
      </FormField>
      <FormField form={form} name="registrationNo">
        {(field) => (
          <TextField
            label={t("form.registrationNo")}
            autoCapitalize="characters"
            autoCorrect={false}
            optional
            {...field}
          />
        )}
      </FormField>
      <FormField form={form} name="phone">
        {(field) => (
          <PhoneField
            trailing={vessel && <CallButton name={vessel.name} phone={vessel.phone} plain />}
            {...field}
          />
        )}
      </FormField>
      <Card>
        <RowGroup>
          <FormField form={form} name="minCrew">
            {(field) => (
              <Stepper
                label={t("form.minCrew")}
                hint={t("form.minCrewHint")}
                min={1}
                max={MAX_CREW_COUNT}
                {...field}
              />
            )}
          </FormField>
          <FormField form={form} name="minCaptains">
            {(field) => (
              <Stepper
                label={t("form.minCaptains")}
                hint={t("form.minCaptainsHint")}
                min={1}
                max={minCrew}
                {...field}
              />
            )}
          </FormField>
          <FormField form={form} name="requiresAdn">
            {(field) => (
              <SwitchField
                label={t("form.requiresAdn")}
                hint={t("form.requiresAdnHint")}
                {...field}
              />
            )}
          </FormField>
        </RowGroup>
      </Card>
      {vessel && <OutOfServiceCard vesselId={vessel.id} />}
    </FormScreen>
  );
}
