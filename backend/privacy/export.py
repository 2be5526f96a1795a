"""Selects the records of a company or a person for their data export."""

from typing import IO, Any

from django.db.models import Model, Q, QuerySet

from accounts.models import Company, SignInCode, User
from core.models import CompanyOwnedModel, IdempotencyKey
from files.models import StoredFile
from privacy.archive import write_archive
from privacy.registry import get_subject_field_name, list_company_models, list_relations

# These hold no information beyond the records that they guard.
UNEXPORTED_MODELS = (IdempotencyKey, SignInCode)


def export_company(output: IO[bytes]) -> None:
    """Export every record of the active company."""
    querysets = [model.objects.all() for model in _list_exported_models()]
    write_archive(output, [Company.objects.all(), *querysets])


def export_person(user: User, output: IO[bytes]) -> None:
    """Export the records about `user`, those that they authored, and their attachments."""
    querysets: dict[type[Model], QuerySet[Any]] = {User: User.objects.filter(pk=user.pk)}
    for model in _list_exported_models():
        if condition := _build_person_condition(model, user):
            querysets[model] = model.objects.filter(condition)

    attachment_models = [
        model
        for model in _list_exported_models()
        if model not in querysets and list_relations(model, StoredFile)
    ]
    for model in attachment_models:
        conditions = [
            Q(**{f"{field.name}__in": parents})
            for parent_model, parents in querysets.items()
            for field in list_relations(model, parent_model)
        ]
        querysets[model] = _filter_by_any(model, conditions)

    file_ids = [
        records.values(field.attname)
        for model, records in querysets.items()
        for field in list_relations(model, StoredFile)
    ]
    # With OR instead of a union, PostgreSQL would scan every file of the company.
    files = StoredFile.objects.filter(pk__in=file_ids[0].union(*file_ids[1:]))
    write_archive(output, [*querysets.values(), files])


def _list_exported_models() -> list[type[CompanyOwnedModel]]:
    return [model for model in list_company_models() if model not in UNEXPORTED_MODELS]


def _build_person_condition(model: type[Model], user: User) -> Q:
    """A record about someone else stays out, even if `user` decided or edited it."""
    subject_name = get_subject_field_name(model)
    names = [subject_name] if subject_name else [f.name for f in list_relations(model, User)]
    return Q(*((name, user) for name in names), _connector=Q.OR)


def _filter_by_any(model: type[CompanyOwnedModel], conditions: list[Q]) -> QuerySet[Any]:
    if not conditions:
        return model.objects.none()
    return model.objects.filter(Q(*conditions, _connector=Q.OR))
