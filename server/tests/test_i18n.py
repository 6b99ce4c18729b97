import re
from string import Formatter

from gulrah.i18n import Language, load_catalog


def get_placeholders(language):
    return {
        key: {name for _text, name, _spec, _conversion in Formatter().parse(template) if name}
        for key, template in load_catalog(language).items()
    }


def test_urdu_has_the_keys_and_placeholders_of_english():
    assert get_placeholders(Language.UR) == get_placeholders(Language.EN)


def test_english_messages_fit_the_gsm_alphabet():
    catalog = load_catalog(Language.EN)

    keys = [key for key, text in catalog.items() if re.search(r"[^\x20-\x7e]", text)]

    assert keys == ["page.other_language"]
