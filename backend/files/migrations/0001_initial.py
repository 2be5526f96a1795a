import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import files.models
from core.migration_operations import EnableRowLevelSecurity


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="StoredFile",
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
                ("name", models.CharField(max_length=100)),
                ("content_type", models.CharField(max_length=20)),
                ("original", models.FileField(upload_to=files.models.build_storage_name)),
                ("preview", models.FileField(upload_to=files.models.build_storage_name)),
                ("thumbnail", models.FileField(upload_to=files.models.build_storage_name)),
                (
                    "company",
                    models.ForeignKey(
                        editable=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="accounts.company",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        EnableRowLevelSecurity("storedfile"),
    ]
