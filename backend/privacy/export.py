"""Writes a ZIP archive with one JSON file for each kind of record, and the uploaded files."""

import json
from collections.abc import Iterable
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from django.core.serializers.json import DjangoJSONEncoder
from django.db.models import Model, Q, QuerySet

from accounts.models import Company, SignInCode, User
from core.models import CompanyOwnedModel, IdempotencyKey
from files.models import StoredFile
from privacy.registry import get_subject_field_name, list_company_models, list_relations

# These hold no information beyond the records that they guard.
UNEXPORTED_MODELS = (IdempotencyKey, SignInCode)
SECRET_FIELD_NAMES = {"key_hash"}


def export_company(output: IO[bytes]) -> None:
    """Export every record of the active company."""
    querysets = [model.objects.all() for model in _list_exported_models()]
    _write_archive(output, [Company.objects.all(), *querysets])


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

    file_conditions = [
        Q(pk__in=records.values(field.attname))
        for model, records in querysets.items()
        for field in list_relations(model, StoredFile)
    ]
    _write_archive(output, [*querysets.values(), _filter_by_any(StoredFile, file_conditions)])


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


def _write_archive(output: IO[bytes], querysets: Iterable[QuerySet[Any]]) -> None:
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for records in querysets:
            options = records.model._meta
            names = [f.attname for f in options.fields if f.name not in SECRET_FIELD_NAMES]
            rows = list(records.order_by("created_at").values(*names))
            if rows:
                content = json.dumps(rows, cls=DjangoJSONEncoder, ensure_ascii=False, indent=2)
                archive.writestr(f"{options.label_lower}.json", content)
            if records.model is StoredFile:
                _write_files(archive, records)


def _write_files(archive: ZipFile, stored_files: QuerySet[StoredFile]) -> None:
    for stored_file in stored_files.iterator():
        with stored_file.original.open("rb") as original:
            name = f"files/{stored_file.id}{stored_file.extension}"
            archive.writestr(name, original.read(), compress_type=ZIP_STORED)
