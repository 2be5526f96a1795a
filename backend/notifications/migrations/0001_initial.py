import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

from core.migration_operations import EnableRowLevelSecurity


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Notification",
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
                ("type", models.CharField(max_length=40)),
                ("message", models.CharField(max_length=40)),
                ("params", models.JSONField(default=dict)),
                ("ref_id", models.UUIDField()),
                ("read", models.BooleanField(default=False)),
                ("once_key", models.CharField(blank=True, max_length=200)),
                ("push_pending", models.BooleanField(default=False)),
                ("email_due_at", models.DateTimeField(null=True)),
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
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="notifications",
                        to="accounts.user",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["user", "-created_at"], name="notification_user_created"),
                    models.Index(
                        condition=models.Q(("read", False)),
                        fields=["user"],
                        name="notification_unread",
                    ),
                    models.Index(
                        condition=models.Q(("push_pending", True)),
                        fields=["created_at"],
                        name="notification_push_due",
                    ),
                    models.Index(
                        condition=models.Q(("email_due_at__isnull", False)),
                        fields=["email_due_at"],
                        name="notification_email_due",
                    ),
                ],
                "constraints": [
                    models.UniqueConstraint(
                        condition=models.Q(("once_key", ""), _negated=True),
                        fields=("user", "once_key"),
                        name="notification_once_per_key",
                    )
                ],
            },
        ),
        EnableRowLevelSecurity("notification"),
    ]
