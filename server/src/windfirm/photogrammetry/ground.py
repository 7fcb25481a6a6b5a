"""Fits a plane to the ground of a cloud in the ring frame."""

from dataclasses import dataclass

import numpy as np

from windfirm.scans.errors import ScanBuildError
from windfirm.scans.point_cloud import FloatArray

# About 20 cm. The lowest point of such a cell is soil rather than grass.
CELL_SIZE = 0.08
# A cell with fewer points holds only false matches.
MIN_CELL_POINT_COUNT = 8
# About a square metre must lie within about 10 cm of the plane.
MIN_CELL_COUNT = 25
MAX_RESIDUAL = 0.04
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
    """Drops the cells of shrubs and stray points round by round."""
    floors = _find_cell_floors(positions)
    _check_cell_count(len(floors))
    plane = _fit_plane(floors)
    for _ in range(TRIMMING_ROUND_COUNT):
        residuals = np.abs(plane.compute_heights(floors))
        plane = _fit_plane(floors[residuals <= TRIMMING_FACTOR * np.median(residuals)])
    _check_cell_count(int(np.sum(np.abs(plane.compute_heights(floors)) < MAX_RESIDUAL)))
    return plane


def _find_cell_floors(positions: FloatArray) -> FloatArray:
    """Returns the lowest point of each cell, leaving out the cells that hold upright bark."""
    lowest_first = positions[np.argsort(positions[:, 2])]
    cells, cell_indices = np.unique(lowest_first[:, :2] // CELL_SIZE, axis=0, return_inverse=True)
    floors = []
    for index in range(len(cells)):
        cell_positions = lowest_first[cell_indices == index]
        is_flat = np.median(cell_positions[:, 2]) - cell_positions[0, 2] < CELL_SIZE
        if is_flat and len(cell_positions) >= MIN_CELL_POINT_COUNT:
            floors.append(cell_positions[0])
    return np.array(floors)


def _check_cell_count(cell_count: int) -> None:
    if cell_count < MIN_CELL_COUNT:
        message = f"the ground must fill {MIN_CELL_COUNT} cells, got {cell_count}"
        raise ScanBuildError("trunkNotFound", message)


def _fit_plane(positions: FloatArray) -> GroundPlane:
    terms = np.column_stack([positions[:, :2], np.ones(len(positions))])
    coefficients = np.linalg.lstsq(terms, positions[:, 2])[0]
    return GroundPlane(gradient=coefficients[:2], center_z=coefficients[2])
