"""The API's entry point: `uvicorn --factory windfirm.app:create_app`."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from windfirm.accounts.router import router as accounts_router
from windfirm.body_limits import BodyLimitMiddleware
from windfirm.cache_control import NoStoreMiddleware
from windfirm.error_handlers import add_error_handlers
from windfirm.errors import describe_errors
from windfirm.files.router import router as files_router
from windfirm.health import router as health_router
from windfirm.periodic_tasks import start_periodic_tasks
from windfirm.resources import Resources
from windfirm.settings import Settings
from windfirm.sync.notifications import ChangeListener
from windfirm.sync.router import router as sync_router
from windfirm.taxa.router import router as taxa_router

# At Python's default, garbage collection takes half the time of a push of 10,000 trees.
GC_ALLOCATION_THRESHOLD = 50_000


def create_app(settings: Settings | None = None) -> FastAPI:
    """Returns the runnable app. Without `settings`, it reads them from the environment."""
    settings = settings or Settings()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    app = create_unconfigured_app()
    app.state.resources = Resources(settings)
    app.state.change_listener = ChangeListener(settings)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["Authorization"],
    )
    return app


def create_unconfigured_app() -> FastAPI:
    """Returns the routes alone, which is all that the OpenAPI document needs."""
    app = FastAPI(
        title="Windfirm",
        version="1.1.0",
        lifespan=_run_background_tasks,
        responses=describe_errors(400, 413, 422, 503),
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
    )
    for router in (accounts_router, sync_router, files_router, taxa_router, health_router):
        app.include_router(router)
    return app


@asynccontextmanager
async def _run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    tasks = [
        asyncio.create_task(app.state.change_listener.relay_notifications()),
        *start_periodic_tasks(app.state.resources),
    ]
    yield
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)
    app.state.resources.close()
