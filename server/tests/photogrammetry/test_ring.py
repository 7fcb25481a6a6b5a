from dataclasses import replace

import cv2
import numpy as np
import pytest

from tests.support.photos import create_view
from windfirm.photogrammetry.ring import check_ring_is_closed, convert_to_ring_frame
from windfirm.scans.errors import ScanBuildError


def create_arc(end_angle_deg):
    return [create_view(angle_deg) for angle_deg in range(0, end_angle_deg, 10)]


def move_to_arbitrary_frame(view):
    rotation = cv2.Rodrigues(np.array([0.4, -1.1, 2.0]))[0]
    position = 3.7 * rotation @ view.position + [5, -2, 1]
    return replace(view, rotation=view.rotation @ rotation.T, position=position)


def test_the_ring_frame_of_views_on_a_slope_is_recovered():
    views = [create_view(angle, z=0.3 * np.cos(np.radians(angle))) for angle in range(90, 450, 10)]
    recovered = convert_to_ring_frame([move_to_arbitrary_frame(view) for view in views])
    expected_positions = np.array([view.position for view in views])
    assert np.array([view.position for view in recovered]) == pytest.approx(expected_positions)


@pytest.mark.parametrize("end_angle_deg", [180, 320])
def test_an_open_ring_is_incomplete(end_angle_deg):
    views = create_arc(end_angle_deg)
    with pytest.raises(ScanBuildError, match="incompleteRing"):
        check_ring_is_closed(convert_to_ring_frame(views), photo_count=len(views))


def test_a_gap_left_by_unregistered_photos_is_a_failure_to_match():
    with pytest.raises(ScanBuildError, match="photosDoNotMatch"):
        check_ring_is_closed(create_arc(180), photo_count=36)
