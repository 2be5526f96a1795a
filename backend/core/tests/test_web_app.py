import pytest

BUNDLE_PATH = "_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js"


@pytest.fixture(autouse=True)
def _create_web_export(settings, tmp_path):
    settings.WEB_ROOT = settings.WHITENOISE_ROOT = tmp_path
    (tmp_path / "index.html").write_text("<title>Walboord</title>")
    (tmp_path / BUNDLE_PATH).parent.mkdir(parents=True)
    (tmp_path / BUNDLE_PATH).write_text("console.log('Walboord');" * 100)


@pytest.mark.parametrize("path", ["/", "/vessels/12/plan", "/apiary"])
def test_screen_url_gets_the_uncached_entry_page(client, path):
    response = client.get(path)

    assert response.content == b"<title>Walboord</title>"
    assert response["Cache-Control"] == "no-cache"


def test_entry_page_allows_only_own_scripts(client):
    assert "script-src 'self';" in client.get("/")["Content-Security-Policy"]


def test_hashed_bundle_is_compressed_and_cached_for_good(client):
    response = client.get(f"/{BUNDLE_PATH}", HTTP_ACCEPT_ENCODING="gzip")

    assert response["Content-Encoding"] == "gzip"
    assert "immutable" in response["Cache-Control"]


def test_missing_bundle_is_not_answered_with_the_entry_page(client):
    assert client.get("/_expo/static/js/web/index-old.js").status_code == 404


def test_api_response_is_not_cached(office_client):
    assert office_client.get("/api/vessels")["Cache-Control"] == "no-store"
