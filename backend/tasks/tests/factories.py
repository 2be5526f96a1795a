import factory

from accounts.tests.factories import CompanyOwnedFactory, UserFactory
from files.tests.factories import StoredFileFactory
from fleet.tests.factories import VesselFactory
from tasks.models import Task, TaskPhoto

SAME_COMPANY = {"company": factory.SelfAttribute("..company")}


class TaskFactory(CompanyOwnedFactory):
    class Meta:
        model = Task

    vessel = factory.SubFactory(VesselFactory, **SAME_COMPANY)
    created_by = factory.SubFactory(UserFactory, **SAME_COMPANY)
    title = factory.Sequence(lambda index: f"Task {index:04}")


class TaskPhotoFactory(CompanyOwnedFactory):
    class Meta:
        model = TaskPhoto

    task = factory.SubFactory(TaskFactory, **SAME_COMPANY)
    file = factory.SubFactory(StoredFileFactory, **SAME_COMPANY)
