import { type UseMutationResult, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { type CurrentUser, updateCurrentUser } from "../session/session";
import { type Schemas, api, unwrap } from "./client";

/** Keeps the stored user in step with the server: role, language and company settings. */
export function useCurrentUserSync(): void {
  const { data: user } = useQuery({
    queryKey: ["me"],
    queryFn: () => unwrap(api.GET("/api/me")),
    meta: { dependsOn: ["users", "company"] },
  });

  useEffect(() => {
    if (user) void updateCurrentUser(user);
  }, [user]);
}

export function useUpdateMe(): UseMutationResult<
  CurrentUser,
  Error,
  Schemas["PatchedProfileRequest"]
> {
  return useMutation({
    mutationFn: (body) => unwrap(api.PATCH("/api/me", { body })),
    onSuccess: updateCurrentUser,
    meta: { invalidates: ["users", "notifications"] },
  });
}
