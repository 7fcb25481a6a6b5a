"""Fits a plane to the ground of a cloud in the ring frame."""

from dataclasses import dataclass

import numpy as np

from windfirm.scans.errors import ScanBuildError
from windfirm.scans.point_cloud import FloatArray

# About 20 cm. The lowest point of such a cell is soil rather than grass.
CELL_SIZE = 0.08
# A fifth of the cells inside the ring. The bark of the widest trunk stands over fewer.
MIN_CELL_COUNT = 100
TRIMMING_ROUND_COUNT = 8
# Residuals up to this multiple of their median are kept for the next fit.
TRIMMING_FACTOR = 1.5


@dataclass(frozen=True)
class GroundPlane:
    gradient: FloatArray
    center_z: float

    def compute_heights(self, positions: FloatArray) -> FloatArray:
        """Returns how far each of `positions` is vertically above the ground."""
        return positions[..., 2] - positions[..., :2] @ self.gradient - self.center_z


def fit_ground_plane(positions: FloatArray) -> GroundPlane:
    """Drops the cells of bark, shrubs and stray points round by round."""
    floors = _find_cell_floors(positions)
    if len(floors) < MIN_CELL_COUNT:
        message = f"the ground must fill {MIN_CELL_COUNT} cells, got {len(floors)}"
        raise ScanBuildError("trunkNotFound", message)
    plane = _fit_plane(floors)
    for _ in range(TRIMMING_ROUND_COUNT):
        residuals = np.abs(plane.compute_heights(floors))
        plane = _fit_plane(floors[residuals <= TRIMMING_FACTOR * np.median(residuals)])
    return plane


def _find_cell_floors(positions: FloatArray) -> FloatArray:
    lowest_first = positions[np.argsort(positions[:, 2])]
    _, first_indices = np.unique(lowest_first[:, :2] // CELL_SIZE, axis=0, return_index=True)
    return lowest_first[first_indices]


def _fit_plane(positions: FloatArray) -> GroundPlane:
    terms = np.column_stack([positions[:, :2], np.ones(len(positions))])
    coefficients = np.linalg.lstsq(terms, positions[:, 2])[0]
    return GroundPlane(gradient=coefficients[:2], center_z=coefficients[2])
