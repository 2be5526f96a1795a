"""Word lists shared by the field finders, in lower-case ASCII."""

from tickets.reader.text import fold_text, read_data_groups


def read_word_sets(file_name: str) -> dict[str, frozenset[str]]:
    return {
        key: frozenset(fold_text(word).lower() for word in words)
        for key, words in read_data_groups(file_name).items()
    }


def index_calendar_words(kind: str) -> dict[str, set[int]]:
    """Map each word to its numbers: `so` is Saturday in Czech and Sunday in German."""
    numbers_by_word: dict[str, set[int]] = {}
    for key, words in read_word_sets("calendar.txt").items():
        if key.startswith(kind):
            for word in words:
                numbers_by_word.setdefault(word, set()).add(int(key.split()[1]))
    return numbers_by_word


MONTHS = {word: month for word, (month,) in index_calendar_words("month").items()}
WEEKDAYS = index_calendar_words("weekday")

WORD_SETS = read_word_sets("words.txt")
TITLES = WORD_SETS["title"]
PASSENGER_TYPES = WORD_SETS["passenger_type"]
NAME_PARTICLES = WORD_SETS["name_particle"]
AMBIGUOUS_CODES = WORD_SETS["ambiguous_code"]
AMBIGUOUS_CARRIERS = WORD_SETS["ambiguous_carrier"]
NON_NAME_WORDS = WORD_SETS["not_name"]
AMBIGUOUS_SURNAMES = WORD_SETS["surname"]
GIVEN_NAMES = WORD_SETS["given_name"]
