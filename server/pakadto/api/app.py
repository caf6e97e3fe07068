"""Assembles and runs the FastAPI application."""

import logging

import uvicorn
from fastapi import FastAPI, Request, status
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.responses import JSONResponse
from sqlalchemy import Engine
from sqlalchemy.exc import DBAPIError

from pakadto.api.routes import router
from pakadto.releases.models import DamagedReleaseError

logger = logging.getLogger(__name__)


def create_app(engine: Engine) -> FastAPI:
    app = FastAPI(
        title="Pakadto",
        summary="Read-only releases of the route dataset and the map pack.",
        version="1.1.0",
        generate_unique_id_function=lambda route: route.name,
        exception_handlers={
            DBAPIError: handle_database_error,
            DamagedReleaseError: handle_damaged_release,
        },
        # Both documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        telemetry={"auto_configure": False, "tracing": False, "metrics": False, "logs": False},
    )
    app.state.engine = engine
    app.add_middleware(GZipMiddleware, minimum_size=100, compresslevel=6)
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["GET", "HEAD"], allow_headers=["*"]
    )
    app.include_router(router)
    return app


async def handle_database_error(_request: Request, error: DBAPIError) -> JSONResponse:
    return report_unavailability(f"the database is not readable: {error.orig}")


async def handle_damaged_release(_request: Request, error: DamagedReleaseError) -> JSONResponse:
    return report_unavailability(str(error))


def report_unavailability(detail: str) -> JSONResponse:
    logger.error(detail)
    return JSONResponse(
        {"detail": detail}, status.HTTP_503_SERVICE_UNAVAILABLE, {"Cache-Control": "no-store"}
    )


def run_server(app: FastAPI, host: str, port: int) -> None:
    # The access log and the WebSocket handshake log would both record client addresses.
    uvicorn.run(app, host=host, port=port, access_log=False, ws="none", proxy_headers=False)
