import io
from pathlib import Path
from unittest.mock import Mock

import pytest
from PIL import Image

from core.tenancy import company_scope
from expenses.models import Expense
from expenses.tests.factories import ExpenseFactory, submit_claim
from files.inspection import MAX_FILE_BYTES
from files.models import StoredFile
from files.tests.samples import build_camera_photo, build_image, build_pdf, build_upload
from tests.support import get_errors


def list_stored_paths(settings):
    return [path for path in Path(settings.MEDIA_ROOT).rglob("*") if path.is_file()]


def submit_receipt(client, content, name="photo.jpg"):
    return submit_claim(client, receipt=build_upload(content, name))


@pytest.mark.parametrize("query", ["", "?variant=preview", "?variant=thumbnail"])
def test_heic_receipt_is_served_as_an_upright_jpeg_without_location(crew_client, query):
    claim = submit_receipt(crew_client, build_camera_photo("HEIF"), "IMG_1.heic").json()

    response = crew_client.get(claim["receiptUrl"] + query, HTTP_ACCEPT="image/*")

    image = Image.open(io.BytesIO(response.content))
    assert response["Content-Type"] == "image/jpeg"
    assert (image.format, image.size, dict(image.getexif())) == ("JPEG", (80, 120), {})


def test_pdf_named_as_a_photo_is_kept_byte_for_byte(crew_client):
    content = build_pdf()
    claim = submit_receipt(crew_client, content, "Zürich.jpg").json()

    response = crew_client.get(claim["receiptUrl"])

    assert claim["receiptIsPdf"]
    assert (response["Content-Type"], response.content) == ("application/pdf", content)
    assert response["Content-Disposition"] == "inline; filename*=utf-8''Z%C3%BCrich.pdf"


@pytest.mark.parametrize(
    ("content", "expected_status_code", "expected_code"),
    [
        (b"", 400, "file_empty"),
        (b"<html></html>", 400, "file_type_unsupported"),
        (build_image()[:300], 400, "file_corrupt"),
        (build_pdf(password="secret"), 400, "file_encrypted"),
        (build_image().ljust(MAX_FILE_BYTES + 1), 413, "file_too_large"),
    ],
    ids=["empty", "html", "corrupt", "encrypted", "oversized"],
)
def test_bad_receipt_is_refused_at_its_field(
    crew_client, content, expected_status_code, expected_code
):
    response = submit_receipt(crew_client, content)

    assert response.status_code == expected_status_code
    assert get_errors(response) == [(expected_code, "receipt")]


def test_stored_names_do_not_reveal_the_uploaded_name(crew_client, settings):
    submit_receipt(crew_client, build_image(), "dinner.jpg")

    assert [len(path.name) for path in list_stored_paths(settings)] == [32, 32]


def test_unwritable_storage_gives_503_and_the_retry_succeeds(crew_client, settings, tmp_path):
    crew_client.raise_request_exception = False
    writable_root = settings.MEDIA_ROOT
    (tmp_path / "regular-file").touch()
    settings.MEDIA_ROOT = str(tmp_path / "regular-file")

    failure = submit_claim(crew_client, clientId="claim-1")
    settings.MEDIA_ROOT = writable_root
    retry = submit_claim(crew_client, clientId="claim-1")

    assert (failure.status_code, get_errors(failure)) == (503, [("storage_unavailable", None)])
    assert retry.status_code == 201


def test_rolled_back_request_leaves_no_content(crew_client, settings, monkeypatch):
    monkeypatch.setattr(Expense, "save", Mock(side_effect=RuntimeError))
    crew_client.raise_request_exception = False

    assert submit_claim(crew_client).status_code == 500
    assert (StoredFile.objects.count(), list_stored_paths(settings)) == (0, [])


def test_deleting_a_claim_deletes_its_receipt(crew_client, settings):
    claim = submit_claim(crew_client).json()

    crew_client.delete(f"/api/expenses/{claim['id']}")

    assert (StoredFile.objects.count(), list_stored_paths(settings)) == (0, [])


def test_shared_file_stays_until_its_last_record_is_deleted(company):
    first = ExpenseFactory()
    second = ExpenseFactory(receipt=first.receipt)

    with company_scope(company.id):
        first.delete()
        assert StoredFile.objects.count() == 1
        second.delete()
        assert StoredFile.objects.count() == 0
