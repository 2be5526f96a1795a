from tests.permissions.table import Row


def get_vessel(tenant):
    return tenant.vessel


ROWS = [
    Row("GET /vessels", 200, 200, 200),
    Row("POST /vessels", 201, data=lambda tenant: {"name": "Test Barge", "minCrew": 3}),
    Row("GET /vessels/{id}", 200, 404, 404, target=get_vessel),
    Row("PATCH /vessels/{id}", 200, target=get_vessel, data=lambda tenant: {"minCrew": 4}),
    Row("DELETE /vessels/{id}", 204, target=get_vessel),
]
