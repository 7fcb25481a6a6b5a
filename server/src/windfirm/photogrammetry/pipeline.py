"""Turns a ring of photos into a point cloud. docs/photo-sets.md describes the stages."""

from collections.abc import Sequence
from pathlib import Path

import numpy as np

from windfirm.jobs.progress import ReportProgress, scale_progress, track_progress
from windfirm.photogrammetry.fusion import build_dense_points
from windfirm.photogrammetry.mapping import register_photos
from windfirm.photogrammetry.photos import Photo, read_image
from windfirm.photogrammetry.ring import check_ring_is_closed, convert_to_ring_frame
from windfirm.photogrammetry.scale import create_metric_cloud
from windfirm.scans.errors import ScanBuildError
from windfirm.scans.point_cloud import PointCloud
from windfirm.scans.schemas import PhotoSetScale, ScanPhoto

MIN_PHOTO_COUNT = 12


def build_photo_cloud(
    directory: Path,
    scan_photos: Sequence[ScanPhoto],
    scale: PhotoSetScale,
    report_progress: ReportProgress,
) -> PointCloud:
    """Returns a cloud in metres and Z-up, with its origin at the trunk base."""
    if len(scan_photos) < MIN_PHOTO_COUNT:
        message = f"photo_count must be at least {MIN_PHOTO_COUNT}, got {len(scan_photos)}"
        raise ScanBuildError("incompleteRing", message)
    photos = [
        Photo(read_image(directory / photo.file_key), np.array(photo.gravity))
        for photo in track_progress(scan_photos, scale_progress(report_progress, 0, 0.05))
    ]
    views = register_photos(photos, scale_progress(report_progress, 0.05, 0.65))
    if len(views) < MIN_PHOTO_COUNT:
        raise ScanBuildError("photosDoNotMatch", f"{len(views)} of {len(photos)} photos registered")
    ring_views = convert_to_ring_frame(views)
    check_ring_is_closed(ring_views, len(photos))
    points = build_dense_points(ring_views, scale_progress(report_progress, 0.65, 0.97))
    return create_metric_cloud(points, ring_views, scale)
