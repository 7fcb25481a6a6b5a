import numpy as np
import pytest

from tests.support.photos import create_noise_image
from windfirm.photogrammetry.features import (
    detect_features,
    list_neighbour_pairs,
    match_descriptors,
)


def test_matches_follow_a_shifted_image():
    image = create_noise_image()
    first, second = detect_features(image), detect_features(np.roll(image, 12, axis=1))
    first_indices, second_indices = match_descriptors(first.descriptors, second.descriptors).T
    shifts = second.points[second_indices] - first.points[first_indices]
    assert np.median(shifts, axis=0) == pytest.approx([12, 0], abs=0.1)


def test_a_region_of_low_contrast_gets_its_share_of_features():
    image = create_noise_image()
    image[:, 80:] = image[:, 80:] // 4 + 96
    assert np.mean(detect_features(image).points[:, 0] >= 80) == 0.5


def test_a_descriptor_with_two_equal_candidates_is_not_matched():
    candidates = np.array([[0.8, 0.6, 0], [0.8, -0.6, 0], [0, 0, 1]])
    assert match_descriptors(np.array([[1.0, 0, 0], [0, 0, 1]]), candidates).tolist() == [[1, 2]]


def describe_walk(photo_count):
    """Returns each photo's descriptors. A circuit takes 30, and four in a row share features."""
    bark = np.random.default_rng(0).normal(size=(30, 16, 128))
    bark /= np.linalg.norm(bark, axis=2, keepdims=True)
    return [np.vstack(np.roll(bark, -index, axis=0)[:4]) for index in range(photo_count)]


def list_partners(index, descriptors):
    return [second for first, second in list_neighbour_pairs(descriptors) if first == index]


def test_a_photo_is_paired_with_the_next_three():
    assert list_partners(10, describe_walk(30)) == [11, 12, 13]


def test_the_first_photo_is_paired_with_the_last_three():
    assert list_partners(0, describe_walk(30))[3:] == [27, 28, 29]


def test_a_walk_past_its_start_is_closed_where_it_passed():
    assert list_partners(0, describe_walk(40))[3:] == [29, 30, 31]
