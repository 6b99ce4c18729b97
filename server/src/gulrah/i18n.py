"""The words of texts, pushes and web pages, from `locales/<language>.toml`."""

import tomllib
from enum import StrEnum
from functools import cache
from importlib.resources import files


class Language(StrEnum):
    EN = "en"
    UR = "ur"


@cache
def load_catalog(language: Language) -> dict[str, str]:
    """Return the templates of `language` by `section.name`."""
    sections = tomllib.loads(
        files("gulrah").joinpath(f"locales/{language}.toml").read_text("utf-8")
    )
    return {
        f"{section}.{name}": template
        for section, templates in sections.items()
        for name, template in templates.items()
    }


def translate(language: Language, key: str, **values: object) -> str:
    return load_catalog(language)[key].format(**values)
