"""Queries for reads that need several of them: compiled once, and sent in one round trip.

Building and compiling a small queryset takes Django longer than PostgreSQL takes to answer it.
"""

from collections.abc import Callable, Iterator
from contextlib import ExitStack, contextmanager
from itertools import chain
from typing import Any, Generic, TypeVar

from django.db import connection
from django.db.backends.utils import CursorWrapper
from django.db.models import Expression, Field, ForeignObject, Lookup, QuerySet
from django_scopes import ScopeError, scope
from psycopg.types.string import TextLoader

from core.tenancy import get_active_company_id

ResultT_co = TypeVar("ResultT_co", covariant=True)
ConvertedT = TypeVar("ConvertedT")

COMPANY_PARAMETER = "active_company_id"
CHUNK_ROW_COUNT = 2000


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


class Query(Generic[ResultT_co]):
    """A statement with its values. Like a queryset, it runs once, when its result is needed."""

    def __init__(
        self, sql: str, params: list[Any], convert_rows: Callable[[list[Any]], ResultT_co]
    ) -> None:
        self.sql = sql
        self.params = params
        self._convert_rows = convert_rows
        self.has_run = False

    def convert_with(self, convert_rows: Callable[[list[Any]], ConvertedT]) -> "Query[ConvertedT]":
        return Query(self.sql, self.params, convert_rows)

    def set_rows(self, rows: list[Any]) -> None:
        self._result = self._convert_rows(rows)
        self.has_run = True

    def get_result(self) -> ResultT_co:
        if not self.has_run:
            run_queries(self)
        return self._result


def run_queries(*queries: Query[Any]) -> None:
    """Run `queries` in order, in one round trip, so that `get_result` needs none."""
    with _load_uuids_as_text(connection.cursor()) as cursor:
        cursor.execute(
            "; ".join(query.sql for query in queries),
            [param for query in queries for param in query.params],
        )
        for query in queries:
            query.set_rows(cursor.fetchall())
            cursor.nextset()


@contextmanager
def prefetch_results(*queries: Query[Any]) -> Iterator[None]:
    """Let PostgreSQL run `queries` while Python runs the block. Use their results after it.

    The block can run single queries, which wait for `queries`, but no `run_queries` of several.
    """
    with ExitStack() as stack:
        cursors = {
            query: stack.enter_context(_load_uuids_as_text(connection.cursor()))
            for query in queries
            if not query.has_run
        }
        # In pipeline mode, `execute` returns without waiting for the result.
        with connection.wrap_database_errors, connection.connection.pipeline():
            for query, cursor in cursors.items():
                cursor.execute(query.sql, query.params)
            yield
        for query, cursor in cursors.items():
            query.set_rows(cursor.fetchall())


@contextmanager
def open_rows(query: Query[list[Any]]) -> Iterator[Iterator[Any]]:
    """Iterate over the rows of `query` with a server-side cursor, so that few are in memory.

    A generator would not do: after an error it could close the cursor in a later transaction.
    """
    with _load_uuids_as_text(connection.chunked_cursor()) as cursor:
        cursor.execute(query.sql, query.params)
        chunks = iter(lambda: cursor.fetchmany(CHUNK_ROW_COUNT), [])
        yield chain.from_iterable(chunks)


def _load_uuids_as_text(cursor: CursorWrapper) -> CursorWrapper:
    cursor.adapters.register_loader("uuid", TextLoader)
    return cursor


class CompiledQuery:
    """Decorates a function that builds a `values_list` queryset from keyword arguments.

    The function runs once for each set of argument names, with a `Parameter` for each value, so
    it can pass its arguments to filters but cannot inspect them. A call returns the query
    for the active company, whose result is the driver's tuples, with each UUID as text.
    """

    def __init__(self, build_queryset: Callable[..., QuerySet[Any, Any]]) -> None:
        self._build_queryset = build_queryset
        self._statements: dict[tuple[str, ...], tuple[str, tuple[Any, ...]]] = {}

    def __call__(self, **arguments: Any) -> Query[list[Any]]:
        company_id = get_active_company_id()
        if company_id is None:
            raise ScopeError(f"{self._build_queryset.__name__} needs an active company scope.")
        sql, params = self._get_statement(tuple(arguments))
        values = {**arguments, COMPANY_PARAMETER: company_id}
        bound_params = [
            values[item.name] if isinstance(item, Parameter) else item for item in params
        ]
        return Query(sql, bound_params, list)

    def _get_statement(self, names: tuple[str, ...]) -> tuple[str, tuple[Any, ...]]:
        if names not in self._statements:
            with scope(company=Parameter(COMPANY_PARAMETER)):
                queryset = self._build_queryset(**{name: Parameter(name) for name in names})
            self._statements[names] = queryset.query.sql_with_params()
        return self._statements[names]
