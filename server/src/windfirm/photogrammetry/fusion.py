"""Merges the depths of every neighbouring pair into one cloud in the ring frame."""

from collections.abc import Iterable, Iterator, Sequence
from itertools import chain, pairwise

import numpy as np

from windfirm.jobs.progress import ReportProgress, track_progress
from windfirm.photogrammetry.stereo import DisparityMap, compute_disparity_map
from windfirm.photogrammetry.vectors import convert_to_polar, normalise_vector
from windfirm.photogrammetry.view import View
from windfirm.scans.errors import ScanBuildError
from windfirm.scans.point_cloud import FloatArray

# About 4° round the ring. A shorter baseline measures depth too coarsely.
MIN_BASELINE = 0.07
# A baseline within about 40° of the line of sight cannot be rectified.
MAX_BASELINE_COSINE = 0.75
MIN_PAIR_COUNT = 8
# About 1 cm.
VOXEL_SIZE = 0.004
# A surface is seen by several pairs, and a false match by one.
MIN_VOXEL_POINT_COUNT = 3


def build_dense_points(views: Sequence[View], report_progress: ReportProgress) -> FloatArray:
    """Returns x, y, z, red, green and blue for each point inside the ring."""
    pairs = list_stereo_pairs(views)
    if len(pairs) < MIN_PAIR_COUNT:
        message = f"the views must form {MIN_PAIR_COUNT} stereo pairs, got {len(pairs)}"
        raise ScanBuildError("incompleteRing", message)
    maps = _generate_disparity_maps(track_progress(pairs, report_progress))
    first_map = next(maps)
    map_pairs = pairwise(chain([first_map], maps, [first_map]))
    points = np.vstack([_find_confirmed_points(*map_pair) for map_pair in map_pairs])
    return merge_voxels(points, VOXEL_SIZE, MIN_VOXEL_POINT_COUNT)


def list_stereo_pairs(views: Sequence[View]) -> list[tuple[View, View]]:
    """Returns (left, right) pairs in order round the ring, whichever way it was walked."""
    _, angles = convert_to_polar(np.array([view.position for view in views]))
    left, *others = (views[index] for index in np.argsort(angles))
    pairs = []
    for right in [*others, left]:
        baseline = right.position - left.position
        if np.linalg.norm(baseline) < MIN_BASELINE:
            continue
        if abs(normalise_vector(baseline) @ left.forward) < MAX_BASELINE_COSINE:
            pairs.append((left, right))
        left = right
    return pairs


def merge_voxels(points: FloatArray, voxel_size: float, min_point_count: int = 1) -> FloatArray:
    """Returns the mean row of each voxel that holds at least `min_point_count` points."""
    cells = np.floor(points[:, :3] / voxel_size).astype(np.int32)
    cells -= cells.min(axis=0, initial=0)
    keys = np.ravel_multi_index(tuple(cells.T), cells.max(axis=0, initial=0) + 1)
    _, voxel_indices, point_counts = np.unique(keys, return_inverse=True, return_counts=True)
    sums = np.column_stack([np.bincount(voxel_indices, weights=column) for column in points.T])
    means: FloatArray = sums / point_counts[:, None]
    return means[point_counts >= min_point_count]


def _generate_disparity_maps(pairs: Iterable[tuple[View, View]]) -> Iterator[DisparityMap]:
    """Yields one map at a time, to save memory. Alternating the row order cancels its bias."""
    for index, (left, right) in enumerate(pairs):
        yield compute_disparity_map(left, right, is_bottom_up=index % 2 == 1)


def _find_confirmed_points(disparity_map: DisparityMap, next_map: DisparityMap) -> FloatArray:
    positions, colors = disparity_map.sample_points()
    is_inside_ring = np.linalg.norm(positions[:, :2], axis=1) < 1
    is_kept = is_inside_ring & next_map.confirm_points(positions)
    return np.hstack([positions[is_kept], colors[is_kept]], dtype=np.float32)
