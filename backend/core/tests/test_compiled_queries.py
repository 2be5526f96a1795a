import pytest
from django.db import DataError
from django_scopes import ScopeError, scope

from core.compiled_queries import CompiledQuery, prefetch_results, run_queries
from core.tenancy import company_scope
from fleet.models import Vessel
from fleet.tests.factories import VesselFactory


@CompiledQuery
def query_names(**filters):
    return Vessel.objects.filter(archived=False, **filters).order_by("name").values_list("name")


@CompiledQuery
def query_ids(**filters):
    return Vessel.objects.filter(**filters).values_list("id")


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


def test_uuid_loads_as_text(company, vessels):
    with company_scope(company.id):
        assert query_ids(name="Maas").get_result() == [(str(vessels[1].id),)]


def test_orm_still_loads_uuids_after_a_compiled_query(company, vessels):
    with company_scope(company.id):
        query_ids().get_result()

        assert Vessel.objects.get(name="Maas").id == vessels[1].id


def test_prefetched_results_need_no_further_query(company, vessels, django_assert_num_queries):
    with company_scope(company.id):
        names, ids = query_names(name="Waal"), query_ids(name="Maas")
        with prefetch_results(names, ids):
            pass

        with django_assert_num_queries(0):
            assert names.get_result() == [("Waal",)]
            assert ids.get_result() == [(str(vessels[1].id),)]


def test_prefetch_skips_a_query_that_has_run(company, django_assert_num_queries):
    with company_scope(company.id):
        query = query_names()
        query.get_result()

        with django_assert_num_queries(0), prefetch_results(query):
            pass


def test_block_of_a_prefetch_can_run_a_single_query(company, vessels):
    with company_scope(company.id):
        prefetched = query_names(name="Waal")
        with prefetch_results(prefetched):
            other_rows = select_names(name="Maas")

        assert (other_rows, prefetched.get_result()) == ([("Maas",)], [("Waal",)])


def test_failed_prefetch_raises_the_database_error_of_django(company):
    with pytest.raises(DataError), company_scope(company.id), prefetch_results(query_ids(id="x")):
        pass


def test_connection_works_after_an_error_in_the_block_of_a_prefetch(company, vessels):
    with company_scope(company.id):
        with pytest.raises(ValueError, match="block"), prefetch_results(query_names()):
            raise ValueError("The block failed.")

        assert select_names(name="Maas") == [("Maas",)]
