from datetime import date, datetime
from decimal import Decimal
from io import BytesIO
from zipfile import ZipFile

import pytest
from django.db import connection

from accounts.models import User
from bunker.tests.factories import BunkerReadingFactory
from core.errors import UnavailableError
from core.tenancy import company_scope
from expenses.tests.factories import ExpenseFactory
from planning.tests.factories import AbsenceFactory, AssignmentFactory
from spreadsheets.exports.expenses import open_claims, write_expense_archive
from spreadsheets.tests.support import download_file, open_sheet, read_records
from spreadsheets.writing import write_csv
from tests.support import count_queries, get_errors

JANUARY = {"startDate": "2027-01-01", "endDate": "2027-01-31"}
parse_time = datetime.fromisoformat


def export_expenses(client, **query):
    return download_file(client, "exports/expenses", **JANUARY | query)


def test_paid_claim_has_what_the_bookkeeper_needs(office, office_client):
    ExpenseFactory(
        amount=Decimal("640.00"),
        currency="CZK",
        reimbursed_eur=Decimal("25.60"),
        status="paid",
        decided_by=office,
        paid_at=parse_time("2027-01-31T23:30Z"),
    )

    [record] = read_records(export_expenses(office_client))

    assert (record["Amount"], record["Currency"], record["Reimbursed in EUR"]) == (640, "CZK", 25.6)
    assert (record["Date"], record["Paid on"]) == (
        parse_time("2027-01-09"),
        parse_time("2027-02-01"),
    )
    assert record["Decided by"] == office.name


def test_only_accepted_claims_have_a_reimbursed_amount(office_client):
    for status in ("submitted", "approved", "rejected", "paid"):
        ExpenseFactory(status=status)

    records = read_records(export_expenses(office_client))

    assert [record["Reimbursed in EUR"] for record in records] == [None, 42.5, None, 42.5]


@pytest.mark.parametrize(
    ("query", "expected_notes"),
    [
        ({}, ["first", "last"]),
        ({"status": "approved"}, ["last"]),
        ({"dateBasis": "paid"}, ["earlier"]),
    ],
)
def test_claims_are_selected_by_period_and_status(
    office_client, other_company, query, expected_notes
):
    paid_at = parse_time("2027-01-05T10:00Z")
    ExpenseFactory(note="earlier", spent_on=date(2026, 12, 31), status="paid", paid_at=paid_at)
    ExpenseFactory(note="first", spent_on=date(2027, 1, 1))
    ExpenseFactory(note="last", spent_on=date(2027, 1, 31), status="approved")
    ExpenseFactory(note="foreign", company=other_company)

    records = read_records(export_expenses(office_client, **query))

    assert [record["Note"] for record in records] == expected_notes


def test_windows_line_break_in_a_note_is_a_line_break_in_xlsx(office_client):
    ExpenseFactory(note="Taxi\r\nTrain")

    assert open_sheet(export_expenses(office_client))["F2"].value == "Taxi\nTrain"


@pytest.mark.parametrize("note", ["=1+1", "#N/A", "<r>&</r>", "https://example.com"])
def test_formula_or_markup_in_a_note_stays_text_in_xlsx(office_client, note):
    ExpenseFactory(note=note)

    cell = open_sheet(export_expenses(office_client))["F2"]

    assert (cell.value, cell.data_type) == (note, "s")


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("en", ",Travel,'=1+1,42.50,EUR,"), ("nl", ";Reizen;'=1+1;42,50;EUR;")],
)
def test_csv_has_the_local_dialect_and_no_formula(office, office_client, language, expected_text):
    User.objects.filter(id=office.id).update(language=language)
    ExpenseFactory(note="=1+1")

    text = export_expenses(office_client, fileFormat="csv").decode()

    assert text.startswith("\ufeff")
    assert expected_text in text


