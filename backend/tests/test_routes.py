from drf_spectacular.generators import EndpointEnumerator

from config.urls import api_patterns


def test_every_api_view_is_in_the_schema():
    """The permission table, the fuzzing and the benchmark are checked against the schema."""
    views = {pattern.callback for resolver in api_patterns for pattern in resolver.url_patterns}

    assert views == {view for *_, view in EndpointEnumerator().get_api_endpoints()}
