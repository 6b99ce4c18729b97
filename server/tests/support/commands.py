import asyncio

from typer.testing import CliRunner

from gulrah.cli import app


async def run_gulrah(env, *arguments):
    """Run the `gulrah` command on the environment's database."""
    variables = {"DATABASE_URL": env.database.url}
    return await asyncio.to_thread(CliRunner().invoke, app, [*map(str, arguments)], env=variables)
