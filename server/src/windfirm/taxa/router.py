from typing import Annotated

from fastapi import APIRouter, Query

from windfirm.taxa.schemas import Taxon
from windfirm.taxa.service import search_taxa

router = APIRouter(tags=["taxa"])


@router.get("/taxa")
def list_taxa(query: Annotated[str, Query(alias="q", max_length=200)] = "") -> list[Taxon]:
    """Searches scientific and common names, best match first. An empty `q` lists every taxon."""
    return search_taxa(query)
