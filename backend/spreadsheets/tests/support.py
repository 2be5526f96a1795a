from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import Workbook, load_workbook


def build_xlsx(*rows, **other_sheets):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    for title, sheet_rows in other_sheets.items():
        sheet = workbook.create_sheet(title)
        for row in sheet_rows:
            sheet.append(row)
    return save_workbook(workbook)


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def send_import(client, step, kind, content, **fields):
    upload = SimpleUploadedFile("upload", content.encode() if isinstance(content, str) else content)
    form = {"kind": kind, "file": upload, **fields}
    return client.post(f"/api/imports/{step}", form, format="multipart")


def preview_file(client, kind, content, **fields):
    response = send_import(client, "preview", kind, content, **fields)
    assert response.status_code == 200, response.content
    return response.json()


def commit_file(client, kind, content, **fields):
    """Return the counts that are not zero, without that of the recipients."""
    response = send_import(client, "commit", kind, content, **fields)
    assert response.status_code == 200, response.content
    return {name: n for name, n in response.json().items() if n and name != "recipient"}


def list_row_errors(client, kind, content):
    return [
        (row["number"], error["columnLetter"], error["code"])
        for row in preview_file(client, kind, content)["rows"]
        for error in row["errors"]
    ]


def download_file(client, path, **query):
    response = client.get(f"/api/{path}", query)
    assert response.status_code == 200, response.content
    return response.getvalue()


def open_sheet(content):
    return load_workbook(BytesIO(content)).worksheets[0]


def read_records(content):
    headers, *rows = open_sheet(content).values
    return [dict(zip(headers, row, strict=True)) for row in rows]
