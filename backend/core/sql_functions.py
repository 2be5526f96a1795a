"""Columns in the form that is cheapest to load, such as instants as POSIX timestamps."""

from django.db.models import BooleanField, FloatField, Func, Model, OuterRef, Subquery, TextField


class Epoch(Func):
    template = "date_part('epoch', %(expressions)s)"
    output_field = FloatField()


class Text(Func):
    template = "%(expressions)s::text"
    output_field = TextField()


class IsSet(Func):
    template = "(%(expressions)s IS NOT NULL)"
    output_field = BooleanField()


def select_name(model: type[Model], id_field: str) -> Subquery:
    """Return the name of the `model` record that `id_field` refers to, without a join.

    A join takes longer to plan. Under row-level security PostgreSQL also underestimates it, and
    then sorts every row of the company instead of reading one page from an index.
    """
    return Subquery(model._default_manager.filter(pk=OuterRef(id_field)).values("name"))
