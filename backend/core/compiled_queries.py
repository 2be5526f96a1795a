"""Compiles a queryset to SQL once, and runs it with other values on each call.

Building and compiling a queryset takes Django about twice as long as PostgreSQL takes to answer
it, which dominates a read that needs several small queries.
"""

from collections.abc import Callable
from typing import Any

from django.db import connection
from django.db.models import Expression, Field, ForeignObject, Lookup, QuerySet
from django_scopes import ScopeError, scope

from core.tenancy import get_active_company_id

COMPANY_PARAMETER = "active_company_id"


class Parameter(Expression):
    """Stands for the keyword argument `name` until the query runs."""

    def __init__(self, name: str) -> None:
        super().__init__(output_field=Field())
        self.name = name

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, list[Any]]:
        return "%s", [self]


@Field.register_lookup
@ForeignObject.register_lookup
class AnyOf(Lookup):  # type: ignore[type-arg]
    """`id__any=ids`. Unlike `in`, it has the same SQL for a list of any length."""

    lookup_name = "any"

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, list[Any]]:
        value_sql, value_params = self.process_lhs(compiler, connection)
        array_sql, array_params = self.process_rhs(compiler, connection)
        return f"{value_sql} = ANY({array_sql})", [*value_params, *array_params]


class CompiledQuery:
    """Decorates a function that builds a `values_list` queryset from keyword arguments.

    The function runs once for each set of argument names, with a `Parameter` for each value, so
    it can pass its arguments to filters but cannot inspect them. A call returns the driver's
    tuples for the active company.
    """

    def __init__(self, build_queryset: Callable[..., QuerySet[Any, Any]]) -> None:
        self._build_queryset = build_queryset
        self._statements: dict[tuple[str, ...], tuple[str, tuple[Any, ...]]] = {}

    def __call__(self, **arguments: Any) -> list[Any]:
        company_id = get_active_company_id()
        if company_id is None:
            raise ScopeError(f"{self._build_queryset.__name__} needs an active company scope.")
        sql, params = self._get_statement(tuple(arguments))
        values = {**arguments, COMPANY_PARAMETER: company_id}
        with connection.cursor() as cursor:
            cursor.execute(
                sql, [values[item.name] if isinstance(item, Parameter) else item for item in params]
            )
            rows: list[Any] = cursor.fetchall()
        return rows

    def _get_statement(self, names: tuple[str, ...]) -> tuple[str, tuple[Any, ...]]:
        if names not in self._statements:
            with scope(company=Parameter(COMPANY_PARAMETER)):
                queryset = self._build_queryset(**{name: Parameter(name) for name in names})
            self._statements[names] = queryset.query.sql_with_params()
        return self._statements[names]
