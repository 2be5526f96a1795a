import { type UseMutationResult, useMutation } from "@tanstack/react-query";

import { getDeviceName } from "../../platform/deviceName";
import { startSession } from "../session/lifecycle";
import { api, unwrap } from "./client";

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (email) => api.POST("/api/auth/request-code", { body: { email } }),
  });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (code) => {
      const body = { email, code, deviceName: getDeviceName() };
      await startSession(await unwrap(api.POST("/api/auth/verify", { body })));
    },
  });
}
