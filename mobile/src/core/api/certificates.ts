import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";

import type { LocalFile } from "../../platform/localFile";
import { type Schemas, api, unwrap } from "./client";
import { useClientId } from "./clientId";
import { fetchAllPages } from "./cursorList";
import { uploadFiles } from "./upload";

export type Certificate = Schemas["Certificate"];

interface CertificateInput extends Omit<Schemas["CertificateRequest"], "scan"> {
  /** A file replaces the stored scan, null removes it, and undefined keeps it. */
  scan: LocalFile | null | undefined;
}

export function useCertificates(userId: string): UseQueryResult<Certificate[]> {
  return useQuery({
    queryKey: ["certificates", { userId }],
    queryFn: () =>
      fetchAllPages((cursor) =>
        unwrap(api.GET("/api/certificates", { params: { query: { userId, cursor } } })),
      ),
  });
}

export function useCertificate(id: string): UseQueryResult<Certificate> {
  return useQuery({
    queryKey: ["certificates", id],
    queryFn: () => unwrap(api.GET("/api/certificates/{id}", { params: { path: { id } } })),
  });
}

function createCertificate({ scan, ...body }: CertificateInput): Promise<Certificate> {
  if (scan) return uploadFiles("/api/certificates", body, { scan: [scan] });
  return unwrap(api.POST("/api/certificates", { body }));
}

function updateCertificate(
  id: string,
  { scan, ...fields }: CertificateInput,
): Promise<Certificate> {
  if (scan) return uploadFiles(`/api/certificates/${id}`, fields, { scan: [scan] }, "PATCH");
  return unwrap(
    api.PATCH("/api/certificates/{id}", { params: { path: { id } }, body: { ...fields, scan } }),
  );
}

/** Updates the certificate with `id`, or creates one when `id` is undefined. */
export function useSaveCertificate(
  id: string | undefined,
): UseMutationResult<Certificate, Error, CertificateInput> {
  const clientId = useClientId();
  return useMutation({
    mutationFn: (input) =>
      id ? updateCertificate(id, input) : createCertificate({ ...input, clientId }),
    meta: { invalidates: ["certificates"] },
  });
}

export function useDeleteCertificate(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => api.DELETE("/api/certificates/{id}", { params: { path: { id } } }),
    meta: { invalidates: ["certificates"] },
  });
}
