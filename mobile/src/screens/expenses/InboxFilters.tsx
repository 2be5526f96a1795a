import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { toOptions } from "../../components/toOptions";
import type { ExpenseFilter } from "../../core/api/expenses";
import { useUsers } from "../../core/api/users";
import { useVessels } from "../../core/api/vessels";
import { FilterButton } from "../../ui/FilterButton";
import { Row } from "../../ui/Row";

interface InboxFiltersProps {
  filter: ExpenseFilter;
  onChange: (change: ExpenseFilter) => void;
}

export function InboxFilters({ filter, onChange }: InboxFiltersProps): ReactElement {
  const { t } = useTranslation("expenses");
  const users = useUsers().data;
  const vessels = useVessels().data;
  return (
    <Row wrap>
      <FilterButton
        label={t("fields.person")}
        allLabel={t("inbox.allPeople")}
        options={toOptions(users)}
        value={filter.userId}
        onChange={(userId) => onChange({ userId })}
      />
      <FilterButton
        label={t("fields.vessel")}
        allLabel={t("inbox.allVessels")}
        options={toOptions(vessels)}
        value={filter.vesselId}
        onChange={(vesselId) => onChange({ vesselId })}
      />
    </Row>
  );
}
