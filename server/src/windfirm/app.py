from typing import Annotated
from uuid import UUID

from fastapi import FastAPI, Query

from windfirm.accounts import schemas as a
from windfirm.api_model import FileKey
from windfirm.errors import describe_errors
from windfirm.files.schemas import FileDigest
from windfirm.sync.schemas import PullReply, PushReply, PushRequest
from windfirm.taxa.schemas import Taxon


def create_app() -> FastAPI:
    """Declares the API's contract."""
    app = FastAPI(
        title="Windfirm",
        version="1.0.0",
        separate_input_output_schemas=False,
        responses=describe_errors(401, 422),
        generate_unique_id_function=lambda route: route.name,
    )

    @app.post("/auth/register", status_code=201)
    def register_user(registration: a.Registration) -> a.AuthSession:
        raise NotImplementedError

    @app.post("/auth/login")
    def log_in(credentials: a.Credentials) -> a.AuthSession:
        raise NotImplementedError

    @app.post("/auth/logout", status_code=204)
    def log_out() -> None:
        raise NotImplementedError

    @app.post("/auth/password-reset/request", status_code=204)
    def request_password_reset(body: a.PasswordResetRequest) -> None:
        raise NotImplementedError

    @app.post("/auth/password-reset/confirm")
    def confirm_password_reset(reset: a.PasswordReset) -> a.AuthSession:
        raise NotImplementedError

    @app.put("/me/password", status_code=204)
    def change_password(change: a.PasswordChange) -> None:
        raise NotImplementedError

    @app.delete("/me", status_code=204)
    def delete_account() -> None:
        raise NotImplementedError

    @app.post("/sync/push")
    def push_changes(body: PushRequest) -> PushReply:
        raise NotImplementedError

    @app.get("/sync/pull")
    def pull_changes(since: str | None = None) -> PullReply:
        raise NotImplementedError

    @app.put("/scans/{scan_id}/file", status_code=204)
    def upload_scan_file(scan_id: UUID, digest: Annotated[FileDigest, Query()]) -> None:
        raise NotImplementedError

    @app.put("/files/{key}", status_code=204)
    def upload_file(key: FileKey, digest: Annotated[FileDigest, Query()]) -> None:
        raise NotImplementedError

    @app.get("/taxa")
    def list_taxa(q: str) -> list[Taxon]:
        raise NotImplementedError

    return app
