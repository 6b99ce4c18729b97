"""The subprocess in which the server imports a schedule. Arguments: CITY_ID PATH ISO_TIME."""

import os
import sys
from datetime import datetime
from pathlib import Path

from gulrah.commands import run_with_database
from gulrah.database import Database
from gulrah.feeds.errors import FeedError
from gulrah.feeds.service import ScheduleSummary, import_schedule

# Requests get the CPU first.
NICENESS = 10


async def run_import(database: Database) -> ScheduleSummary:
    city_id, path, server_time = sys.argv[1:]
    database.clock = lambda: datetime.fromisoformat(server_time)
    return await import_schedule(
        database, city_id=city_id, path=Path(path), allows_service_gap=False
    )


if __name__ == "__main__":
    if sys.platform != "win32":
        os.nice(NICENESS)
    try:
        print(run_with_database(run_import).format())
    except FeedError as error:
        sys.exit(str(error))
