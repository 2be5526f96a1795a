import { type UseMutationResult, useMutation } from "@tanstack/react-query";

import { updateCurrentUser, useCurrentUser } from "../session/session";
import { type Schemas, api, unwrap } from "./client";

export function useUpdateCompany(): UseMutationResult<
  Schemas["Company"],
  Error,
  Schemas["PatchedCompanyRequest"]
> {
  const user = useCurrentUser();
  return useMutation({
    mutationFn: (body) => unwrap(api.PATCH("/api/company", { body })),
    onSuccess: (company) => updateCurrentUser({ ...user, company }),
    meta: { invalidates: ["company"] },
  });
}
