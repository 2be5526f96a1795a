"""Finds the models that hold a company's or a person's data, so that no feature is left out."""

from typing import Any

from django.apps import apps
from django.db import models

from core.models import CompanyOwnedModel

# A relation to User with one of these names says whom the record is about. Any other is authorship.
SUBJECT_FIELD_NAMES = ("user", "subject")


def list_company_models() -> list[type[CompanyOwnedModel]]:
    return [model for model in apps.get_models() if issubclass(model, CompanyOwnedModel)]


def list_relations(
    model: type[models.Model], target: type[models.Model]
) -> list["models.Field[Any, Any]"]:
    return [field for field in model._meta.fields if field.related_model is target]


def get_subject_field_name(model: type[models.Model]) -> str | None:
    field_names = {field.name for field in model._meta.fields}
    return next((name for name in SUBJECT_FIELD_NAMES if name in field_names), None)
