"""Puts the views in the ring frame, and checks that they surround the trunk.

The ring frame is Z-up, with Y towards the first photo. Its origin is the point that the photos aim
at, at their mean height. Its unit is the ring's radius, which is 2 to 3 m.
"""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np

from windfirm.photogrammetry.vectors import UP, convert_to_polar, create_axes
from windfirm.photogrammetry.view import View
from windfirm.scans.errors import ScanBuildError
from windfirm.scans.point_cloud import FloatArray

# Two photos in a row may be missing from a ring of 30.
MAX_GAP_DEG = 45
# With fewer registered photos, a gap is due to matching rather than to where they were taken.
MIN_WELL_MATCHED_FRACTION = 0.9


def convert_to_ring_frame(views: Sequence[View]) -> list[View]:
    # Both the cameras and the ground follow a slope, so only gravity shows which way is up.
    up = -np.median([view.photo.gravity @ view.rotation for view in views], axis=0)
    upright_views = _transform_views(views, create_axes(up, views[0].forward), views[0].position)
    center = _find_center(upright_views)
    offsets = np.array([view.position - center for view in upright_views])
    distances, _ = convert_to_polar(offsets)
    axes = create_axes(UP, offsets[0])
    return _transform_views(upright_views, axes, center, unit=float(np.median(distances)))


def check_ring_is_closed(views: Sequence[View], photo_count: int) -> None:
    """Half a ring registers without an error, but would leave half of each outline to a guess."""
    _, angles = convert_to_polar(np.array([view.position for view in views]))
    gaps_deg = np.degrees(np.diff(np.sort(angles), append=angles.min() + 2 * np.pi))
    if gaps_deg.max() <= MAX_GAP_DEG:
        return
    is_well_matched = len(views) >= MIN_WELL_MATCHED_FRACTION * photo_count
    raise ScanBuildError(
        "incompleteRing" if is_well_matched else "photosDoNotMatch",
        f"{len(views)} of {photo_count} photos registered, with a gap of {gaps_deg.max():.0f}°",
    )


def _find_center(upright_views: Sequence[View]) -> FloatArray:
    """Returns the point nearest to every line of sight in plan view, by least squares."""
    positions = np.array([view.position for view in upright_views])
    normals = np.array([np.cross(view.forward, UP) for view in upright_views])
    x, y = np.linalg.lstsq(normals[:, :2], np.sum(normals * positions, axis=1))[0]
    return np.array([x, y, positions[:, 2].mean()])


def _transform_views(
    views: Sequence[View], axes: FloatArray, origin: FloatArray, unit: float = 1
) -> list[View]:
    return [
        replace(
            view, rotation=view.rotation @ axes.T, position=axes @ (view.position - origin) / unit
        )
        for view in views
    ]
