import pytest

from accounts.models import User
from accounts.tests.factories import UserFactory
from spreadsheets.tests.support import (
    build_xlsx,
    commit_file,
    list_row_errors,
    preview_file,
    send_import,
)
from tests.support import create_client, get_errors, run_concurrently

PEOPLE = "Naam;E-mail;Functie;Taal\nJan Smit; Jan@Example.nl;stuurman;Duits\nJan Smit;;kapitein;\n"


def test_row_becomes_a_person(office_client):
    commit_file(office_client, "people", PEOPLE)

    user = User.objects.get(email="jan@example.nl")
    assert (user.name, user.role, user.rank, user.language) == (
        "Jan Smit",
        "crew",
        "helmsman",
        "de",
    )


def test_preview_tells_what_each_row_does_and_saves_nothing(office_client):
    UserFactory(name="Anna", role="crew")
    UserFactory(name="Bram", role="crew")
    content = "Name;Role;Mail\nANNA;crew;\nBram;captain;\n\nCor;crew;c@example.nl\nDirk;cook;\n"

    rows = preview_file(office_client, "people", content)["rows"]

    actions = [(row["number"], row["action"]) for row in rows]
    assert actions == [(2, "unchanged"), (3, "update"), (5, "create"), (6, "error")]
    assert rows[1]["changes"] == [{"label": "Role", "before": "Crew", "after": "Captain"}]
    error = rows[3]["errors"][0]
    assert (error["columnLetter"], error["header"], error["value"]) == ("B", "Role", "cook")
    assert error["choices"] == ["Captain", "Crew", "Office"]
    assert User.objects.count() == 3


def test_one_error_saves_no_row(office_client):
    response = send_import(office_client, "commit", "people", "Name;Role\nJan;crew\nPiet;cook\n")

    assert get_errors(response) == [("import_has_errors", None)]
    assert User.objects.count() == 1


def test_second_import_changes_and_sends_nothing(office_client, mailoutbox, live_messages):
    commit_file(office_client, "people", PEOPLE)
    live_messages.clear()

    counts = commit_file(office_client, "people", PEOPLE, sendsInvitations=True)

    assert (counts, mailoutbox, live_messages) == ({"unchanged": 2}, [], [])


def test_concurrent_imports_create_each_person_once(transactional_db, office):
    clients = [create_client(office), create_client(office)]

    run_concurrently(
        *(lambda c=c: commit_file(c, "people", "Name;Role\nJan;crew") for c in clients)
    )

    assert User.objects.filter(name="Jan").count() == 1


@pytest.mark.parametrize(
    ("fields", "expected_addresses"),
    [({}, []), ({"sendsInvitations": True}, ["anna@example.nl", "jan@example.nl"])],
)
def test_invitations_go_out_only_when_ticked(office_client, mailoutbox, fields, expected_addresses):
    UserFactory(name="Anna", email=None)

    commit_file(office_client, "people", PEOPLE + "Anna;anna@example.nl;;\n", **fields)

    assert sorted(message.to[0] for message in mailoutbox) == expected_addresses


def test_empty_cell_keeps_the_stored_value(office_client):
    UserFactory(name="Anna", role="captain", phone="0612345678")

    assert commit_file(office_client, "people", "Name;Role;Phone\nAnna;;-\n") == {"unchanged": 1}


@pytest.mark.parametrize(
    ("rows", "expected_error"),
    [
        ([["Jan", "jan at example"]], (2, "B", "invalid")),
        ([["J" * 101]], (2, "A", "max_length")),
        ([[None, "jan@example.nl"]], (2, "A", "required")),
        ([["#REF!"]], (2, "A", "formula_error")),
        ([["Jan", None, "call me"]], (2, "C", "invalid_phone")),
        ([["Jan", None, 612345678]], (2, "C", "phone_is_number")),
        ([["Jan", "a@example.nl"], ["Piet", "A@example.nl"]], (3, "B", "row_duplicate")),
        ([["Jan"], ["JAN"]], (3, "A", "row_duplicate")),
    ],
)
def test_invalid_row_names_its_column_and_cause(office_client, rows, expected_error):
    content = build_xlsx(["Name", "E-mail", "Phone"], *rows)

    assert list_row_errors(office_client, "people", content) == [expected_error]


def test_address_in_use_at_another_company_is_a_row_error(office_client, other_company):
    UserFactory(company=other_company, email="jan@example.nl")

    assert list_row_errors(office_client, "people", PEOPLE) == [(2, "B", "email_unavailable")]


def test_known_name_with_another_address_is_not_guessed(office_client):
    UserFactory(name="Jan Smit", email="old@example.nl")

    errors = list_row_errors(office_client, "people", "Name;E-mail\nJan Smit;new@example.nl\n")

    assert errors == [(2, "A", "person_identifier_differs")]


def test_importing_user_cannot_demote_themselves(office, office_client):
    content = f"Name;E-mail;Role\n{office.name};{office.email};captain\n"

    assert list_row_errors(office_client, "people", content) == [(2, "C", "own_role_change")]
