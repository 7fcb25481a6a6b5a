"""integration/photoSet.test.ts takes a whole rendered ring through the pipeline."""

import numpy as np
import pytest

from tests.support.photos import create_noise_image, encode_jpeg, ignore_progress
from tests.support.records import create_id
from windfirm.photogrammetry.pipeline import build_photo_cloud
from windfirm.scans.errors import ScanBuildError
from windfirm.scans.schemas import PhotoSetScale, ScanPhoto


def build_from_images(directory, images):
    photos = [ScanPhoto(file_key=f"{create_id()}.jpg", gravity=(0, 1, 0)) for _ in images]
    for photo, image in zip(photos, images, strict=True):
        (directory / photo.file_key).write_bytes(encode_jpeg(image))
    build_photo_cloud(directory, photos, PhotoSetScale(kind="girth", length_m=2), ignore_progress)


@pytest.mark.parametrize(
    "images",
    [
        pytest.param([create_noise_image(seed) for seed in range(12)], id="unrelated"),
        pytest.param([np.zeros((160, 120), np.uint8)] * 12, id="black"),
        pytest.param([create_noise_image()] * 12, id="identical"),
    ],
)
def test_photos_that_show_no_common_shape_do_not_match(tmp_path, images):
    with pytest.raises(ScanBuildError, match="photosDoNotMatch"):
        build_from_images(tmp_path, images)


def test_too_few_photos_are_an_incomplete_ring(tmp_path):
    with pytest.raises(ScanBuildError, match="incompleteRing"):
        build_from_images(tmp_path, [create_noise_image()] * 11)
