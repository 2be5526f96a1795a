import type { User } from "../api/users";
import { i18n } from "../i18n/i18n";

/** The rank of a crew member who has one, and otherwise the role: "Helmsman", "Captain". */
export function formatPosition({ role, rank }: Pick<User, "role" | "rank">): string {
  return role === "crew" && rank ? i18n.t(`people:ranks.${rank}`) : i18n.t(`roles.${role}`);
}
