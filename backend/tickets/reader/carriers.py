"""Airline codes and names."""

from tickets.reader.text import PhraseIndex, read_data_rows, split_list

CARRIER_ROWS = read_data_rows("carriers.txt")
CARRIER_NAMES = {code: split_list(names)[0] for code, _, names in CARRIER_ROWS}
IATA_CODES_BY_ICAO = {icao: code for code, icaos, _ in CARRIER_ROWS for icao in split_list(icaos)}
CARRIER_NAME_INDEX = PhraseIndex(
    {name: code for code, _, names in CARRIER_ROWS for name in split_list(names)}
)
