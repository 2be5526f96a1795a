import type { SelectOption } from "../ui/OptionSheet";

/** One option for each vessel or person, with the id as its value. */
export function toOptions(
  records: readonly { id: string; name: string }[] = [],
): SelectOption<string>[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
