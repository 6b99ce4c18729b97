"""Looks up translations of stop names and headsigns in translations.txt."""

from collections import defaultdict
from collections.abc import Mapping

from gulrah.feeds.errors import FeedError
from gulrah.feeds.schedule.archive import Column, FeedArchive
from gulrah.feeds.schedule.records import StopRecord, TripRecord
from gulrah.feeds.schedule.values import parse_text

# `trans_id` and `lang` are the columns of the format that preceded the 2019 specification.
COLUMN_NAMES = (
    *("field_name", "record_id", "field_value", "trans_id"),
    *("language", "lang", "translation"),
)
TRANSLATED_FIELD_NAMES = {"stop_name", "trip_headsign", "stop_headsign", ""}


class Translations:
    def __init__(self) -> None:
        self.by_text: defaultdict[str, dict[str, str]] = defaultdict(dict)
        self.by_stop_id: defaultdict[str, dict[str, str]] = defaultdict(dict)

    def translate_text(self, text: str) -> dict[str, str]:
        return self.by_text.get(text, {})

    def translate_stop(self, stop: StopRecord) -> dict[str, str]:
        return self.translate_text(stop.name) | self.by_stop_id.get(stop.stop_id, {})


def read_translations(
    archive: FeedArchive, stops: Mapping[str, StopRecord], trips: Mapping[str, TripRecord]
) -> Translations:
    """Read the translations. An unreadable file costs the translations, not the timetable."""
    translations = Translations()
    if not archive.has_file("translations.txt"):
        return translations
    columns = [Column(name, parse_text, is_required=name == "translation") for name in COLUMN_NAMES]
    try:
        rows = list(archive.read_rows("translations.txt", columns))
    except FeedError as error:
        archive.add_warning(f"{error}; translations are ignored")
        return translations

    # A record's translation also serves other uses of its text, such as the opposite platform.
    for field_name, record_id, field_value, trans_id, language, lang, translation in rows:
        language_code = _normalize_language(language or lang)
        if not translation or not language_code or field_name not in TRANSLATED_FIELD_NAMES:
            continue
        if field_name == "stop_name" and record_id in stops:
            translations.by_stop_id[record_id][language_code] = translation
            translations.by_text[stops[record_id].name].setdefault(language_code, translation)
        elif field_name == "trip_headsign" and record_id in trips:
            translations.by_text[trips[record_id].headsign].setdefault(language_code, translation)
        elif field_value or trans_id:
            translations.by_text[field_value or trans_id][language_code] = translation
    return translations


def _normalize_language(tag: str) -> str:
    """Lowercase a BCP 47 tag and drop its region: `ur-PK` is `ur`, `ja-Hrkt` is `ja-hrkt`."""
    language, *subtags = tag.lower().replace("_", "-").split("-")
    return "-".join([language, *(subtag for subtag in subtags if len(subtag) != 2)])
