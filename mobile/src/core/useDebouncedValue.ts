import { useEffect, useState } from "react";

const DELAY_MS = 250;

/** Returns `value` once it has stopped changing. */
export function useDebouncedValue(value: string): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
