from django.db import models

from core.models import CompanyOwnedModel


class DailyRun(CompanyOwnedModel):
    """The latest local date on which all of a company's daily jobs succeeded."""

    completed_on = models.DateField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["company"], name="daily_run_per_company")]
