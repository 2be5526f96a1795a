from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from accounts.models import User
from spreadsheets.tests.support import (
    build_xlsx,
    commit_file,
    download_file,
    list_row_errors,
    open_sheet,
    preview_file,
    save_workbook,
    send_import,
)
from tests.support import get_errors

CLEAN = "Name,Role\nJürgen Groß,captain\nŁukasz Nowak,crew\n"


def list_people():
    return list(User.objects.exclude(role="office").order_by("role").values_list("name", "role"))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CLEAN, id="commas"),
        pytest.param(CLEAN.replace(",", ";"), id="semicolons"),
        pytest.param(CLEAN.replace(",", "\t"), id="tabs"),
        pytest.param(CLEAN.replace("\n", "\r\n").encode("utf-8-sig"), id="byte-order mark"),
        pytest.param(CLEAN.replace(",", "\t").encode("utf-16"), id="UTF-16"),
        pytest.param("Bemanning 2027\n\n" + CLEAN.replace(",", ";"), id="title"),
        pytest.param(CLEAN.replace("\n", "\n,\n\n"), id="empty rows"),
        pytest.param(CLEAN + "-----,-----\nTotaal:,2\n", id="total"),
        pytest.param(CLEAN.replace("\nŁ", "\nName,Role\nŁ"), id="repeated header"),
        pytest.param(CLEAN.replace("ü", "u\u0308"), id="decomposed"),
        " NAAM ; functie \n Jürgen  Groß ; KAPITEIN\nŁukasz\xa0Nowak;Bemanning \n",
        "Name;Vorname;Funktion\nGroß;Jürgen;Schiffsführer\nNowak;Łukasz;Matrose\n",
        pytest.param(
            build_xlsx(
                ["Crew"],
                [],
                [None, "Name", "Role"],
                [None, "Jürgen Groß", "captain"],
                [None, "Łukasz Nowak", "crew"],
            ),
            id="XLSX",
        ),
    ],
)
def test_file_as_offices_save_it_gives_the_clean_result(office_client, content):
    commit_file(office_client, "people", content)

    assert list_people() == [("Jürgen Groß", "captain"), ("Łukasz Nowak", "crew")]


def test_windows_csv_keeps_its_umlauts(office_client):
    commit_file(office_client, "people", "Name;Rolle\r\nJürgen;Schiffsführer\r\n".encode("cp1252"))

    assert list_people() == [("Jürgen", "captain")]


def build_people_csv(name, encoding):
    return f"Name;Role\r\n{name};crew\r\n".encode(encoding, "replace")


@pytest.mark.parametrize("name", ["Daniël Kroës", "René Groß-Müller", "Tomáš Žák"])
def test_name_that_both_code_pages_spell_alike_needs_no_choice(office_client, name):
    commit_file(office_client, "people", build_people_csv(name, "cp1252"))

    assert list_people() == [(name, "crew")]


@pytest.mark.parametrize(
    ("name", "code_page"),
    [
        ("Łukasz Woźniak", "cp1250"),
        ("Jiří Šťastný", "cp1250"),
        ("Ştefan Mănescu", "cp1250"),
        ("Hélène Aïssa", "cp1252"),
    ],
)
class TestAmbiguousCodePage:
    def test_is_refused_with_the_row_and_its_spellings(self, office_client, name, code_page):
        response = send_import(office_client, "commit", "people", build_people_csv(name, code_page))

        [error] = response.json()["errors"]
        assert (error["code"], error["meta"]["rowNumber"]) == ("encoding_ambiguous", 2)
        assert {"codePage": code_page, "text": name} in error["meta"]["spellings"]

    def test_is_read_with_the_chosen_code_page(self, office_client, name, code_page):
        commit_file(office_client, "people", build_people_csv(name, code_page), codePage=code_page)

        assert list_people() == [(name, "crew")]


@pytest.mark.parametrize("name", ["Łukasz Nowak", "Paweł Nowak", "Олег"])
def test_name_with_letters_that_excel_replaced_is_an_error(office_client, name):
    errors = list_row_errors(office_client, "people", build_people_csv(name, "cp1252"))

    assert errors == [(2, "A", "letters_lost")]


