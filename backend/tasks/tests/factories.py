import factory

from accounts.tests.factories import SAME_COMPANY, CompanyOwnedFactory, UserFactory
from files.tests.factories import StoredFileFactory
from fleet.tests.factories import VesselFactory
from tasks.models import Task, TaskPhoto


class TaskFactory(CompanyOwnedFactory):
    class Meta:
        model = Task

    vessel = factory.SubFactory(VesselFactory, company=SAME_COMPANY)
    created_by = factory.SubFactory(UserFactory, company=SAME_COMPANY)
    title = factory.Sequence(lambda index: f"Task {index:04}")


class TaskPhotoFactory(CompanyOwnedFactory):
    class Meta:
        model = TaskPhoto

    task = factory.SubFactory(TaskFactory, company=SAME_COMPANY)
    file = factory.SubFactory(StoredFileFactory, company=SAME_COMPANY)
