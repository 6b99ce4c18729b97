"""A made-up pink bus network for each sample city. Names are real places; positions are rough."""

from typing import NamedTuple


class SampleStop(NamedTuple):
    name: str
    urdu_name: str
    lat: float
    lng: float


class SampleRoute(NamedTuple):
    headway_s: int
    stop_ids: str


STOPS = {
    "karachi": {
        "model-colony": SampleStop("Model Colony", "ماڈل کالونی", 24.9030, 67.1830),
        "malir": SampleStop("Malir", "ملیر", 24.8810, 67.1900),
        "malir-halt": SampleStop("Malir Halt", "ملیر ہالٹ", 24.8845, 67.1745),
        "star-gate": SampleStop("Star Gate", "اسٹار گیٹ", 24.8870, 67.1545),
        "drigh-road": SampleStop("Drigh Road", "ڈرگ روڈ", 24.8868, 67.1265),
        "awami-markaz": SampleStop("Awami Markaz", "عوامی مرکز", 24.8718, 67.0915),
        "baloch-colony": SampleStop("Baloch Colony", "بلوچ کالونی", 24.8668, 67.0800),
        "lal-kothi": SampleStop("Lal Kothi", "لال کوٹھی", 24.8632, 67.0720),
        "karsaz": SampleStop("Karsaz", "کارساز", 24.8660, 67.0670),
        "nursery": SampleStop("Nursery", "نرسری", 24.8607, 67.0636),
        "ftc": SampleStop("FTC", "ایف ٹی سی", 24.8585, 67.0500),
        "regent-plaza": SampleStop("Regent Plaza", "ریجنٹ پلازہ", 24.8555, 67.0395),
        "metropole": SampleStop("Metropole", "میٹروپول", 24.8498, 67.0300),
        "arts-council": SampleStop("Arts Council", "آرٹس کونسل", 24.8535, 67.0205),
        "tower": SampleStop("Tower", "ٹاور", 24.8490, 66.9975),
        "numaish": SampleStop("Numaish", "نمائش", 24.8730, 67.0360),
        "khudadad-colony": SampleStop("Khudadad Colony", "خداداد کالونی", 24.8690, 67.0480),
        "bahadurabad": SampleStop("Bahadurabad", "بہادر آباد", 24.8825, 67.0675),
        "national-stadium": SampleStop("National Stadium", "نیشنل اسٹیڈیم", 24.8935, 67.0815),
        "nipa": SampleStop("NIPA Chowrangi", "نیپا چورنگی", 24.9178, 67.0970),
        "hassan-square": SampleStop("Hassan Square", "حسن اسکوائر", 24.9010, 67.0730),
        "qayyumabad": SampleStop("Qayyumabad", "قیوم آباد", 24.8305, 67.0800),
        "defence-mor": SampleStop("Defence Mor", "ڈیفنس موڑ", 24.8370, 67.0660),
        "teen-talwar": SampleStop("Teen Talwar", "تین تلوار", 24.8338, 67.0337),
        "sea-view": SampleStop("Sea View", "سی ویو", 24.8020, 67.0300),
    },
    "hyderabad": {
        "hyder-chowk": SampleStop("Hyder Chowk", "حیدر چوک", 25.3855, 68.3680),
        "tilak-incline": SampleStop("Tilak Incline", "تلک چاڑی", 25.3935, 68.3690),
        "market-tower": SampleStop("Market Tower", "مارکیٹ ٹاور", 25.4020, 68.3690),
        "central-jail": SampleStop("Central Jail", "سینٹرل جیل", 25.4165, 68.3700),
        "hala-naka": SampleStop("Hala Naka", "ہالا ناکہ", 25.4290, 68.3810),
        "hatri": SampleStop("Hatri", "ہٹڑی", 25.4560, 68.3930),
        "qasimabad": SampleStop("Qasimabad", "قاسم آباد", 25.4000, 68.3300),
        "wahdat-colony": SampleStop("Wahdat Colony", "وحدت کالونی", 25.3940, 68.3420),
        "thandi-sarak": SampleStop("Thandi Sarak", "ٹھنڈی سڑک", 25.3840, 68.3500),
        "railway-station": SampleStop("Railway Station", "ریلوے اسٹیشن", 25.3805, 68.3740),
        "auto-bhan": SampleStop("Auto Bhan Road", "آٹو بھان روڈ", 25.3720, 68.3520),
        "latifabad": SampleStop("Latifabad", "لطیف آباد", 25.3620, 68.3600),
        "kohsar": SampleStop("Kohsar", "کوہسار", 25.3350, 68.3670),
    },
}

ROUTES = {
    "karachi": {
        "P1": SampleRoute(
            1200,
            "model-colony malir-halt star-gate drigh-road awami-markaz baloch-colony lal-kothi "
            "nursery ftc regent-plaza metropole arts-council tower",
        ),
        "P2": SampleRoute(
            1320,
            "numaish khudadad-colony nursery karsaz bahadurabad national-stadium drigh-road "
            "star-gate malir-halt malir",
        ),
        "P3": SampleRoute(
            1800,
            "nipa hassan-square bahadurabad baloch-colony qayyumabad defence-mor teen-talwar "
            "sea-view",
        ),
    },
    "hyderabad": {
        "P1": SampleRoute(
            1200, "hyder-chowk tilak-incline market-tower central-jail hala-naka hatri"
        ),
        "P2": SampleRoute(1320, "qasimabad wahdat-colony thandi-sarak hyder-chowk railway-station"),
        "P3": SampleRoute(
            1800, "kohsar latifabad auto-bhan thandi-sarak tilak-incline market-tower"
        ),
    },
}

# These have a second platform of the same name, which serves the return direction.
TWO_PLATFORM_STOP_IDS = {"metropole", "regent-plaza", "central-jail"}
