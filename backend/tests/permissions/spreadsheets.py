from django.core.files.uploadedfile import SimpleUploadedFile

from tests.permissions.table import Row

PERIOD = {"startDate": "2027-01-01", "endDate": "2027-01-31"}


def build_import_form(tenant):
    return {"kind": "vessels", "file": SimpleUploadedFile("v.csv", b"Name;Minimum crew\nAnna;3\n")}


ROWS = [
    Row("GET /imports/template", 200, data=lambda tenant: {"kind": "people"}),
    Row("POST /imports/preview", 200, data=build_import_form, format="multipart"),
    Row("POST /imports/commit", 200, data=build_import_form, format="multipart"),
    *(
        Row(f"GET /exports/{name}", 200, data=lambda tenant: PERIOD)
        for name in ("expenses", "plan", "days-on-board", "bunker")
    ),
]
