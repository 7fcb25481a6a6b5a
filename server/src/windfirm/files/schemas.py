from pydantic import Field

from windfirm.api_model import ApiModel


class FileDigest(ApiModel):
    size_bytes: int = Field(ge=1)
    md5: str = Field(pattern=r"^[0-9a-f]{32}$", description="Lower-case hexadecimal.")
