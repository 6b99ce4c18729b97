"""Copies of the whole database, to show that a request changed nothing and to undo one that did."""

import json

from sqlalchemy import text

from gulrah.models import metadata

TABLE_NAMES = [table.name for table in metadata.sorted_tables]
SELECT_ALL_ROWS = " UNION ALL ".join(
    f"SELECT '{name}', coalesce(jsonb_agg(t ORDER BY t::text), '[]') FROM {name} t"
    for name in TABLE_NAMES
)


async def take_snapshot(env):
    """Return the rows of each table by its name."""
    async with env.database.begin() as uow:
        return dict((await uow.session.execute(text(SELECT_ALL_ROWS))).all())


async def restore_snapshot(env, snapshot):
    deletes = (f"DELETE FROM {name};" for name in reversed(TABLE_NAMES))
    inserts = (
        f"INSERT INTO {name} SELECT * FROM json_populate_recordset("
        f"NULL::{name}, $rows${json.dumps(snapshot[name])}$rows$);"
        for name in filter(snapshot.get, TABLE_NAMES)
    )
    async with env.database.engine.begin() as connection:
        await connection.exec_driver_sql(f"DO $$ BEGIN {''.join([*deletes, *inserts])} END $$")