def test_archive_has_each_receipt_under_the_name_in_its_row(office_client):
    expenses = ExpenseFactory.create_batch(2, user__name="Łukasz ../Nowak")

    archive = ZipFile(BytesIO(export_expenses(office_client, includesReceipts=True)))

    table_name, *receipt_names = archive.namelist()
    assert [record["Receipt"] for record in read_records(archive.read(table_name))] == receipt_names
    assert len(set(receipt_names)) == 2
    assert receipt_names[0].startswith("2027-01-09_łukasz-nowak_W")
    assert archive.read(receipt_names[0]) == expenses[0].receipt.original.read()


def test_archive_can_hold_the_table_as_csv(office_client):
    ExpenseFactory()

    content = export_expenses(office_client, includesReceipts=True, fileFormat="csv")

    archive = ZipFile(BytesIO(content))
    table_name, receipt_name = archive.namelist()
    assert receipt_name in archive.read(table_name).decode()


def test_archive_above_the_limit_is_refused(office_client, monkeypatch):
    monkeypatch.setattr("spreadsheets.exports.expenses.MAX_ARCHIVE_BYTES", 1)
    ExpenseFactory()

    response = office_client.get("/api/exports/expenses", JANUARY | {"includesReceipts": True})

    assert get_errors(response) == [("export_too_large", None)]


def test_failed_archive_leaves_no_cursor_open(company):
    ExpenseFactory().receipt.original.delete(save=False)

    with company_scope(company.id):
        with (
            pytest.raises(UnavailableError),
            open_claims(date(2027, 1, 1), date(2027, 1, 31), "spent", None) as claims,
        ):
            write_expense_archive(BytesIO(), claims, "claims.csv", write_csv)

        with connection.cursor() as cursor:
            cursor.execute("SELECT name FROM pg_cursors")
            assert cursor.fetchall() == []


def test_days_on_board_are_counted_by_month_without_absences(office_client, crew):
    start, end = parse_time("2027-01-25T12:00+01:00"), parse_time("2027-02-08T00:00+01:00")
    AssignmentFactory(user=crew, start=start, end=end)
    AbsenceFactory(user=crew, start_date=date(2027, 2, 2), end_date=date(2027, 2, 3))

    content = download_file(
        office_client, "exports/days-on-board", startDate="2027-01-28", endDate="2027-02-28"
    )

    [record] = read_records(content)
    assert (record["Days on board"], record["Jan 2027"], record["Feb 2027"]) == (9, 4, 5)


def test_days_on_board_end_at_a_deactivation(office_client, crew):
    start, end = parse_time("2027-01-04T12:00+01:00"), parse_time("2027-01-18T12:00+01:00")
    AssignmentFactory(user=crew, start=start, end=end)
    crew.active, crew.deactivated_at = False, parse_time("2027-01-06T09:00+01:00")
    crew.save()

    [record] = read_records(download_file(office_client, "exports/days-on-board", **JANUARY))

    assert record["Days on board"] == 3


def test_bunker_consumption_continues_from_the_reading_before_the_period(office_client, vessel):
    for day, level in (("2026-12-30", 20_000), ("2027-01-03", 16_000), ("2027-01-04", 30_000)):
        taken_at = parse_time(f"{day}T09:00Z")
        BunkerReadingFactory(vessel=vessel, taken_at=taken_at, level_litres=level)

    sheet = open_sheet(download_file(office_client, "exports/bunker", **JANUARY))

    assert [row[2:8] for row in sheet.values][1:] == [
        (parse_time("2027-01-03T10:00"), 16_000, None, 4000, 1000, None),
        (parse_time("2027-01-04T10:00"), 30_000, None, None, None, 14_000),
    ]


@pytest.mark.parametrize("name", ["expenses", "plan", "days-on-board", "bunker"])
def test_query_count_is_constant(office_client, name):
    query_counts = []
    for _ in range(2):
        moment = parse_time("2027-01-09T09:00Z")
        ExpenseFactory()
        AssignmentFactory(start=moment)
        BunkerReadingFactory(taken_at=moment)
        path = f"/api/exports/{name}?startDate=2027-01-01&endDate=2027-01-31"
        query_counts.append(count_queries(office_client, path))

    assert query_counts[0] == query_counts[1]
