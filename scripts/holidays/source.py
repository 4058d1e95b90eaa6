"""Reads national holidays from the `holidays` package (MIT, Vacanza Team and contributors)."""

import datetime
import itertools
from dataclasses import dataclass

import holidays

# Maps a locale of the package, or its language subtag, to a language of the app.
APP_LANGUAGES_BY_LOCALE = {
    **{code: code for code in ("ko", "ja", "es", "fr", "de", "it", "ru", "vi", "th", "id")},
    "pt": "pt-BR",
    "zh_CN": "zh-Hans",
    "zh_HK": "zh-Hant",
    "zh_MO": "zh-Hant",
    "zh_TW": "zh-Hant",
}


@dataclass
class Holiday:
    date: datetime.date
    # Keyed by app language. "en" is always present.
    names: dict[str, str]


def list_countries() -> list[str]:
    return sorted(holidays.list_supported_countries(include_aliases=False))


def select_locales(calendar: holidays.HolidayBase) -> dict[str, str]:
    """Returns the package locale for each app language that `calendar` is translated to."""
    default_locale = calendar.default_language or "en_US"
    # An English-speaking country keeps its own spelling, such as "Labour Day" in Canada.
    locales = {"en": default_locale if default_locale.startswith("en") else "en_US"}
    for locale in calendar.supported_languages:
        subtag = locale.split("_")[0]
        if language := APP_LANGUAGES_BY_LOCALE.get(locale) or APP_LANGUAGES_BY_LOCALE.get(subtag):
            locales[language] = locale
    return locales


def collect_translations(
    local: holidays.HolidayBase, translated: holidays.HolidayBase
) -> dict[str, str]:
    """Returns the unambiguous translations: catalogue entries, and names alone on their date."""
    translations = {}
    for date in local:
        local_names, translated_names = local.get_list(date), translated.get_list(date)
        for local_name in local_names:
            if len(translated_names) == 1:
                translations[local_name] = translated_names[0]
            elif translated.tr(local_name) in translated_names:
                translations[local_name] = translated.tr(local_name)
    return translations


def align_names(
    local_names: list[str], translated_names: list[str], translations: dict[str, str]
) -> tuple[str, ...]:
    """Returns `translated_names` in the order of `local_names`.

    The package sorts the names of one date alphabetically, so their order differs by locale.
    A derived name, such as "X (observed)", is matched by the entry of `translations` it contains.
    """

    def compute_score(candidate: tuple[str, ...]) -> int:
        return sum(
            len(source)
            for local_name, translated_name in zip(local_names, candidate)
            for source, target in translations.items()
            if source in local_name and target in translated_name
        )

    # Two local names can share one translation, so a candidate may repeat a name.
    candidates = itertools.product(translated_names, repeat=len(local_names))
    return max(
        (candidate for candidate in candidates if set(candidate) == set(translated_names)),
        key=compute_score,
    )


def read_holidays(country: str, years: range, options: dict) -> list[Holiday]:
    """Returns one Holiday per date and name. `options` are arguments of the country's class."""
    calendar_class = getattr(holidays, country)
    local = calendar_class(years=years, language=calendar_class().default_language, **options)
    holidays_by_date = {date: [Holiday(date, {}) for _ in local.get_list(date)] for date in local}

    for language, locale in select_locales(local).items():
        translated = calendar_class(years=years, language=locale, **options)
        translations = collect_translations(local, translated)
        for date, date_holidays in holidays_by_date.items():
            names = align_names(local.get_list(date), translated.get_list(date), translations)
            for holiday, name in zip(date_holidays, names, strict=True):
                holiday.names[language] = name

    return list(itertools.chain.from_iterable(holidays_by_date.values()))
