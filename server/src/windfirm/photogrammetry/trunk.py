"""Locates the trunk in the ring frame, well enough to scale the cloud. The app traces outlines."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

import cv2
import numpy as np

from windfirm.photogrammetry.ground import GroundPlane
from windfirm.photogrammetry.vectors import NORTH, UP, convert_to_polar, create_axes
from windfirm.scans.errors import ScanBuildError
from windfirm.scans.point_cloud import FloatArray

# About 3 cm.
SLICE_HALF_THICKNESS = 0.012
SEARCH_RADIUS = 0.7
# About 5 cm. Points in touching cells belong to one object.
CLUSTER_CELL_SIZE = 0.02
SECTOR_COUNT = 64
MIN_SECTOR_COUNT = 58
# Bark is a thin band round a hollow. The points of a shrub scatter by more of its radius.
MAX_SCATTER_PER_RADIUS = 0.15


@dataclass(frozen=True)
class BarkProfile:
    """The distance from `center` to the bark in each direction, in the plane of a slice."""

    center: FloatArray
    angles: FloatArray
    radii: FloatArray

    def measure_girth(self) -> float:
        """Returns the perimeter of the convex hull, as a tape reads it."""
        directions = np.column_stack([np.cos(self.angles), np.sin(self.angles)])
        hull = cv2.convexHull((directions * self.radii[:, None]).astype(np.float32))
        return cv2.arcLength(hull, closed=True)

    def measure_distance(self, point: FloatArray) -> float:
        """Returns the distance from `point` to the bark, aiming at the centre."""
        center_distance, angle = convert_to_polar(point - self.center)
        return float(center_distance - np.interp(angle, self.angles, self.radii, period=2 * np.pi))


@dataclass(frozen=True)
class StemAxis:
    base: FloatArray
    # The step along the stem that rises by one unit.
    direction: FloatArray


def find_bark_profile(
    positions: FloatArray, origin: FloatArray, normal: FloatArray
) -> BarkProfile | None:
    """Returns the largest closed band of points in the slice through `origin`."""
    offsets = (positions - origin) @ create_axes(normal, NORTH).T
    points = offsets[np.abs(offsets[:, 2]) < SLICE_HALF_THICKNESS, :2]
    for cluster in _split_clusters(points[np.linalg.norm(points, axis=1) < SEARCH_RADIUS]):
        if profile := _trace_profile(cluster):
            return profile
    return None


def fit_stem_axis(positions: FloatArray, ground: GroundPlane, heights: Sequence[float]) -> StemAxis:
    """Fits a line to the trunk's centres at those of `heights` above the ground where it shows."""
    centers_by_height = {
        height: profile.center
        for height in heights
        if (profile := find_bark_profile(positions, (ground.center_z + height) * UP, UP))
    }
    if len(centers_by_height) < 2:
        message = f"the bark must be closed at 2 heights, got {len(centers_by_height)}"
        raise ScanBuildError("trunkNotFound", message)
    lean, center = np.polyfit(list(centers_by_height), list(centers_by_height.values()), deg=1)
    point, direction = np.append(center, ground.center_z), np.append(lean, 1)
    base = point - direction * ground.compute_heights(point) / (1 - lean @ ground.gradient)
    return StemAxis(base, direction)


def _split_clusters(points: FloatArray) -> Iterator[FloatArray]:
    """Yields the connected groups of `points`, largest first."""
    cell_count = int(2 * SEARCH_RADIUS / CLUSTER_CELL_SIZE) + 1
    columns, rows = ((points + SEARCH_RADIUS) / CLUSTER_CELL_SIZE).astype(int).T
    occupancy = np.zeros((cell_count, cell_count), np.uint8)
    occupancy[rows, columns] = 1
    point_labels = cv2.connectedComponents(occupancy)[1][rows, columns]
    labels, point_counts = np.unique(point_labels, return_counts=True)
    for label in labels[np.argsort(-point_counts)]:
        yield points[point_labels == label]


def _trace_profile(points: FloatArray) -> BarkProfile | None:
    # Unlike the mean, this does not move towards the side that has more points.
    center = np.array(cv2.minEnclosingCircle(points.astype(np.float32))[0])
    radii, angles = convert_to_polar(points - center)
    sector_indices = np.floor(angles / (2 * np.pi) * SECTOR_COUNT)
    sectors = [sector_indices == index for index in np.unique(sector_indices)]
    scatter = np.median([np.std(radii[sector]) for sector in sectors])
    if len(sectors) < MIN_SECTOR_COUNT or scatter > MAX_SCATTER_PER_RADIUS * np.median(radii):
        return None
    return BarkProfile(
        center=center,
        angles=np.array([np.median(angles[sector]) for sector in sectors]),
        radii=np.array([np.median(radii[sector]) for sector in sectors]),
    )
