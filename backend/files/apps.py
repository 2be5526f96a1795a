from django.apps import AppConfig


class FilesConfig(AppConfig):
    name = "files"

    def ready(self) -> None:
        from files.cleanup import connect_deletion_signals

        connect_deletion_signals()
