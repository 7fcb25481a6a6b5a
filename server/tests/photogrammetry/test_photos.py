import struct

import cv2
import numpy as np
import pytest

from tests.support.photos import create_noise_image, encode_jpeg
from windfirm.photogrammetry.photos import read_image
from windfirm.scans.errors import ScanBuildError

# A TIFF directory whose one tag, Orientation (0x0112), is 6: turn a quarter clockwise to view.
EXIF_SEGMENT = bytes.fromhex(
    "ffe1 0022 457869660000 4d4d002a00000008 0001 0112 0003 00000001 00060000 00000000"
)


@pytest.fixture
def read_photo(tmp_path):
    def read_photo(content):
        (tmp_path / "photo.jpg").write_bytes(content)
        return read_image(tmp_path / "photo.jpg")

    return read_photo


def test_the_exif_orientation_is_applied(read_photo):
    sensor_image = np.zeros((48, 64), np.uint8)
    sensor_image[:, :32] = 255
    content = encode_jpeg(sensor_image)
    image = read_photo(content[:2] + EXIF_SEGMENT + content[2:])
    assert image[:, 0, 0].tolist() == [255] * 32 + [0] * 32


def test_a_large_photo_is_reduced_to_the_working_size(read_photo):
    assert read_photo(encode_jpeg(np.zeros((2560, 1920), np.uint8))).shape == (1280, 960, 3)


def test_a_progressive_jpeg_is_read(read_photo):
    content = encode_jpeg(create_noise_image(), cv2.IMWRITE_JPEG_PROGRESSIVE, 1)
    assert read_photo(content).shape == (160, 160, 3)


def test_too_many_pixels_are_refused_from_the_header(read_photo):
    size, excessive_size = struct.pack(">HH", 160, 160), struct.pack(">HH", 9000, 9000)
    with pytest.raises(ScanBuildError, match="tooLarge"):
        read_photo(encode_jpeg(create_noise_image()).replace(size, excessive_size, 1))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(cv2.imencode(".png", create_noise_image())[1].tobytes(), id="PNG"),
        pytest.param(encode_jpeg(create_noise_image())[:100], id="truncated header"),
        pytest.param(encode_jpeg(create_noise_image())[:5000], id="truncated pixels"),
    ],
)
def test_a_file_that_is_not_a_whole_jpeg_is_unreadable(read_photo, content):
    with pytest.raises(ScanBuildError, match="unreadableFile"):
        read_photo(content)
