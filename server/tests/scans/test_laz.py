import struct

import numpy as np
import pytest

from tests.support.photos import ignore_progress
from tests.support.scans import LAZ_POSITIONS, encode_laz
from windfirm.scans.errors import ScanBuildError
from windfirm.scans.laz import read_laz

# From the public header block of ASPRS LAS 1.2.
RECORD_COUNT_OFFSET = 100
POINT_COUNT_OFFSET = 107
POINT_FORMAT_3_SIZE_BYTES = 34


@pytest.fixture
def read_content(tmp_path):
    def read_content(content):
        path = tmp_path / "scan.laz"
        path.write_bytes(content)
        return read_laz(path, ignore_progress)

    return read_content


def encode_edited_laz(field_offset, value):
    edited = bytearray(encode_laz())
    struct.pack_into("<I", edited, field_offset, value)
    return edited


@pytest.mark.parametrize("point_format", [0, 3, 6, 7])
def test_positions_near_the_origin_are_unchanged(read_content, point_format):
    cloud = read_content(encode_laz(point_format=point_format))
    assert cloud.positions == pytest.approx(LAZ_POSITIONS)


def test_map_coordinates_keep_their_millimetres(read_content):
    positions = np.array([[512_345.678, 5_712_345.001, 80], [512_345.679, 5_712_345.003, 80]])
    first, second = read_content(encode_laz(positions)).positions
    assert second - first == pytest.approx([0.001, 0.002, 0], abs=0.0001)


@pytest.mark.parametrize("color", [[255, 128, 0], [65535, 32768, 0]], ids=["8-bit", "16-bit"])
def test_colors_become_bytes(read_content, color):
    assert read_content(encode_laz(channels=[color] * 3)).colors[0].tolist() == [255, 128, 0]


def test_channels_that_are_all_zero_give_no_colors(read_content):
    assert read_content(encode_laz()).colors is None


def test_too_many_points_are_refused_from_the_header(read_content):
    with pytest.raises(ScanBuildError, match="tooLarge"):
        read_content(encode_edited_laz(POINT_COUNT_OFFSET, 5_000_001))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"x,y,z\n1,2,3\n", id="text"),
        pytest.param(encode_laz()[:100], id="truncated header"),
        pytest.param(encode_laz()[:-30], id="truncated points"),
        pytest.param(encode_laz(is_compressed=False)[:-POINT_FORMAT_3_SIZE_BYTES], id="lost point"),
        pytest.param(encode_edited_laz(POINT_COUNT_OFFSET, 0), id="no points"),
        pytest.param(encode_edited_laz(RECORD_COUNT_OFFSET, 2**31), id="record count"),
    ],
)
def test_a_damaged_file_is_unreadable(read_content, content):
    with pytest.raises(ScanBuildError, match="unreadableFile"):
        read_content(content)
