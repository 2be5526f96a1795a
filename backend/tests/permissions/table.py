import pkgutil
from collections.abc import Callable
from dataclasses import dataclass, field
from importlib import import_module
from typing import Any

from accounts.tests.factories import CompanyFactory, UserFactory
from core.roles import Role
from fleet.tests.factories import VesselFactory
from tests import permissions


class Tenant:
    """A company with a vessel and one user of each role, none of them assigned."""

    def __init__(self, name):
        self.company = CompanyFactory(name=name)
        self.vessel = VesselFactory(company=self.company)
        self.office = UserFactory(company=self.company, role=Role.OFFICE)
        self.captain = UserFactory(company=self.company, role=Role.CAPTAIN)
        self.crew = UserFactory(company=self.company, role=Role.CREW)


@dataclass(frozen=True)
class Row:
    """One route, and the status that each role gets.

    `route` is the method and the OpenAPI path without `/api`, as in "GET /vessels/{id}".
    `target(tenant)` arranges records and returns the one for `{id}`, or a dict of path values.
    `data(tenant)` returns the body, or the query of a GET. Each `...Id` or `...Ids` key of a body
    is also sent with another company's value, which must be refused.
    """

    route: str
    office: int
    captain: int = 403
    crew: int = 403
    target: Callable[[Tenant], Any] | None = None
    data: Callable[[Tenant], dict] = field(default=lambda tenant: {})
    format: str = "json"
    is_public: bool = False

    @property
    def method(self):
        return self.route.split()[0]

    @property
    def path_template(self):
        return "/api" + self.route.split()[1]

    def build_path_values(self, tenant):
        target = self.target(tenant) if self.target else {}
        return target if isinstance(target, dict) else {"id": target.id}

    def build_path(self, tenant):
        return self.path_template.format(**self.build_path_values(tenant))

    def send_request(self, client, path, data):
        if self.method == "GET":
            return client.get(path, data)
        return getattr(client, self.method.lower())(path, data, format=self.format)


def collect_rows():
    return [
        row
        for module in pkgutil.iter_modules(permissions.__path__, "tests.permissions.")
        for row in getattr(import_module(module.name), "ROWS", [])
    ]
