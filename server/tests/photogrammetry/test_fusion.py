import numpy as np
import pytest

from tests.support.photos import create_view
from windfirm.photogrammetry.fusion import list_stereo_pairs, merge_voxels

POINTS = np.array([[-0.2, 0.2, 0.2], [-0.4, 0.6, 0.8], [3.5, 0.5, 0.5]])


def list_index_pairs(angles_deg):
    views = [create_view(angle, photo_index=index) for index, angle in enumerate(angles_deg)]
    return [(left.photo_index, right.photo_index) for left, right in list_stereo_pairs(views)]


def test_views_are_paired_by_position_rather_than_by_order():
    assert list_index_pairs([20, 0, 10]) == [(1, 2), (2, 0), (0, 1)]


def test_a_second_photo_from_the_same_position_is_not_paired():
    assert list_index_pairs([0, 1, 10]) == [(0, 2), (2, 0)]


def test_the_points_of_a_voxel_are_averaged():
    assert merge_voxels(POINTS, 1) == pytest.approx(np.array([[-0.3, 0.4, 0.5], [3.5, 0.5, 0.5]]))


def test_a_voxel_with_too_few_points_is_dropped():
    assert len(merge_voxels(POINTS, 1, min_point_count=2)) == 1
