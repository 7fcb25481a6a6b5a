"""The scene is a leaning cone on a slope. In metres, its origin is the trunk base."""

import cv2
import numpy as np
import pytest

from tests.support.photos import create_view
from windfirm.photogrammetry.scale import create_metric_cloud
from windfirm.scans.errors import ScanBuildError
from windfirm.scans.schemas import PhotoSetScale

RING_RADIUS_M = 2.5
CAMERA_HEIGHT_M = 1.6
GROUND_GRADIENT = 0.25
LEAN_RAD = np.radians(15)
TRUNK_LENGTH_M = 2.4


def compute_radius(length_m):
    return 0.4 - 0.05 * length_m


def sample_trunk(arc_deg=360):
    """Leans towards +x."""
    lengths_m, angles = np.mgrid[0:TRUNK_LENGTH_M:120j, 0 : np.radians(arc_deg) : 150j].reshape(
        2, -1
    )
    radii_m = compute_radius(lengths_m)
    upright = np.column_stack([radii_m * np.cos(angles), radii_m * np.sin(angles), lengths_m])
    return upright @ cv2.Rodrigues(np.array([0, LEAN_RAD, 0]))[0].T


def sample_ground():
    """Rises towards +y."""
    x, y = np.mgrid[-1.5:1.5:50j, -1.5:1.5:50j].reshape(2, -1)
    return np.column_stack([x, y, GROUND_GRADIENT * y])


TRUNK, GROUND = sample_trunk(), sample_ground()
GIRTH_M = 2 * np.pi * compute_radius(1.3 / np.cos(LEAN_RAD))
GIRTH_SCALE = PhotoSetScale(kind="girth", length_m=GIRTH_M)


def convert_scene(parts, scale=GIRTH_SCALE, first_photo_index=0):
    positions = (np.vstack(parts) - [0, 0, CAMERA_HEIGHT_M]) / RING_RADIUS_M
    points = np.hstack([positions, np.zeros_like(positions)])
    views = [create_view(0, photo_index=first_photo_index)]
    return create_metric_cloud(points, views, scale).positions


def find_highest_point(positions):
    return positions[positions[:, 2].argmax()]


EXPECTED_HIGHEST_POINT = pytest.approx(find_highest_point(TRUNK), abs=0.01)


def test_a_girth_gives_metres_from_the_trunk_base():
    assert find_highest_point(convert_scene([TRUNK, GROUND])) == EXPECTED_HIGHEST_POINT


def test_a_distance_gives_metres_from_the_trunk_base():
    bark_x_m = TRUNK[np.abs(TRUNK[:, 2] - CAMERA_HEIGHT_M) < 0.01, 0].max()
    scale = PhotoSetScale(kind="distance", length_m=RING_RADIUS_M - bark_x_m)
    assert find_highest_point(convert_scene([TRUNK, GROUND], scale)) == EXPECTED_HIGHEST_POINT


def test_a_shrub_with_more_points_is_not_taken_for_the_trunk():
    shrub = np.random.default_rng(0).uniform([-1.2, -0.3, 0], [-0.6, 0.3, 1.9], (30_000, 3))
    assert find_highest_point(convert_scene([TRUNK, GROUND, shrub])) == EXPECTED_HIGHEST_POINT


def test_a_diameter_entered_as_the_girth_is_refused():
    with pytest.raises(ScanBuildError, match="implausibleScale"):
        convert_scene([TRUNK, GROUND], PhotoSetScale(kind="girth", length_m=GIRTH_M / np.pi))


def test_a_distance_to_something_behind_the_trunk_is_refused():
    with pytest.raises(ScanBuildError, match="implausibleScale"):
        convert_scene([TRUNK, GROUND], PhotoSetScale(kind="distance", length_m=6))


def test_a_distance_needs_the_first_photo():
    scale = PhotoSetScale(kind="distance", length_m=1.7)
    with pytest.raises(ScanBuildError, match="photosDoNotMatch"):
        convert_scene([TRUNK, GROUND], scale, first_photo_index=1)


@pytest.mark.parametrize(
    "parts",
    [
        pytest.param([GROUND], id="no trunk"),
        pytest.param([TRUNK], id="no ground"),
        pytest.param([sample_trunk(arc_deg=270), GROUND], id="hidden side"),
    ],
)
def test_a_scene_without_a_whole_trunk_on_the_ground_is_refused(parts):
    with pytest.raises(ScanBuildError, match="trunkNotFound"):
        convert_scene(parts)
