"""The operator's `gulrah` command."""

import typer

from gulrah.cities.cli import app as city_app
from gulrah.commands import run_with_database
from gulrah.feeds.cli import app as feed_app
from gulrah.migrations.runner import upgrade_database
from gulrah.production.cli import app as server_app
from gulrah.transit.cli import app as transit_app

# Tracebacks with local variables would print DATABASE_URL and its password.
app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
database_app = typer.Typer(help="Manage the database.", no_args_is_help=True)
app.add_typer(server_app)
app.add_typer(database_app, name="db")
app.add_typer(city_app, name="city")
app.add_typer(feed_app, name="feed")
app.add_typer(transit_app)


@database_app.command("upgrade")
def upgrade_schema() -> None:
    """Apply all pending migrations."""
    run_with_database(upgrade_database)
    typer.echo("The database is up to date.")
