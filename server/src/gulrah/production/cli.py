"""`gulrah serve`."""

from typing import Annotated

import structlog
import typer
import uvicorn
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection

from gulrah.commands import run_with_database
from gulrah.database import Database
from gulrah.limits import MAX_SOCKET_MESSAGE_BYTES
from gulrah.migrations.runner import create_alembic_config
from gulrah.notifications.senders import SEND_TIMEOUT_S
from gulrah.production.logs import configure_logging
from gulrah.production.settings import ProductionSettings
from gulrah.settings import load_settings

logger = structlog.get_logger()

# Longer than a proxy's idle timeout, so that the proxy never reuses a closing connection.
KEEP_ALIVE_TIMEOUT_S = 75
# A request for a sign-in code waits for the SMTP server.
SHUTDOWN_TIMEOUT_S = SEND_TIMEOUT_S + 5

app = typer.Typer()


@app.command("serve")
def run_server(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="More than 1 needs REDIS_URL.")] = 1,
) -> None:
    """Serve the API, the sockets and the alert pages, and run the background jobs."""
    settings = load_settings(ProductionSettings)
    if workers > 1 and settings.redis_url is None:
        raise SystemExit(f"Missing setting REDIS_URL: --workers {workers} needs it to share events")
    run_with_database(check_schema)
    configure_logging()
    logger.info("server_starting", host=host, port=port, workers=workers)
    uvicorn.run(
        "gulrah.production.app:create_worker_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        lifespan="on",
        log_config=None,
        access_log=False,
        reset_contextvars=True,
        server_header=False,
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_S,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Deflate triples the memory of a connection, for messages of a few hundred bytes.
        ws_per_message_deflate=False,
        # Engine.IO has its own heartbeat; a second one only costs mobile data.
        ws_ping_interval=None,
    )


async def check_schema(database: Database) -> None:
    async with database.engine.connect() as connection:
        await connection.run_sync(check_revision)


def check_revision(connection: Connection) -> None:
    scripts = ScriptDirectory.from_config(create_alembic_config(connection))
    revision = MigrationContext.configure(connection).get_current_revision()
    if revision == scripts.get_current_head():
        return
    if revision is None or revision in {script.revision for script in scripts.walk_revisions()}:
        raise SystemExit("Error: the database is not migrated; run `gulrah db upgrade`")
    raise SystemExit(f"Error: database revision {revision} is newer than this release of gulrah")
