import io

from hypothesis import given, settings
from hypothesis import strategies as st

from gulrah.feeds.schedule.cells import BATCH_LINE_COUNT, create_reader, iterate_batches

LINES = [
    "a,b,c\n",
    "a, b,\n",
    ",b,c\n",
    ",,\n",
    " , , \n",
    "\n",
    "a,b\n",
    "a,b,c,d\n",
    'a,"b\n',
    "a",
]


def normalize_row(row):
    return ",".join(cell.strip() for cell in row).rstrip(",")


@settings(max_examples=300, derandomize=True, deadline=None, database=None)
@given(
    plain_line_count=st.sampled_from([0, BATCH_LINE_COUNT - 2]),
    lines=st.lists(st.sampled_from(LINES), max_size=5),
)
def test_batches_hold_the_rows_that_csv_reads(plain_line_count, lines):
    text = "x,y,z\n" * plain_line_count + "".join(lines)

    batches = iterate_batches(io.StringIO(text), column_count=3)

    rows = [row for columns in batches for row in zip(*columns, strict=True)]
    expected_rows = filter(any, create_reader(io.StringIO(text)))
    assert list(map(normalize_row, rows)) == list(map(normalize_row, expected_rows))
