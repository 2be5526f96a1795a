import { saveRemoteFile } from "../files/downloads";
import { api } from "./client";
import { refetchActiveQueries } from "./queryClient";
import type { User } from "./users";

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

export function savePersonalData({ id, name }: User): Promise<void> {
  const fileName = `Walboord ${name.replace(RESERVED_FILE_NAME_CHARACTERS, "")}.zip`;
  return saveRemoteFile({ path: `/api/users/${id}/export`, name: fileName });
}

export async function signOutEverywhere(id: string): Promise<void> {
  await api.POST("/api/users/{id}/sign-out", { params: { path: { id } } });
}

export async function anonymizeUser(id: string): Promise<void> {
  await api.POST("/api/users/{id}/anonymize", { params: { path: { id } } });
  await refetchActiveQueries();
}
