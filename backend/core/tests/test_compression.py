import gzip

import pytest

from fleet.tests.factories import VesselFactory


@pytest.fixture(autouse=True)
def _create_vessels(company):
    VesselFactory.create_batch(10, company=company)


def test_compressed_response_holds_the_same_json(office_client):
    plain = office_client.get("/api/vessels")

    compressed = office_client.get("/api/vessels", HTTP_ACCEPT_ENCODING="gzip, br")

    assert compressed["Content-Encoding"] == "gzip"
    assert int(compressed["Content-Length"]) == len(compressed.content)
    assert gzip.decompress(compressed.content) == plain.content


def test_response_is_plain_for_a_client_without_gzip(office_client):
    assert not office_client.get("/api/vessels").has_header("Content-Encoding")
