import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormField, FormLoader, FormScreen, useZodForm } from "../../components/form";
import {
  type Certificate,
  useCertificate,
  useDeleteCertificate,
  useSaveCertificate,
} from "../../core/api/certificates";
import { useUser } from "../../core/api/users";
import { useRouteParams } from "../../core/navigation/hooks";
import { DateField } from "../../ui/DateField";
import { SelectField } from "../../ui/SelectField";
import { TextField } from "../../ui/TextField";
import { ScanField, type ScanValue } from "./ScanField";

const CERTIFICATE_KINDS = ["qualification", "medical", "adn", "radar", "other"] as const;

const certificateSchema = z.object({
  kind: z.enum(CERTIFICATE_KINDS),
  name: z.string().trim().max(100),
  expiresOn: z.string().nullable().pipe(z.string()),
  scan: z.custom<ScanValue>(),
  updatedAt: z.string().optional(),
});

function toFormValues(certificate: Certificate | undefined): z.input<typeof certificateSchema> {
  if (certificate) return { ...certificate, scan: certificate.scanContentType ? "stored" : null };
  return { kind: "qualification", name: "", expiresOn: null, scan: null };
}

export function CertificateFormScreen(): ReactElement {
  const { userId, certificateId } = useRouteParams<"CertificateForm">();
  return certificateId ? (
    <CertificateEditor certificateId={certificateId} />
  ) : (
    <CertificateForm userId={userId} />
  );
}

function CertificateEditor({ certificateId }: { certificateId: string }): ReactElement {
  const { t } = useTranslation("people");
  return (
    <FormLoader title={t("certificate.edit")} query={useCertificate(certificateId)}>
      {(certificate) => <CertificateForm userId={certificate.userId} certificate={certificate} />}
    </FormLoader>
  );
}

function CertificateForm({
  userId,
  certificate,
}: {
  userId: string;
  certificate?: Certificate;
}): ReactElement {
  const { t } = useTranslation("people");
  const person = useUser(userId).data;
  const form = useZodForm(certificateSchema, toFormValues(certificate));
  const kind = useWatch({ control: form.control, name: "kind" });
  const saveCertificate = useSaveCertificate(certificate?.id);
  const deleteCertificate = useDeleteCertificate();
  const kindOptions = CERTIFICATE_KINDS.map((value) => ({
    value,
    label: t(`certificateKinds.${value}`),
  }));

  return (
    <FormScreen
      form={form}
      title={certificate ? t("certificate.edit") : t("certificate.add")}
      subtitle={person?.name}
      latestValues={certificate && toFormValues(certificate)}
      onSubmit={({ scan, ...values }) =>
        saveCertificate.mutateAsync({
          userId,
          ...values,
          scan: scan === "stored" ? undefined : scan,
        })
      }
      deletion={
        certificate && {
          label: t("certificate.delete"),
          title: t("certificate.deleteTitle"),
          message: t("certificate.deleteMessage"),
          deletedMessage: t("certificate.deleted"),
          onDelete: () => deleteCertificate.mutateAsync(certificate.id),
        }
      }
    >
      <FormField form={form} name="kind">
        {(field) => <SelectField label={t("certificate.kind")} options={kindOptions} {...field} />}
      </FormField>
      {kind === "other" && (
        <FormField form={form} name="name">
          {(field) => <TextField label={t("fields.name")} optional {...field} />}
        </FormField>
      )}
      <FormField form={form} name="expiresOn">
        {(field) => (
          <DateField
            label={t("certificate.expiresOn")}
            hint={t("certificate.reminderHint")}
            {...field}
          />
        )}
      </FormField>
      <FormField form={form} name="scan">
        {(field) => <ScanField {...field} />}
      </FormField>
    </FormScreen>
  );
}
