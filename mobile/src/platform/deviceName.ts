import { modelName, osName } from "expo-device";

/** Identifies this device in the list of signed-in devices, without the name its owner gave it. */
export function getDeviceName(): string {
  return modelName ?? osName ?? "";
}
