import pytest
from django_scopes import ScopeError, scope

from core.compiled_queries import CompiledQuery, run_queries
from core.tenancy import company_scope
from fleet.models import Vessel
from fleet.tests.factories import VesselFactory


@CompiledQuery
def query_names(**filters):
    return Vessel.objects.filter(archived=False, **filters).order_by("name").values_list("name")


def select_names(**filters):
    return query_names(**filters).get_result()


@pytest.fixture
def vessels(company):
    return [VesselFactory(company=company, name=name) for name in ("Loreley", "Maas", "Waal")]


def test_each_call_uses_its_own_values(company, vessels):
    with company_scope(company.id):
        assert select_names(name="Maas") == [("Maas",)]
        assert select_names(name="Waal") == [("Waal",)]


def test_other_argument_names_give_another_statement(company, vessels):
    with company_scope(company.id):
        assert select_names(name="Maas") == [("Maas",)]
        assert select_names(name__gt="Maas") == [("Waal",)]


@pytest.mark.parametrize("id_count", [0, 1, 2])
@pytest.mark.parametrize("convert_id", [str, lambda value: value], ids=["text", "uuid"])
def test_any_matches_a_list_of_any_length(company, vessels, id_count, convert_id):
    expected = vessels[:id_count]

    with company_scope(company.id):
        rows = select_names(id__any=[convert_id(vessel.id) for vessel in expected])

    assert rows == [(vessel.name,) for vessel in expected]


def test_value_is_not_read_as_sql(company, vessels):
    with company_scope(company.id):
        assert select_names(name="' OR '%s' = '%s") == []


def test_statement_filters_by_the_company_of_each_call(company, other_company, vessels):
    """Without `company_scope`, row-level security is off, so only the statement filters."""
    VesselFactory(company=other_company, name="Donau")

    with scope(company=company.id):
        assert len(select_names()) == len(vessels)
    with scope(company=other_company.id):
        assert select_names() == [("Donau",)]


def test_call_without_a_company_is_refused(company):
    with company_scope(company.id):
        select_names()

    with scope(), pytest.raises(ScopeError):
        select_names()


def test_queries_that_run_together_take_one_round_trip(company, vessels, django_assert_num_queries):
    with company_scope(company.id), django_assert_num_queries(1):
        queries = [query_names(name=name) for name in ("Waal", "Rijn", "Maas")]
        run_queries(*queries)
        results = [query.get_result() for query in queries]

    assert results == [[("Waal",)], [], [("Maas",)]]
