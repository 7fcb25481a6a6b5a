from fastapi import APIRouter
from sqlalchemy import select

from windfirm.resources import ResourcesDep

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
def check_health(resources: ResourcesDep) -> None:
    """Succeeds while PostgreSQL answers. The API works without Redis and the worker."""
    with resources.database() as session:
        session.execute(select(1))
