import json
from datetime import datetime
from typing import Annotated
from zoneinfo import ZoneInfo

import typer

from gulrah.cities.service import get_city
from gulrah.commands import run_in_transaction
from gulrah.errors import NotFoundError
from gulrah.transit.arrivals import list_arrivals
from gulrah.transit.schemas import Arrival
from gulrah.unit_of_work import UnitOfWork

app = typer.Typer()

JSON_FIELD_NAMES = ("trip_id", "route_id", "vehicle_id", "eta_epoch", "source")


def parse_iso_time(text: str) -> datetime:
    try:
        return datetime.fromisoformat(text)
    except ValueError:
        raise typer.BadParameter(f"{text!r} is not like 2027-01-11T18:30:00+05:00") from None


AT_OPTION = typer.Option(
    parser=parse_iso_time,
    metavar="ISO_TIME",
    help="Default: now. Without an offset, the city's local time.",
)


@app.command("arrivals")
def print_arrivals(
    city_id: str,
    stop_id: str,
    at: Annotated[datetime | None, AT_OPTION] = None,
    limit: Annotated[int, typer.Option(min=1, max=10_000)] = 3,
    is_json: Annotated[bool, typer.Option("--json", help="Print a JSON list.")] = False,
) -> None:
    """Print the next arrivals at a stop."""

    async def load_arrivals(uow: UnitOfWork) -> tuple[list[Arrival], ZoneInfo]:
        timezone = ZoneInfo((await get_city(uow, city_id=city_id)).timezone)
        if at:
            uow.now = at if at.tzinfo else at.replace(tzinfo=timezone)
        results = await list_arrivals(uow, city_id=city_id, stop_ids=[stop_id], limit=limit)
        if not results:
            raise NotFoundError(f"stop {stop_id!r} of city {city_id!r}")
        return results[0].arrivals, timezone

    arrivals, timezone = run_in_transaction(load_arrivals)
    if is_json:
        rows = [{name: getattr(item, name) for name in JSON_FIELD_NAMES} for item in arrivals]
        typer.echo(json.dumps(rows))
        return
    for arrival in arrivals:
        eta = f"{datetime.fromtimestamp(arrival.eta_epoch, timezone):%Y-%m-%d %H:%M:%S}"
        typer.echo("\t".join((eta, arrival.route_short_name, arrival.destination, arrival.source)))
    if not arrivals:
        typer.echo("No more departures today.")