def test_unknown_headers_wait_for_a_mapping(office_client):
    preview = preview_file(office_client, "people", "Lijst\nWie;Wat\nJan Smit;kapitein\n")

    assert [field["name"] for field in preview["fields"] if field["isMissing"]] == ["name"]
    assert preview["columns"][0] == {
        "letter": "A",
        "header": "Wie",
        "sample": "Jan Smit",
        "fieldName": None,
    }
    assert preview["rows"] == []


def test_mapping_overrides_the_headers(office_client):
    content = "Naam;Wie;Wat\nRijnstroom;Jan Smit;kapitein\n"

    commit_file(office_client, "people", content, mapping="-,name,role")

    assert list_people() == [("Jan Smit", "captain")]


@pytest.mark.parametrize(
    ("mapping", "expected_code"),
    [("name,name", "invalid"), ("name,active", "invalid"), ("-,role", "column_missing")],
)
def test_unusable_mapping_is_refused(office_client, mapping, expected_code):
    response = send_import(office_client, "commit", "people", CLEAN, mapping=mapping)

    assert get_errors(response) == [(expected_code, "mapping")]


@pytest.mark.parametrize(
    ("fields", "expected_title"), [({}, "Jan"), ({"sheetName": "Schepen"}, "Anna")]
)
def test_best_matching_sheet_is_read_unless_one_is_chosen(office_client, fields, expected_title):
    content = build_xlsx(Schepen=[["Naam", "ENI"], ["Anna"]], Crew=[["Naam", "Rol"], ["Jan"]])

    preview = preview_file(office_client, "people", content, **fields)

    assert [row["title"] for row in preview["rows"]] == [expected_title]


def build_expanding_xlsx():
    output = BytesIO(build_xlsx(["Name"], ["Jan"]))
    with ZipFile(output, "a", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet2.xml", b" " * 40_000_000)
    return output.getvalue()


@pytest.mark.parametrize(
    ("build_content", "expected_status", "expected_code"),
    [
        (lambda: b"x" * (5 * 1024 * 1024 + 1), 413, "spreadsheet_too_large"),
        (lambda: "Name;Role\n" + "Jan;crew\n" * 10_001, 413, "too_many_rows"),
        (build_expanding_xlsx, 413, "workbook_too_large"),
        (lambda: b"", 400, "spreadsheet_empty"),
        (lambda: build_xlsx(), 400, "spreadsheet_empty"),
        (lambda: build_xlsx(["Name"])[:500], 400, "spreadsheet_unreadable"),
        (lambda: b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR", 400, "spreadsheet_unreadable"),
        (lambda: b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", 400, "spreadsheet_legacy"),
        (lambda: 'Name;Role\n"Jan;crew\nPiet;crew\n', 400, "quote_unbalanced"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(
    office_client, build_content, expected_status, expected_code
):
    response = send_import(office_client, "preview", "people", build_content())

    assert (response.status_code, get_errors(response)[0][0]) == (expected_status, expected_code)


def test_stray_cell_in_the_last_row_and_column_is_harmless(office_client):
    workbook = Workbook()
    for address, value in (("A1", "Name"), ("A2", "Jan"), ("XFD1048576", "x")):
        workbook.active[address] = value

    assert commit_file(office_client, "people", save_workbook(workbook)) == {"create": 1}


@pytest.mark.parametrize("kind", ["people", "vessels", "assignments"])
@pytest.mark.parametrize("language", ["nl", "en", "de"])
def test_every_column_of_a_template_is_recognised(office_client, kind, language):
    template = download_file(office_client, "imports/template", kind=kind, language=language)

    preview = preview_file(office_client, kind, template)

    assert all(column["fieldName"] for column in preview["columns"])
    assert not any(field["isMissing"] for field in preview["fields"])
    assert preview["rows"] == []


def test_template_defaults_to_the_language_of_the_user(office, office_client):
    User.objects.filter(id=office.id).update(language="de")

    sheet = open_sheet(download_file(office_client, "imports/template", kind="vessels"))

    assert [cell.value for cell in sheet[1]][:3] == ["Name", "ENI-Nummer", "Mindestbesatzung"]


def test_escaped_carriage_return_in_xlsx_is_white_space(office_client):
    content = build_xlsx(["Name", "Role"], ["Jürgen_x000D_\nGroß", "captain"])

    commit_file(office_client, "people", content)

    assert list_people() == [("Jürgen Groß", "captain")]
