import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { INVALIDATES_ASSIGNMENTS } from "./assignments";
import { api, unwrap, type Schemas } from "./client";

export type RotationRequest = Schemas["RotationRequest"];
export type RotationPreview = Schemas["RotationPreview"];

export function usePreviewRotation(): UseMutationResult<RotationPreview, Error, RotationRequest> {
  return useMutation({
    mutationFn: (body) => unwrap(api.POST("/api/rotations/preview", { body })),
  });
}

export function useCreateRotation(): UseMutationResult<unknown, Error, RotationRequest> {
  return useMutation({
    mutationFn: (body) => api.POST("/api/rotations", { body }),
    meta: INVALIDATES_ASSIGNMENTS,
  });
}
