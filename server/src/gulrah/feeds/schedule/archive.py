"""Reads the CSV files of a GTFS zip as typed columns."""

import csv
import io
import sys
import zipfile
import zlib
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from functools import partial
from pathlib import Path, PurePosixPath
from typing import Any, TypeVar

from gulrah.feeds.errors import FeedError
from gulrah.feeds.schedule.cells import create_reader, iterate_batches
from gulrah.feeds.schedule.values import REPLACEMENT_CHARACTER

T = TypeVar("T")

MAX_UNPACKED_BYTES = 1024**3
HEADER_ROW_INDEX = -1
ZIP_ERRORS = (zipfile.BadZipFile, zlib.error, EOFError, OSError, RuntimeError, ValueError)


@dataclass(frozen=True)
class Column:
    name: str
    # None yields the raw text, for `parse_cell` to parse if the row turns out to be used.
    parse: Callable[[str], Any] | None
    is_required: bool = True


class ParsedValues(dict[str, Any]):
    """Parses each distinct text once. A lookup takes half the time of `functools.cache`."""

    def __init__(self, parse: Callable[[str], Any]) -> None:
        self._parse = parse

    def __missing__(self, text: str) -> Any:
        value = self[text] = self._parse(text)
        return value


class FeedArchive:
    def __init__(self, zip_file: zipfile.ZipFile, report_progress: Callable[[str], None]) -> None:
        self._zip_file = zip_file
        self._report_progress = report_progress
        self._members = _find_members(zip_file)
        # A dict keeps the warnings unique and in order.
        self._warnings: dict[str, None] = {}

    @property
    def warnings(self) -> list[str]:
        return list(self._warnings)

    def add_warning(self, warning: str) -> None:
        self._warnings[warning] = None

    def has_file(self, file_name: str) -> bool:
        return file_name in self._members

    def has_column(self, file_name: str, column_name: str) -> bool:
        with self._open_lines(file_name) as lines:
            return column_name in _read_header(lines)

    def read_rows(self, file_name: str, columns: Sequence[Column]) -> Iterator[tuple[Any, ...]]:
        for batch in self.read_batches(file_name, columns):
            yield from zip(*batch, strict=True)

    def read_batches(self, file_name: str, columns: Sequence[Column]) -> Iterator[list[list[Any]]]:
        """Yield the parsed values of consecutive rows, as one list per column."""
        self._report_progress(f"Reading {file_name}")
        parsers = [
            ParsedValues(
                partial(self._parse_text, file_name, column.name, column.parse)
            ).__getitem__
            if column.parse
            else str
            for column in columns
        ]
        with self._open_lines(file_name) as lines:
            if not (header := _read_header(lines)):
                return
            if cause := _find_header_defect(header, columns):
                raise self.create_error(file_name, HEADER_ROW_INDEX, cause)
            row_count = 0
            for batch in iterate_batches(lines, len(header)):
                if any(map(any, batch[len(header) :])):
                    self.add_warning(f"{file_name}: some rows have more values than the header")
                cells_by_name = dict(zip(header, batch, strict=False))
                blank_cells = [""] * len(batch[0])
                values: list[list[Any]] = []
                previous_input = None
                for column, parse in zip(columns, parsers, strict=True):
                    cells = cells_by_name.get(column.name, blank_cells)
                    # departure_time nearly always repeats arrival_time, and comparing is cheap.
                    if (column.parse, cells) == previous_input:
                        values.append(values[-1])
                    else:
                        values.append(self._parse_cells(file_name, row_count, parse, cells))
                    previous_input = (column.parse, cells)
                yield values
                row_count += len(batch[0])

    def parse_cell(
        self, file_name: str, row_index: int, column_name: str, parse: Callable[[str], T], cell: str
    ) -> T:
        try:
            return self._parse_text(file_name, column_name, parse, cell)
        except ValueError as error:
            raise self.create_error(file_name, row_index, str(error)) from None

    def create_error(self, file_name: str, row_index: int, cause: str) -> FeedError:
        """Build the error for a row. Rereading keeps line counting off the hot path."""
        with self._open_lines(file_name) as lines, suppress(csv.Error):
            reader = create_reader(lines)
            line_number = 1
            remaining_row_count = row_index - HEADER_ROW_INDEX
            for row in reader:
                remaining_row_count -= any(row)
                if remaining_row_count < 0:
                    break
                line_number = reader.line_num + 1
        return FeedError(f"{file_name} line {line_number}: {cause}")

    def _parse_cells(
        self, file_name: str, row_index: int, parse: Callable[[str], Any], cells: Sequence[str]
    ) -> list[Any]:
        values: list[Any] = []
        try:
            values.extend(map(parse, cells))
        except ValueError as error:
            raise self.create_error(file_name, row_index + len(values), str(error)) from None
        return values

    def _parse_text(
        self, file_name: str, column_name: str, parse: Callable[[str], T], cell: str
    ) -> T:
        text = cell.strip()
        if REPLACEMENT_CHARACTER in text:
            self.add_warning(
                f"{file_name}: {column_name} {text[:60]!r} is not valid UTF-8; "
                "the undecodable bytes are replaced"
            )
        try:
            return parse(text)
        except ValueError as error:
            raise ValueError(f"{column_name} {text[:60]!r} {error}") from None

    @contextmanager
    def _open_lines(self, file_name: str) -> Iterator[Iterator[str]]:
        if not self.has_file(file_name):
            raise FeedError(f"{file_name} is missing from the zip")
        try:
            member = self._zip_file.open(self._members[file_name])
            with io.TextIOWrapper(member, encoding="utf-8-sig", errors="replace") as lines:
                yield lines
        except csv.Error as error:
            # Rereading stops at the row that has the same error.
            cause = f"{error}; a quote may be unclosed"
            raise self.create_error(file_name, sys.maxsize, cause) from None
        except ZIP_ERRORS as error:
            raise FeedError(f"{file_name} cannot be unpacked: {error}") from None


