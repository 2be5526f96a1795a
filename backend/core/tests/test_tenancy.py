import pytest
from django.apps import apps
from django.db import ProgrammingError, connection
from django_scopes import ScopeError, scope

from accounts.models import Company, RateLimitWindow
from core.models import CompanyOwnedModel
from core.tenancy import TENANT_ROLE, company_scope
from fleet.models import Vessel
from fleet.tests.factories import VesselFactory


def execute_sql(sql, *parameters):
    with connection.cursor() as cursor:
        cursor.execute(sql, parameters)
        return [row[0] for row in cursor.fetchall()]


@pytest.fixture
def foreign_vessel(other_company):
    return VesselFactory(company=other_company)


def test_orm_refuses_a_query_without_a_company(db):
    with scope(), pytest.raises(ScopeError):
        Vessel.objects.count()


def test_new_record_belongs_to_the_active_company(company):
    with company_scope(company.id):
        assert Vessel.objects.create(name="Loreley", min_crew=2).company_id == company.id


def test_raw_sql_reads_only_the_active_company(company, vessel, foreign_vessel):
    with company_scope(company.id):
        assert execute_sql("SELECT id FROM fleet_vessel") == [vessel.id]
        assert execute_sql("SELECT id FROM accounts_company") == [company.id]


@pytest.mark.parametrize("sql", ["UPDATE fleet_vessel SET name = 'X'", "DELETE FROM fleet_vessel"])
def test_raw_sql_writes_only_the_active_company(company, vessel, foreign_vessel, sql):
    with company_scope(company.id):
        assert execute_sql(f"{sql} RETURNING id") == [vessel.id]


def test_row_cannot_be_inserted_for_another_company(company, other_company):
    with pytest.raises(ProgrammingError, match="row-level security"), company_scope(company.id):
        Vessel.objects.create(company=other_company, name="Loreley", min_crew=2)


def test_row_cannot_be_moved_to_another_company(company, vessel, other_company):
    with pytest.raises(ProgrammingError, match="row-level security"), company_scope(company.id):
        execute_sql("UPDATE fleet_vessel SET company_id = %s RETURNING id", other_company.id)


def test_nested_scope_restores_the_outer_one(company, other_company, vessel, foreign_vessel):
    with company_scope(company.id):
        with company_scope(other_company.id):
            assert Vessel.objects.get() == foreign_vessel

        assert execute_sql("SELECT id FROM fleet_vessel") == [vessel.id]


def test_connection_keeps_no_role_or_company_after_a_scope(transactional_db, company):
    with company_scope(company.id):
        assert execute_sql("SELECT current_user") == [TENANT_ROLE]

    assert execute_sql("SELECT current_user") != [TENANT_ROLE]
    assert execute_sql("SELECT current_setting('app.company_id')") == [""]


def test_every_model_belongs_to_a_company():
    unowned_models = {
        model
        for model in apps.get_models(include_auto_created=True)
        if not issubclass(model, CompanyOwnedModel)
    }

    assert unowned_models == {Company, RateLimitWindow}


def test_every_company_table_has_row_level_security(db):
    unprotected_tables = execute_sql(
        """
        SELECT tablename FROM pg_tables WHERE schemaname = current_schema() AND NOT (
            rowsecurity AND tablename IN (SELECT tablename FROM pg_policies)
        )
        """
    )

    assert set(unprotected_tables) == {"django_migrations", RateLimitWindow._meta.db_table}


def test_table_without_a_policy_is_unreadable_in_a_scope(company):
    with pytest.raises(ProgrammingError, match="permission denied"), company_scope(company.id):
        RateLimitWindow.objects.count()
