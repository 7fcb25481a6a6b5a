"""Reads a phone's JPEGs upright and at the working size."""

import struct
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from windfirm.scans.errors import ScanBuildError
from windfirm.scans.point_cloud import ByteArray, FloatArray

MAX_PIXEL_COUNT = 65_000_000
WORKING_SIZE_PX = 1280

# Markers from ITU-T T.81, table B.1. A frame header holds the image's size.
START_OF_IMAGE = b"\xff\xd8"
FRAME_HEADER_MARKERS = (b"\xff\xc0", b"\xff\xc1", b"\xff\xc2")
# Marker and segment length, then the height and width if the segment is a frame header.
SEGMENT_START = struct.Struct(">2sHxHH")


@dataclass(frozen=True)
class Photo:
    image: ByteArray
    gravity: FloatArray


def read_image(path: Path) -> ByteArray:
    """Returns RGB pixels with the EXIF orientation applied and no side over WORKING_SIZE_PX."""
    content = path.read_bytes()
    pixel_count = _read_pixel_count(content)
    if pixel_count > MAX_PIXEL_COUNT:
        message = f"pixel_count must be at most {MAX_PIXEL_COUNT}, got {pixel_count}"
        raise ScanBuildError("tooLarge", message)
    image = cv2.imdecode(np.frombuffer(content, np.uint8), cv2.IMREAD_COLOR_RGB)
    if image is None:
        raise ScanBuildError("unreadableFile", f"cannot decode {path.name}")
    factor = min(1, WORKING_SIZE_PX / max(image.shape))
    resized = cv2.resize(image, None, fx=factor, fy=factor, interpolation=cv2.INTER_AREA)
    return np.asarray(resized, np.uint8)


def _read_pixel_count(content: bytes) -> int:
    """Reads the frame header, because OpenCV gives an image's size only by decoding it."""
    offset = len(START_OF_IMAGE)
    while content.startswith(START_OF_IMAGE) and offset + SEGMENT_START.size <= len(content):
        marker, segment_length, height, width = SEGMENT_START.unpack_from(content, offset)
        if marker in FRAME_HEADER_MARKERS:
            return int(height * width)
        offset += len(marker) + segment_length
    raise ScanBuildError("unreadableFile", "a photo has no JPEG frame header")
