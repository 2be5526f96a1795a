import { useState } from "react";
import { z } from "zod";

import { CodedError } from "../../core/api/errors";
import type { Proposal } from "../../core/api/gapFills";

const outdatedMetaSchema = z.object({
  proposals: z.array(
    z.object({ index: z.number(), code: z.enum(["gap_closed", "person_unavailable"]) }),
  ),
});
type OutdatedProposal = z.infer<typeof outdatedMetaSchema>["proposals"][number];
export type OutdatedCode = OutdatedProposal["code"];

export interface ProposalSelection {
  selected: Proposal[];
  excludedIndexes: number[];
  /** Proposals that the server refused. They cannot be selected again. */
  outdated: OutdatedProposal[];
  setSelected: (proposals: readonly Proposal[], isSelected: boolean) => void;
  /** Returns whether `error` named any outdated proposals. */
  markOutdated: (error: Error) => boolean;
}

/** Every proposal starts selected. */
export function useProposalSelection(proposals: readonly Proposal[]): ProposalSelection {
  const [deselected, setDeselected] = useState<number[]>([]);
  const [outdated, setOutdated] = useState<OutdatedProposal[]>([]);
  const excluded = new Set([...deselected, ...outdated.map(({ index }) => index)]);

  function setSelected(changed: readonly Proposal[], isSelected: boolean): void {
    const indexes = changed.map(({ index }) => index);
    setDeselected((current) => [
      ...current.filter((index) => !indexes.includes(index)),
      ...(isSelected ? [] : indexes),
    ]);
  }

  function markOutdated(error: Error): boolean {
    const meta = outdatedMetaSchema.safeParse(error instanceof CodedError && error.items[0]?.meta);
    if (meta.success) setOutdated((current) => [...current, ...meta.data.proposals]);
    return meta.success;
  }

  return {
    selected: proposals.filter(({ index }) => !excluded.has(index)),
    excludedIndexes: [...excluded].sort((first, second) => first - second),
    outdated,
    setSelected,
    markOutdated,
  };
}
