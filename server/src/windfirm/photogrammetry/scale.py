"""Converts a cloud from the ring frame to metres, with its origin at the trunk base."""

from collections.abc import Sequence

import numpy as np

from windfirm.photogrammetry.fusion import merge_voxels
from windfirm.photogrammetry.ground import fit_ground_plane
from windfirm.photogrammetry.trunk import BarkProfile, StemAxis, find_bark_profile, fit_stem_axis
from windfirm.photogrammetry.vectors import UP
from windfirm.photogrammetry.view import View
from windfirm.scans.errors import ScanBuildError
from windfirm.scans.point_cloud import FloatArray, PointCloud
from windfirm.scans.schemas import PhotoSetScale

BREAST_HEIGHT_M = 1.3
AXIS_HEIGHTS_M = (0.6, 0.85, 1.1, 1.35, 1.6)
# How high a phone is held gives a first scale. It also exposes a diameter entered as the girth.
TYPICAL_CAMERA_HEIGHT_M = 1.4
MIN_CAMERA_HEIGHT_M = 0.75
MAX_CAMERA_HEIGHT_M = 2.25
# Breast height depends on the scale, and the girth only slightly on the height.
GIRTH_ROUND_COUNT = 3
# The ground needs only to show where it is, so it is thinned to keep the file small.
GROUND_THICKNESS_M = 0.05
GROUND_VOXEL_SIZE_M = 0.03


def create_metric_cloud(
    points: FloatArray, views: Sequence[View], scale: PhotoSetScale
) -> PointCloud:
    """Takes the result of `build_dense_points`."""
    positions = points[:, :3]
    ground = fit_ground_plane(positions)
    camera_height = float(np.median([ground.compute_heights(view.position) for view in views]))
    rough_unit_m = TYPICAL_CAMERA_HEIGHT_M / camera_height
    axis = fit_stem_axis(
        positions, ground, [height_m / rough_unit_m for height_m in AXIS_HEIGHTS_M]
    )
    if scale.kind == "girth":
        unit_m = _solve_unit_from_girth(positions, axis, scale.length_m, rough_unit_m)
    else:
        unit_m = scale.length_m / _measure_bark_distance(positions, views[0])
        _check_unit(unit_m, rough_unit_m)
    metric_points = np.hstack([(positions - axis.base) * unit_m, points[:, 3:]])
    return _thin_ground(metric_points, ground.compute_heights(positions) * unit_m)


def _solve_unit_from_girth(
    positions: FloatArray, axis: StemAxis, girth_m: float, rough_unit_m: float
) -> float:
    unit_m = rough_unit_m
    for _ in range(GIRTH_ROUND_COUNT):
        origin = axis.base + axis.direction * BREAST_HEIGHT_M / unit_m
        unit_m = girth_m / _require_bark_profile(positions, origin, axis.direction).measure_girth()
        _check_unit(unit_m, rough_unit_m)
    return unit_m


def _measure_bark_distance(positions: FloatArray, first_view: View) -> float:
    if first_view.photo_index != 0:
        message = "the distance was measured from photo 0, which did not register"
        raise ScanBuildError("photosDoNotMatch", message)
    profile = _require_bark_profile(positions, first_view.position[2] * UP, UP)
    return profile.measure_distance(first_view.position[:2])


def _require_bark_profile(
    positions: FloatArray, origin: FloatArray, normal: FloatArray
) -> BarkProfile:
    profile = find_bark_profile(positions, origin, normal)
    if profile is None:
        raise ScanBuildError("trunkNotFound", "the bark is not closed where the scale was measured")
    return profile


def _check_unit(unit_m: float, rough_unit_m: float) -> None:
    camera_height_m = TYPICAL_CAMERA_HEIGHT_M * unit_m / rough_unit_m
    if not MIN_CAMERA_HEIGHT_M <= camera_height_m <= MAX_CAMERA_HEIGHT_M:
        message = f"the scale puts the camera {camera_height_m:.2f} m above the ground"
        raise ScanBuildError("implausibleScale", message)


def _thin_ground(points: FloatArray, heights_m: FloatArray) -> PointCloud:
    ground_points = merge_voxels(points[heights_m < GROUND_THICKNESS_M], GROUND_VOXEL_SIZE_M)
    kept_points = np.vstack([points[heights_m >= GROUND_THICKNESS_M], ground_points])
    return PointCloud(kept_points[:, :3], np.rint(kept_points[:, 3:]).astype(np.uint8))
