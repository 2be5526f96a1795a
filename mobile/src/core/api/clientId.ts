import { randomUUID } from "expo-crypto";
import { useState } from "react";

/** An idempotency key that lasts as long as the component, so a repeated save creates one record. */
export function useClientId(): string {
  return useState(() => randomUUID())[0];
}
