import json
from zipfile import ZipFile


def read_archive(file):
    """Return the records by model label, and the uploaded files' content by name."""
    with ZipFile(file) as archive:
        entries = {name: archive.read(name) for name in archive.namelist()}
    records = {
        name.removesuffix(".json"): json.loads(content)
        for name, content in entries.items()
        if name.endswith(".json")
    }
    return records, {name: entries[name] for name in entries if name.startswith("files/")}
