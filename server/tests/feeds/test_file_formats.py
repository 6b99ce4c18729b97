"""The same timetable, saved in the ways that agencies, Windows and spreadsheets save it."""

import pytest

from dev.gtfs_zip import build_zip
from tests.support.feeds import build_files, get_stop_arrivals, import_bytes, import_feed, list_etas


def transform_rows(transform):
    return lambda text: "\n".join(",".join(transform(row.split(","))) for row in text.splitlines())


TRANSFORMS = {
    "byte_order_mark": lambda text: f"\ufeff{text}",
    "crlf": lambda text: text.replace("\n", "\r\n"),
    "carriage_returns": lambda text: text.replace("\n", "\r"),
    "blank_lines": lambda text: "\n" + text.replace("\n", "\n\n  \n") + "\n\n",
    "rows_of_commas": lambda text: f"{text}\n,,,\n,,,",
    "quoted_values": transform_rows(lambda cells: [f'"{cell}"' for cell in cells]),
    "padded_values": transform_rows(lambda cells: [f" {cell} " for cell in cells]),
    "padded_quoted_values": transform_rows(lambda cells: [f' "{cell}" ' for cell in cells]),
    "reordered_columns": transform_rows(reversed),
    "trailing_empty_columns": transform_rows(lambda cells: [*cells, "", ""]),
    "invalid_unread_column": transform_rows(lambda cells: [*cells, 'n/a "?"']),
    "uppercase_header": lambda text: text.partition("\n")[0].upper() + text[text.index("\n") :],
    "repeated_rows": lambda text: text + text[text.index("\n") :],
    "times_without_seconds": lambda text: text.replace(":00", ""),
    "twelve_hour_times": lambda text: text.replace(":00", ":00 PM"),
    "iso_dates": lambda text: text.replace("202701", "2027-01-"),
    "decimal_integers": lambda text: text.replace(",1,", ",1.0,"),
}


@pytest.mark.parametrize("name", TRANSFORMS)
async def test_resaved_feed_imports_the_same(env, name):
    expected = (await import_feed(env), await get_stop_arrivals(env, "B"))
    files = {file_name: TRANSFORMS[name](text) for file_name, text in build_files().items()}

    summary = await import_bytes(env, build_zip(files))

    assert (summary, await get_stop_arrivals(env, "B")) == expected


@pytest.mark.parametrize("prefix", ["gtfs/", "export\\gtfs\\"])
async def test_files_may_be_in_a_subdirectory(env, prefix):
    files = {f"{prefix}{name}": text for name, text in build_files().items()}

    await import_bytes(env, build_zip(files | {"__MACOSX/gtfs/._stop_times.txt": b"\0\5"}))

    assert await list_etas(env, "B") == ["12:20"]


async def test_optional_file_may_be_empty(env):
    await import_feed(env, frequencies="", calendar_dates="", shapes="")

    assert await list_etas(env, "B") == ["12:20"]


async def test_stray_quotes_stay_in_the_text(env):
    await import_feed(env, trips='trip_id,route_id,service_id,trip_headsign\nT1,R1,daily,Av "D" N')

    assert (await get_stop_arrivals(env, "B")).arrivals[0].destination == 'Av "D" N'


async def test_undecodable_byte_is_replaced_and_reported(env):
    trips = b"trip_id,route_id,service_id,trip_headsign\nT1,R1,daily,Caf\xe9"

    summary = await import_feed(env, trips=trips)

    assert (await get_stop_arrivals(env, "B")).arrivals[0].destination == "Caf\ufffd"
    assert "trips.txt: trip_headsign 'Caf\ufffd' is not valid UTF-8" in summary.warnings[0]
