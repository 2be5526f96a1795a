from pathlib import Path

import pytest
from django.core.management import CommandError, call_command

from accounts.models import Company, SignInCode
from core.models import IdempotencyKey
from expenses.tests.factories import ExpenseFactory
from privacy.registry import list_company_models
from privacy.tests.archives import read_archive


@pytest.fixture
def foreign_claim(other_company):
    return ExpenseFactory(company=other_company)


def test_export_holds_every_record_and_file_of_one_company(
    company, person, foreign_claim, tmp_path
):
    call_command("export_company", company.name, tmp_path / "export.zip")

    records, files = read_archive(tmp_path / "export.zip")
    expected_counts = {
        model._meta.label_lower: count
        for model in list_company_models()
        if model not in (IdempotencyKey, SignInCode)
        and (count := model.objects.filter(company=company).count())
    }
    exported_counts = {label: len(rows) for label, rows in records.items()}
    assert exported_counts == expected_counts | {"accounts.company": 1}
    assert len(files) == 4


def test_export_overwrites_no_file(company, tmp_path):
    (tmp_path / "export.zip").write_text("earlier export")

    with pytest.raises(CommandError, match="exists"):
        call_command("export_company", company.name, tmp_path / "export.zip")


def test_deletion_removes_the_records_and_files_of_one_company(
    transactional_db, company, person, foreign_claim, settings
):
    call_command("set_subscription", company.name, "inactive")

    call_command("delete_company", company.name, "--yes")

    remaining_company_ids = {
        company_id
        for model in list_company_models()
        for company_id in model.objects.values_list("company_id", flat=True)
    }
    assert remaining_company_ids == {Company.objects.get().id} == {foreign_claim.company_id}
    assert [path.name for path in Path(settings.MEDIA_ROOT).iterdir()] == [
        str(foreign_claim.company_id)
    ]


@pytest.mark.parametrize(
    ("state", "options", "expected_message"),
    [("active", ["--yes"], "subscription"), ("inactive", [], "--yes")],
)
def test_deletion_needs_an_ended_subscription_and_a_confirmation(
    company, state, options, expected_message
):
    call_command("set_subscription", company.name, state)

    with pytest.raises(CommandError, match=expected_message):
        call_command("delete_company", company.name, *options)
