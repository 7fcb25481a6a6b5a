"""Finds and matches RootSIFT features."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from windfirm.scans.point_cloud import ByteArray, FloatArray

# A quarter of OpenCV's default, which finds little on smooth or shaded bark.
CONTRAST_THRESHOLD = 0.01
# Without a limit for each cell, grass and leaves take every feature. This gives about 4,000.
GRID_CELL_SIZE_PX = 80
MAX_CELL_FEATURE_COUNT = 21
DESCRIPTOR_LENGTH = 128
MAX_DISTANCE_RATIO = 0.8
# Photos farther apart round the ring see the bark too differently to match.
NEIGHBOUR_COUNT = 3
# Every eighth feature of a photo is enough to rank the others by their likeness to it.
RANKING_STRIDE = 8


@dataclass(frozen=True)
class Features:
    """One row for each feature. (0, 0) in `points` is the centre of the first pixel."""

    points: FloatArray
    descriptors: FloatArray


def detect_features(image: ByteArray) -> Features:
    gray_image = cv2.cvtColor(image, cv2.COLOR_RGB2GRAY)
    sift = cv2.SIFT.create(contrastThreshold=CONTRAST_THRESHOLD, enable_precise_upscale=True)
    keypoints = _spread_over_grid(sift.detect(gray_image))
    if not keypoints:
        return Features(np.empty((0, 2)), np.empty((0, DESCRIPTOR_LENGTH)))
    keypoints, histograms = sift.compute(gray_image, keypoints)
    descriptors = np.sqrt(histograms / np.maximum(histograms.sum(axis=1, keepdims=True), 1))
    return Features(np.array([keypoint.pt for keypoint in keypoints]), descriptors)


def list_neighbour_pairs(descriptors: Sequence[FloatArray]) -> list[tuple[int, int]]:
    """Returns the index pairs of the photos that were taken near each other.

    Each photo is paired with the next few. A walk can end past its start, so the first photos are
    also paired with the most similar ones of its second half, which closes the loop.
    """
    indices = range(len(descriptors))
    pairs = {
        (index, other) for index in indices for other in indices[index + 1 :][:NEIGHBOUR_COUNT]
    }
    for index in indices[:NEIGHBOUR_COUNT]:
        sample = descriptors[index][::RANKING_STRIDE]
        match_counts = Counter[int]()
        for other in indices[len(indices) // 2 :]:
            match_counts[other] = len(match_descriptors(sample, descriptors[other]))
        pairs |= {(index, other) for other, _ in match_counts.most_common(NEIGHBOUR_COUNT)}
    return sorted(pairs)


def match_descriptors(first: FloatArray, second: FloatArray) -> NDArray[np.uint32]:
    """Returns the index pairs of mutual nearest neighbours that pass Lowe's ratio test."""
    if min(len(first), len(second)) < 2:
        return np.empty((0, 2), np.uint32)
    # For unit vectors, the squared distance is proportional to 1 - similarity.
    similarities = first @ second.T
    rows, columns = np.arange(len(first)), similarities.argmax(axis=1)
    highest = similarities[rows, columns]
    is_mutual = highest == similarities.max(axis=0)[columns]
    similarities[rows, columns] = -1
    is_distinct = 1 - highest < MAX_DISTANCE_RATIO**2 * (1 - similarities.max(axis=1))
    return np.asarray(np.column_stack([rows, columns])[is_mutual & is_distinct], np.uint32)


def _spread_over_grid(keypoints: Sequence[cv2.KeyPoint]) -> Sequence[cv2.KeyPoint]:
    """Keeps the strongest keypoints of each grid cell."""
    counts_by_cell = Counter[tuple[float, float]]()
    kept_keypoints = []
    for keypoint in sorted(keypoints, key=lambda keypoint: keypoint.response, reverse=True):
        x, y = keypoint.pt
        cell = (x // GRID_CELL_SIZE_PX, y // GRID_CELL_SIZE_PX)
        counts_by_cell[cell] += 1
        if counts_by_cell[cell] <= MAX_CELL_FEATURE_COUNT:
            kept_keypoints.append(keypoint)
    return kept_keypoints
