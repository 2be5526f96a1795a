import type { Period } from "../../core/format/periods";

interface Lane<Item> {
  items: Item[];
  end: number;
}

/**
 * Distributes `items` over the fewest lanes without overlap. An item takes the lane that became
 * free last, so a relief continues the lane of the person relieved.
 */
export function packLanes<Item extends Period>(items: readonly Item[]): Item[][] {
  const entries = items
    .map((item) => ({ item, start: Date.parse(item.start), end: Date.parse(item.end) }))
    .sort((first, second) => first.start - second.start);

  const lanes: Lane<Item>[] = [];
  for (const { item, start, end } of entries) {
    const [lane] = lanes
      .filter((candidate) => candidate.end <= start)
      .sort((first, second) => second.end - first.end);
    if (lane) {
      lane.items.push(item);
      lane.end = end;
    } else {
      lanes.push({ items: [item], end });
    }
  }
  return lanes.map((lane) => lane.items);
}

/** Packs captains and crew separately, with the captains' lanes first. */
export function packLanesByRole<Item extends Period & { roleOnBoard: string }>(
  items: readonly Item[],
): Item[][] {
  return [
    ...packLanes(items.filter((item) => item.roleOnBoard === "captain")),
    ...packLanes(items.filter((item) => item.roleOnBoard !== "captain")),
  ];
}
