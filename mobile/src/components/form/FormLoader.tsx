import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { useAppNavigation } from "../../core/navigation/hooks";
import { FormFrame } from "../../ui/FormFrame";
import { QueryFallback } from "../QueryView";

interface FormLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (record: Data) => ReactNode;
}

/** Mounts an edit form once its record has loaded. A later failure leaves the typed values alone. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactNode {
  const navigation = useAppNavigation();
  const [isLoaded, setIsLoaded] = useState(false);
  // A form reads its values once, so it waits while a cached record is being refetched.
  if (!isLoaded && query.data !== undefined && !query.isFetching) setIsLoaded(true);

  if (isLoaded && query.data !== undefined) return children(query.data);
  return (
    <FormFrame title={title} onClose={() => navigation.goBack()}>
      <QueryFallback query={{ ...query, data: undefined }} />
    </FormFrame>
  );
}
