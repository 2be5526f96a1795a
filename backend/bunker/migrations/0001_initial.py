import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

from core.migration_operations import EnableRowLevelSecurity


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("fleet", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="BunkerReading",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("level_litres", models.PositiveIntegerField()),
                ("counter_reading", models.PositiveIntegerField(null=True)),
                ("taken_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("is_back_dated", models.BooleanField(default=False, editable=False)),
                (
                    "company",
                    models.ForeignKey(
                        editable=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="accounts.company",
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="bunker_readings",
                        to="accounts.user",
                    ),
                ),
                (
                    "vessel",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="bunker_readings",
                        to="fleet.vessel",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["vessel", "taken_at"], name="bunker_vessel_taken_at"),
                    models.Index(fields=["company", "taken_at"], name="bunker_company_taken_at"),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("level_litres__lte", 2000000)),
                        name="bunker_level_in_range",
                    )
                ],
            },
        ),
        EnableRowLevelSecurity("bunkerreading"),
    ]
