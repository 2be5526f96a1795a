from functools import cache

import factory

from accounts.tests.factories import CompanyOwnedFactory
from core.tenancy import company_scope
from files.models import StoredFile
from files.services import prepare_upload, store_file
from files.tests.samples import build_image

prepare_cached_upload = cache(prepare_upload)


class StoredFileFactory(CompanyOwnedFactory):
    class Meta:
        model = StoredFile

    content = factory.LazyFunction(build_image)

    @classmethod
    def _create(cls, model_class, company, content):
        with company_scope(company.id):
            return store_file(prepare_cached_upload("photo.jpg", content), keep_original=True)