@contextmanager
def open_archive(path: Path, report_progress: Callable[[str], None]) -> Iterator[FeedArchive]:
    try:
        zip_file = zipfile.ZipFile(path)
    except ZIP_ERRORS:
        raise FeedError(_describe_invalid_zip(path)) from None
    with zip_file:
        # zipfile stops at a member's declared size, so the declared total bounds the work.
        unpacked_bytes = sum(member.file_size for member in zip_file.infolist())
        if unpacked_bytes > MAX_UNPACKED_BYTES:
            raise FeedError(
                f"The zip unpacks to {unpacked_bytes} bytes; the limit is {MAX_UNPACKED_BYTES}"
            )
        yield FeedArchive(zip_file, report_progress)


def _describe_invalid_zip(path: Path) -> str:
    with path.open("rb") as file:
        first_bytes = file.read(60)
    if first_bytes.startswith(b"PK"):
        return "The zip is truncated or damaged"
    if b"<" in first_bytes[:10]:
        return f"The feed is an HTML page, not a zip: it starts with {first_bytes!r}"
    return f"The feed is not a zip: it starts with {first_bytes!r}"


def _find_members(zip_file: zipfile.ZipFile) -> dict[str, zipfile.ZipInfo]:
    """Return the members of the shallowest directory that holds stop_times.txt, by file name."""
    members = {
        PurePosixPath(member.filename.replace("\\", "/").lower()): member
        for member in zip_file.infolist()
    }
    directories = [path.parent for path in members if path.name == "stop_times.txt"]
    if not directories:
        raise FeedError("stop_times.txt is missing from the zip")
    directory = min(directories, key=lambda path: len(path.parts))
    return {path.name: member for path, member in members.items() if path.parent == directory}


def _read_header(lines: Iterator[str]) -> list[str]:
    header: list[str] = next(filter(any, create_reader(lines)), [])
    return [name.strip().lower() for name in header]


def _find_header_defect(header: list[str], columns: Sequence[Column]) -> str | None:
    for separator, separator_name in ((";", "semicolons"), ("\t", "tabs")):
        if len(header) == 1 and separator in header[0]:
            return f"values are separated by {separator_name}, not commas"
    for column in columns:
        if column.is_required and column.name not in header:
            return (
                f"column {column.name} is missing from the header {','.join(header)[:120]!r} "
                "(GTFS files are comma-separated UTF-8)"
            )
        if header.count(column.name) > 1:
            return f"column {column.name} is in the header twice"
    return None
