from typing import Literal
from uuid import UUID

from pydantic import Field

from windfirm.api_model import ApiModel, FileKey, Fraction, ShortText, Timestamp

MAX_POINT_COUNT = 5_000_000

ScanFailureReason = Literal[
    "photosDoNotMatch",
    "incompleteRing",
    "trunkNotFound",
    "implausibleScale",
    "unreadableFile",
    "tooLarge",
    "timeout",
    "internalError",
]


class ScanPhoto(ApiModel):
    file_key: FileKey
    gravity: tuple[float, float, float] = Field(
        description="Unit vector pointing down, in image axes: x right, y down, z forward."
    )


class PhotoSetScale(ApiModel):
    kind: Literal["girth", "distance"] = Field(
        description="girth: taped at 1.3 m. distance: horizontal, from the first photo to the bark."
    )
    length_m: float = Field(gt=0, le=50)


class PhotoSet(ApiModel):
    photos: list[ScanPhoto] = Field(max_length=48, description="In order round the trunk.")
    scale: PhotoSetScale | None = Field(description="Null until the set is complete.")


class ScanJob(ApiModel):
    """The server job that builds the scan file from a photo set or a LAZ file."""

    state: Literal["waitingForFiles", "queued", "building", "ready", "failed"]
    progress: Fraction
    failure_reason: ScanFailureReason | None


class Scan(ApiModel):
    id: UUID
    assessment_id: UUID
    method: Literal["lidar", "photo", "import"]
    file_key: FileKey = Field(description="The binary PLY: the scan's id plus '.ply'.")
    source_file_name: ShortText | None
    source_file_key: FileKey | None = Field(description="A LAZ file for the server to convert.")
    photo_set: PhotoSet | None
    job: ScanJob | None = Field(description="Written only by the server.")
    point_count: int = Field(ge=0, le=MAX_POINT_COUNT)
    upload_state: Literal["local", "uploading", "uploaded", "failed"]
    captured_at: Timestamp
    updated_at: Timestamp
