from django.core.files.uploadedfile import SimpleUploadedFile

from tests.permissions.bunker import create_reading
from tests.permissions.expenses import create_crew_claim
from tests.permissions.table import Row


def build_export_query(tenant):
    today = tenant.company.get_today()
    create_reading(tenant)
    create_crew_claim(tenant, spent_on=today)
    return {"startDate": today, "endDate": today}


def build_import_form(tenant):
    return {"kind": "vessels", "file": SimpleUploadedFile("v.csv", b"Name;Minimum crew\nAnna;3\n")}


ROWS = [
    Row("GET /imports/template", 200, data=lambda tenant: {"kind": "people"}),
    Row("POST /imports/preview", 200, data=build_import_form, format="multipart"),
    Row("POST /imports/commit", 200, data=build_import_form, format="multipart"),
    *(
        Row(f"GET /exports/{name}", 200, data=build_export_query)
        for name in ("expenses", "plan", "days-on-board", "bunker")
    ),
]
