from typing import Literal

from pydantic import Field

from windfirm.api_model import ApiModel

WoodStrengthBasis = Literal["species", "genus", "fallback"]


class Taxon(ApiModel):
    id: int
    scientific_name: str
    common_names: list[str] = Field(description="The preferred name comes first.")
    wood_strength_mpa: float = Field(alias="woodStrengthMPa")
    wood_strength_basis: WoodStrengthBasis
