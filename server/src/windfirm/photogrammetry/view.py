from dataclasses import dataclass

from windfirm.photogrammetry.photos import Photo
from windfirm.scans.point_cloud import FloatArray


@dataclass(frozen=True)
class View:
    """A photo with its lens, in OpenCV's conventions, and its pose."""

    photo: Photo
    photo_index: int
    camera_matrix: FloatArray
    radial_distortion: float
    # From the world to the camera. Its rows are the image's axes: right, down and forward.
    rotation: FloatArray
    position: FloatArray

    @property
    def forward(self) -> FloatArray:
        return self.rotation[2, :]
