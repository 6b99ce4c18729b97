"""Reads the CSV files of a GTFS zip as typed columns."""

import csv
import io
import zipfile
import zlib
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from functools import cache
from itertools import islice, zip_longest
from pathlib import Path, PurePosixPath
from typing import TYPE_CHECKING, Any

from gulrah.feeds.errors import FeedError
from gulrah.feeds.schedule.values import REPLACEMENT_CHARACTER

if TYPE_CHECKING:
    from _csv import Reader

MAX_UNPACKED_BYTES = 1024**3
# Small batches are freed before the garbage collector's first threshold, which halves the time.
BATCH_ROW_COUNT = 500
ZIP_ERRORS = (zipfile.BadZipFile, zlib.error, EOFError, OSError, RuntimeError, ValueError)


@dataclass(frozen=True)
class Column:
    name: str
    parse: Callable[[str], Any]
    is_required: bool = True
    # Parsing each distinct value once is faster, unless the values rarely repeat.
    is_memoized: bool = True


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
        with self._open_reader(file_name) as reader:
            return column_name in _normalize_header(next(filter(any, reader), []))

    def read_rows(self, file_name: str, columns: Sequence[Column]) -> Iterator[tuple[Any, ...]]:
        for batch in self.read_batches(file_name, columns):
            yield from zip(*batch, strict=True)

    def read_batches(self, file_name: str, columns: Sequence[Column]) -> Iterator[list[list[Any]]]:
        """Yield the parsed values of consecutive rows, as one list per column."""
        if not self.has_file(file_name):
            raise FeedError(f"{file_name} is missing from the zip")
        self._report_progress(f"Reading {file_name}")
        parsers = [self._create_parser(file_name, column) for column in columns]
        with self._open_reader(file_name) as reader:
            rows = filter(any, reader)
            header = next(rows, None)
            if header is None:
                return
            indexes = _find_column_indexes(file_name, reader.line_num, header, columns)
            row_count = 0
            while batch := list(islice(rows, BATCH_ROW_COUNT)):
                cells = dict(enumerate(zip_longest(*batch, fillvalue="")))
                if any(any(cells[index]) for index in range(len(header), len(cells))):
                    self.add_warning(f"{file_name}: some rows have more values than the header")
                blank_cells = ("",) * len(batch)
                yield [
                    self._parse_cells(file_name, row_count, parse, cells.get(index, blank_cells))
                    for parse, index in zip(parsers, indexes, strict=True)
                ]
                row_count += len(batch)

    def create_error(self, file_name: str, row_index: int, cause: str) -> FeedError:
        """Build the error for a data row. Rereading keeps line counting off the hot path."""
        with self._open_reader(file_name) as reader:
            line_number = 1
            remaining_row_count = row_index + 1
            for row in reader:
                remaining_row_count -= any(row)
                if remaining_row_count < 0:
                    break
                line_number = reader.line_num + 1
        return FeedError(f"{file_name} line {line_number}: {cause}")

    def _parse_cells(
        self,
        file_name: str,
        first_row_index: int,
        parse: Callable[[str], Any],
        cells: Sequence[str],
    ) -> list[Any]:
        values: list[Any] = []
        try:
            values.extend(map(parse, cells))
        except ValueError as error:
            raise self.create_error(file_name, first_row_index + len(values), str(error)) from None
        return values

    def _create_parser(self, file_name: str, column: Column) -> Callable[[str], Any]:
        def parse_cell(cell: str) -> Any:
            text = cell.strip()
            if REPLACEMENT_CHARACTER in text:
                self.add_warning(
                    f"{file_name}: {column.name} {text[:60]!r} is not valid UTF-8; "
                    "the undecodable bytes are replaced"
                )
            try:
                return column.parse(text)
            except ValueError as error:
                raise ValueError(f"{column.name} {text[:60]!r} {error}") from None

        return cache(parse_cell) if column.is_memoized else parse_cell

    @contextmanager
    def _open_reader(self, file_name: str) -> Iterator["Reader"]:
        try:
            member = self._zip_file.open(self._members[file_name])
            with io.TextIOWrapper(member, encoding="utf-8-sig", errors="replace") as text:
                reader = csv.reader(text, skipinitialspace=True)
                yield reader
        except csv.Error as error:
            raise FeedError(
                f"{file_name} line {reader.line_num}: {error}; an earlier quote may be unclosed"
            ) from None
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


def _normalize_header(header: list[str]) -> list[str]:
    return [name.strip().lower() for name in header]


def _find_column_indexes(
    file_name: str, line_number: int, header: list[str], columns: Sequence[Column]
) -> list[int]:
    """Return each column's index in the header, or -1 for an absent optional column."""
    names = _normalize_header(header)
    location = f"{file_name} line {line_number}"
    for separator, separator_name in ((";", "semicolons"), ("\t", "tabs")):
        if len(names) == 1 and separator in names[0]:
            raise FeedError(f"{location}: values are separated by {separator_name}, not commas")
    for column in columns:
        if column.is_required and column.name not in names:
            raise FeedError(
                f"{location}: column {column.name} is missing from the header "
                f"{','.join(header)[:120]!r} (GTFS files are comma-separated UTF-8)"
            )
    return [names.index(column.name) if column.name in names else -1 for column in columns]
