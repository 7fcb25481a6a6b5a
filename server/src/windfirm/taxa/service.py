"""The bundled species table and its default wood strengths."""

import csv
import re
from functools import cache
from pathlib import Path

from windfirm.taxa.schemas import Taxon, WoodStrengthBasis

TABLE_PATH = Path(__file__).parent / "data" / "taxa.csv"
# The mean less one standard deviation.
DESIGN_STRENGTH_RATIO = 0.82
FALLBACK_STRENGTH_MPA = 14.0
MAX_MATCH_COUNT = 20


@cache
def load_taxa() -> list[Taxon]:
    """Returns every taxon, those most often met in Britain first."""
    with TABLE_PATH.open(encoding="utf-8", newline="") as table_file:
        rows = list(csv.DictReader(table_file))
    strengths_mpa = {
        row["scientific_name"]: round(DESIGN_STRENGTH_RATIO * float(mean_mpa), 1)
        for row in rows
        if (mean_mpa := row["green_compression_mpa"])
    }
    return [_create_taxon(row, strengths_mpa) for row in rows]


def search_taxa(query: str) -> list[Taxon]:
    """Returns taxa with a word that starts with each word of `query`, whole words first."""
    query_words = _split_words(query)
    if not query_words:
        return load_taxa()
    whole_word_matches = []
    prefix_matches = []
    for taxon in load_taxa():
        words = _split_words(" ".join([taxon.scientific_name, *taxon.common_names]))
        if query_words <= words:
            whole_word_matches.append(taxon)
        elif all(any(word.startswith(prefix) for word in words) for prefix in query_words):
            prefix_matches.append(taxon)
    return (whole_word_matches + prefix_matches)[:MAX_MATCH_COUNT]


def _create_taxon(row: dict[str, str], strengths_mpa: dict[str, float]) -> Taxon:
    strength_mpa, basis = _get_default_strength(row["scientific_name"], strengths_mpa)
    return Taxon(
        id=int(row["id"]),
        scientific_name=row["scientific_name"],
        common_names=row["common_names"].split("|"),
        wood_strength_mpa=strength_mpa,
        wood_strength_basis=basis,
    )


def _get_default_strength(
    scientific_name: str, strengths_mpa: dict[str, float]
) -> tuple[float, WoodStrengthBasis]:
    if scientific_name in strengths_mpa:
        return strengths_mpa[scientific_name], "species"
    genus = _get_genus(scientific_name)
    genus_strengths_mpa = [
        strength_mpa for name, strength_mpa in strengths_mpa.items() if _get_genus(name) == genus
    ]
    if genus_strengths_mpa:
        return min(genus_strengths_mpa), "genus"
    return FALLBACK_STRENGTH_MPA, "fallback"


def _get_genus(scientific_name: str) -> str:
    return scientific_name.removeprefix("x ").split()[0]


def _split_words(text: str) -> set[str]:
    return set(re.findall(r"\w+", text.lower()))
