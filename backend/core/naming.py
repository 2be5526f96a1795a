from functools import lru_cache

from djangorestframework_camel_case.util import camelize_re, underscore_to_camel


@lru_cache(maxsize=2048)
def convert_to_camel_case(name: str) -> str:
    """Return `name` as the API's renderer spells it."""
    return str(camelize_re.sub(underscore_to_camel, name))
