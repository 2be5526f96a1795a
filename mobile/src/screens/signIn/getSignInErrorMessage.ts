import { ConnectionError, getOptionalErrorMessage } from "../../core/api/errors";
import { i18n } from "../../core/i18n/i18n";

/** Before sign-in, being offline and an unreachable server read the same. */
export function getSignInErrorMessage(error: Error | null): string | undefined {
  if (error instanceof ConnectionError) return i18n.t("errors:noConnection");
  return getOptionalErrorMessage(error);
}
