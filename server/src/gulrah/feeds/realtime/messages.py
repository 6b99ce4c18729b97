"""Decodes GTFS-Realtime messages and their loosely typed fields."""

from collections.abc import Callable
from typing import TypeVar

from google.protobuf.message import DecodeError
from google.transit.gtfs_realtime_pb2 import FeedHeader, FeedMessage

from gulrah.feeds.errors import FeedError
from gulrah.feeds.schedule.values import parse_id

T = TypeVar("T")

MAX_MESSAGE_BYTES = 16 * 1024**2
MAX_EPOCH = 2**32


def parse_message(data: bytes) -> FeedMessage:
    if len(data) > MAX_MESSAGE_BYTES:
        raise FeedError(f"The realtime feed is larger than {MAX_MESSAGE_BYTES} bytes")
    not_protobuf = FeedError(f"The feed is not GTFS-Realtime: it starts with {data[:60]!r}")
    try:
        message = FeedMessage.FromString(data)
    except (DecodeError, UnicodeDecodeError):
        raise not_protobuf from None
    if not message.HasField("header"):
        raise not_protobuf
    if message.header.incrementality == FeedHeader.DIFFERENTIAL:
        raise FeedError("header.incrementality is DIFFERENTIAL; only FULL_DATASET is supported")
    if message.header.timestamp >= MAX_EPOCH:
        raise FeedError(f"header.timestamp {message.header.timestamp} is not in Unix seconds")
    return message


def parse_field(value: str | bytes, parse: Callable[[str], T]) -> T | None:
    """Return None for a blank or invalid string field. Protobuf gives invalid UTF-8 as bytes."""
    try:
        return parse(value.strip()) if isinstance(value, str) else None
    except ValueError:
        return None


def parse_id_field(value: str | bytes) -> str | None:
    return parse_field(value, parse_id)
