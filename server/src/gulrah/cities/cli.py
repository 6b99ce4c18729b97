import asyncio
from typing import Annotated

import typer

from gulrah.cities import service
from gulrah.cities.authority_check import build_test_record, send_test_record
from gulrah.cities.schemas import CityConfig
from gulrah.clock import get_utc_now
from gulrah.commands import run_in_transaction

app = typer.Typer(help="Manage cities.", no_args_is_help=True)

URDU_NAME_OPTION = typer.Option(help="The name that the app shows in Urdu; empty removes it.")
TIMEZONE_OPTION = typer.Option(help="IANA time zone, such as Asia/Karachi.")
EMERGENCY_NUMBER_OPTION = typer.Option(help="The number that the app dials.")
AUTHORITY_URL_OPTION = typer.Option(help="Where alerts go: an https: webhook or a mailto: address.")
FEED_URL_OPTION = typer.Option(help="GTFS Schedule zip.")
REALTIME_URL_OPTION = typer.Option(help="GTFS-Realtime feed; an empty value removes it.")


@app.command("add")
def add_city(
    city_id: str,
    name: Annotated[str, typer.Option()],
    timezone: Annotated[str, TIMEZONE_OPTION],
    emergency_number: Annotated[str, EMERGENCY_NUMBER_OPTION],
    authority_url: Annotated[str, AUTHORITY_URL_OPTION],
    feed_url: Annotated[str, FEED_URL_OPTION],
    urdu_name: Annotated[str | None, URDU_NAME_OPTION] = None,
    trip_updates_url: Annotated[str | None, REALTIME_URL_OPTION] = None,
    vehicle_positions_url: Annotated[str | None, REALTIME_URL_OPTION] = None,
) -> None:
    """Add a city. Fetches nothing."""
    run_in_transaction(
        lambda uow: service.create_city(
            uow,
            config=CityConfig(
                id=city_id,
                name=name,
                urdu_name=urdu_name or None,
                timezone=timezone,
                emergency_number=emergency_number,
                authority_url=authority_url,
                feed_url=feed_url,
                trip_updates_url=trip_updates_url or None,
                vehicle_positions_url=vehicle_positions_url or None,
            ),
        )
    )
    typer.echo(f"Added city {city_id}.")


@app.command("update")
def update_city(
    city_id: str,
    name: str | None = None,
    urdu_name: Annotated[str | None, URDU_NAME_OPTION] = None,
    timezone: Annotated[str | None, TIMEZONE_OPTION] = None,
    emergency_number: Annotated[str | None, EMERGENCY_NUMBER_OPTION] = None,
    authority_url: Annotated[str | None, AUTHORITY_URL_OPTION] = None,
    feed_url: Annotated[str | None, FEED_URL_OPTION] = None,
    trip_updates_url: Annotated[str | None, REALTIME_URL_OPTION] = None,
    vehicle_positions_url: Annotated[str | None, REALTIME_URL_OPTION] = None,
) -> None:
    """Change the given settings of a city."""
    options = {
        "name": name,
        "urdu_name": urdu_name,
        "timezone": timezone,
        "emergency_number": emergency_number,
        "authority_url": authority_url,
        "feed_url": feed_url,
        "trip_updates_url": trip_updates_url,
        "vehicle_positions_url": vehicle_positions_url,
    }
    changes = {field: value or None for field, value in options.items() if value is not None}
    run_in_transaction(lambda uow: service.update_city(uow, city_id=city_id, changes=changes))
    typer.echo(f"Updated city {city_id}.")


@app.command("list")
def list_cities() -> None:
    """Print one tab-separated line per city."""
    for city in run_in_transaction(service.list_cities):
        columns = (city.id, city.name, city.timezone, city.emergency_number, city.authority_url)
        typer.echo("\t".join(columns))


@app.command("show-secret")
def show_secret(city_id: str) -> None:
    """Print the secret with which the city's authority verifies webhook signatures."""
    city = run_in_transaction(lambda uow: service.get_city(uow, city_id=city_id))
    typer.echo(city.authority_secret)


@app.command("test-authority")
def check_authority(city_id: str) -> None:
    """Send the city's authority a record that is marked as a test."""
    city = run_in_transaction(lambda uow: service.get_city(uow, city_id=city_id))
    record = build_test_record(city, get_utc_now())
    if not asyncio.run(send_test_record(city, record)):
        raise SystemExit(f"Error: the authority of {city_id} did not accept the test record")
    typer.echo(f"The authority of {city_id} accepted test alert {record.alert_id}.")
    typer.echo("Ask the desk to read that id back: only that shows that someone is watching.")
