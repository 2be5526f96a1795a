from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.migrations.operations.base import Operation
from django.db.migrations.state import ProjectState

from core.tenancy import TENANT_ROLE

# Roles belong to the cluster, so another database may have created or granted this one already.
CREATE_TENANT_ROLE = migrations.RunSQL(
    [
        f"""
        DO $$
        BEGIN
            IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = '{TENANT_ROLE}') THEN
                CREATE ROLE {TENANT_ROLE} NOLOGIN;
            END IF;
        EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
        END $$
        """,
        f"""
        DO $$
        BEGIN
            SET LOCAL ROLE {TENANT_ROLE};
            RESET ROLE;
        EXCEPTION WHEN insufficient_privilege THEN
            GRANT {TENANT_ROLE} TO CURRENT_USER;
        END $$
        """,
    ],
    reverse_sql=migrations.RunSQL.noop,
)


class EnableRowLevelSecurity(Operation):
    """Grants a model's table to the tenant role, limited to the rows of the active company."""

    def __init__(self, model_name: str, column: str = "company_id") -> None:
        self.model_name = model_name
        self.column = column

    def describe(self) -> str:
        return f"Enable row-level security on {self.model_name}"

    def state_forwards(self, app_label: str, state: ProjectState) -> None:
        pass

    def database_forwards(
        self,
        app_label: str,
        schema_editor: BaseDatabaseSchemaEditor,
        from_state: ProjectState,
        to_state: ProjectState,
    ) -> None:
        table = self._get_table(app_label, schema_editor, to_state)
        schema_editor.execute(f"GRANT SELECT, INSERT, UPDATE, DELETE ON {table} TO {TENANT_ROLE}")
        schema_editor.execute(f"ALTER TABLE {table} ENABLE ROW LEVEL SECURITY")
        schema_editor.execute(
            f"CREATE POLICY company_isolation ON {table} USING "
            f"({self.column} = NULLIF(current_setting('app.company_id', true), '')::uuid)"
        )

    def database_backwards(
        self,
        app_label: str,
        schema_editor: BaseDatabaseSchemaEditor,
        from_state: ProjectState,
        to_state: ProjectState,
    ) -> None:
        table = self._get_table(app_label, schema_editor, from_state)
        schema_editor.execute(f"DROP POLICY company_isolation ON {table}")
        schema_editor.execute(f"ALTER TABLE {table} DISABLE ROW LEVEL SECURITY")
        schema_editor.execute(f"REVOKE ALL ON {table} FROM {TENANT_ROLE}")

    def _get_table(
        self, app_label: str, schema_editor: BaseDatabaseSchemaEditor, state: ProjectState
    ) -> str:
        model = state.apps.get_model(app_label, self.model_name)
        return schema_editor.quote_name(model._meta.db_table)
