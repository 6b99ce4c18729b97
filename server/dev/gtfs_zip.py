"""Writes GTFS zips for the sample cities, the tests and the benchmarks."""

import csv
import io
import zipfile
from collections.abc import Iterable, Mapping, Sequence


def format_time(time_s: int) -> str:
    return f"{time_s // 3600:02}:{time_s // 60 % 60:02}:{time_s % 60:02}"


def format_csv(header: str, rows: Iterable[Sequence[object]]) -> str:
    text = io.StringIO()
    text.write(f"{header}\n")
    csv.writer(text, lineterminator="\n").writerows(rows)
    return text.getvalue()


def build_zip(files: Mapping[str, str | bytes]) -> bytes:
    """Equal files give equal bytes, so the server recognizes an unchanged feed."""
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as zip_file:
        for name, content in files.items():
            zip_file.writestr(zipfile.ZipInfo(name), content, zipfile.ZIP_DEFLATED)
    return output.getvalue()
