"""Assembles and runs the FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from fastapi import FastAPI
from sqlalchemy import Engine
from starlette.types import ASGIApp

from pakadto.api.catalog import ReleaseCatalog
from pakadto.api.routes import router


def create_app(engine: Engine) -> FastAPI:
    @asynccontextmanager
    async def provide_catalog(_app: FastAPI) -> AsyncIterator[dict[str, ReleaseCatalog]]:
        with engine.connect() as connection:
            yield {"catalog": ReleaseCatalog(connection)}

    app = FastAPI(
        title="Pakadto",
        summary="Read-only releases of the route dataset and the map pack.",
        version="1.0.0",
        lifespan=provide_catalog,
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        telemetry={"auto_configure": False, "tracing": False, "metrics": False, "logs": False},
    )
    app.include_router(router)
    return app


def run_server(app: ASGIApp, host: str, port: int) -> None:
    # The access log and the WebSocket handshake log would both record client addresses.
    uvicorn.run(app, host=host, port=port, access_log=False, ws="none", proxy_headers=False)
