import pytest


def search_taxa(client, query):
    return client.get("/taxa", params={"q": query}).raise_for_status().json()


@pytest.mark.parametrize(
    ("query", "scientific_name"),
    [
        ("lime", "Tilia x europaea"),
        ("small leaved LIME", "Tilia cordata"),
        ("sycamore", "Acer pseudoplatanus"),
        ("plane", "Platanus x hispanica"),
        ("ash", "Fraxinus excelsior"),
        ("rowan", "Sorbus aucuparia"),
        ("quer rob", "Quercus robur"),
        ("littleleaf linden", "Tilia cordata"),
    ],
)
def test_the_expected_taxon_comes_first(client, query, scientific_name):
    assert search_taxa(client, query)[0]["scientificName"] == scientific_name


@pytest.mark.parametrize(
    ("query", "strength_mpa", "basis"),
    [
        ("Quercus robur", 0.82 * 27.6, "species"),  # Lavers 1983
        ("Tilia cordata", 0.82 * 15.3, "genus"),  # Tilia americana, Wood Handbook table 5-3a
        ("Taxus baccata", 14, "fallback"),
        ("Chusan palm", 14, "fallback"),
    ],
)
def test_the_default_wood_strength_states_its_basis(client, query, strength_mpa, basis):
    taxon = search_taxa(client, query)[0]
    assert taxon["woodStrengthMPa"] == pytest.approx(strength_mpa, abs=0.05)
    assert taxon["woodStrengthBasis"] == basis


def test_an_unknown_name_finds_nothing(client):
    assert search_taxa(client, "triffid") == []


def test_a_search_gives_at_most_20_taxa(client):
    assert len(search_taxa(client, "oak")) == 20


def test_an_empty_query_lists_every_taxon_under_its_own_id(client):
    taxa = search_taxa(client, "")
    assert len({taxon["id"] for taxon in taxa}) == len(taxa) > 1300
