from django.db import models


class Role(models.TextChoices):
    OFFICE = "office"
    CAPTAIN = "captain"
    CREW = "crew"


OFFICE_ONLY = frozenset({Role.OFFICE})
ALL_ROLES = frozenset(Role)
