"""Columns in the form that is cheapest to load: ids as text, and instants as POSIX timestamps."""

from django.db.models import BooleanField, FloatField, Func, TextField


class Epoch(Func):
    template = "date_part('epoch', %(expressions)s)"
    output_field = FloatField()


class Text(Func):
    template = "%(expressions)s::text"
    output_field = TextField()


class IsSet(Func):
    template = "(%(expressions)s IS NOT NULL)"
    output_field = BooleanField()
