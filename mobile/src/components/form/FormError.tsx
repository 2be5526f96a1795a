import type { ReactElement } from "react";

import { Notice } from "../../ui/Notice";

export function FormError({ error }: { error: string | undefined }): ReactElement | null {
  return error ? <Notice tone="danger" message={error} /> : null;
}
