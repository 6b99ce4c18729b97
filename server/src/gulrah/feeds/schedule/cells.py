"""Splits CSV text into batches of columns."""

import csv
from collections.abc import Iterator, Sequence
from itertools import chain, islice, zip_longest
from typing import TYPE_CHECKING

if TYPE_CHECKING:
    from _csv import Reader

# A batch this small stays in the CPU cache.
BATCH_LINE_COUNT = 250


def create_reader(lines: Iterator[str]) -> "Reader":
    return csv.reader(lines, skipinitialspace=True)


def iterate_batches(lines: Iterator[str], column_count: int) -> Iterator[list[Sequence[str]]]:
    """Yield the cells of consecutive non-blank rows by column. Short rows are padded."""
    while batch := list(islice(lines, BATCH_LINE_COUNT)):
        if columns := _split_plain_lines(batch, column_count) or _split_csv_lines(batch, lines):
            yield columns


def _split_plain_lines(batch: list[str], column_count: int) -> list[Sequence[str]] | None:
    """Split complete rows without quotes in half the time of `csv`. Return None for any others."""
    text = "".join(batch)
    if '"' in text:
        return None
    # Each line break becomes a cell, which shows whether every row has all its columns.
    cells = text.replace("\n", ",\n,").split(",")[:-1]
    stride = column_count + 1
    if len(cells) != len(batch) * stride or set(cells[column_count::stride]) != {"\n"}:
        return None
    columns: list[Sequence[str]] = [cells[index::stride] for index in range(column_count)]
    may_have_blank_row = not all(map(str.strip, columns[0]))
    return None if may_have_blank_row else columns


def _split_csv_lines(batch: list[str], later_lines: Iterator[str]) -> list[Sequence[str]]:
    # A quoted value may continue past the batch's last line.
    reader = create_reader(chain(batch, later_lines))
    rows = []
    while reader.line_num < len(batch):
        rows.append(next(reader))
    return list(zip_longest(*filter(any, rows), fillvalue=""))
