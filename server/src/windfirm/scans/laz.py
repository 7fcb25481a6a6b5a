"""Decompresses a LAZ file. The app finds its unit, up axis, ground and trunk."""

import struct
from pathlib import Path

import laspy
import numpy as np
from lazrs import LazrsError
from numpy.typing import NDArray

from windfirm.jobs.progress import ReportProgress
from windfirm.scans.errors import ScanBuildError
from windfirm.scans.point_cloud import ByteArray, FloatArray, PointCloud
from windfirm.scans.schemas import MAX_POINT_COUNT

CHUNK_SIZE_BYTES = 8 * 1024 * 1024
# A 32-bit float resolves 0.06 mm up to 1 km.
OFFSET_STEP = 1000
# The offset to the point data and the number of variable-length records in a LAS header.
HEADER_LAYOUT = struct.Struct("<96xII")
MAX_RECORD_COUNT = 1000


def read_laz(path: Path, report_progress: ReportProgress) -> PointCloud:
    """Returns the points in the file's own unit and axes, moved near the origin."""
    try:
        _check_header_layout(path)
        with laspy.open(path, laz_backend=laspy.LazBackend.Lazrs, read_evlrs=False) as reader:
            _check_point_count(reader.header.point_count)
            return _read_points(reader, report_progress)
    except (laspy.LaspyException, LazrsError, ValueError, struct.error) as error:
        raise ScanBuildError("unreadableFile", f"cannot decode {path.name}: {error}") from error


def _check_header_layout(path: Path) -> None:
    """laspy allocates memory for whatever these two fields claim, even in a damaged file."""
    with path.open("rb") as file:
        point_offset, record_count = HEADER_LAYOUT.unpack(file.read(HEADER_LAYOUT.size))
    if point_offset > path.stat().st_size or record_count > MAX_RECORD_COUNT:
        message = f"the header has point_offset {point_offset} and record_count {record_count}"
        raise ScanBuildError("unreadableFile", message)


def _check_point_count(point_count: int) -> None:
    message = f"point_count must be from 1 to {MAX_POINT_COUNT}, got {point_count}"
    if point_count > MAX_POINT_COUNT:
        raise ScanBuildError("tooLarge", message)
    if point_count == 0:
        raise ScanBuildError("unreadableFile", message)


def _read_points(reader: laspy.LasReader, report_progress: ReportProgress) -> PointCloud:
    header = reader.header
    has_color = "red" in header.point_format.dimension_names
    positions = np.empty((header.point_count, 3))
    channels = np.zeros((header.point_count, 3), dtype=np.uint16)
    read_count = 0
    for chunk in reader.chunk_iterator(CHUNK_SIZE_BYTES // header.point_format.size):
        rows = slice(read_count, read_count + len(chunk))
        positions[rows] = np.column_stack([chunk.x, chunk.y, chunk.z])
        if has_color:
            channels[rows] = np.column_stack([chunk.red, chunk.green, chunk.blue])
        read_count += len(chunk)
        report_progress(read_count / header.point_count)
    if read_count < header.point_count:
        message = f"the header declares {header.point_count} points, got {read_count}"
        raise ScanBuildError("unreadableFile", message)
    return PointCloud(_subtract_offset(positions), _convert_colors(channels))


def _subtract_offset(positions: FloatArray) -> FloatArray:
    """Subtracts a round offset, so that map coordinates keep their millimetres in 32 bits."""
    offset: FloatArray = np.round(np.median(positions, axis=0) / OFFSET_STEP) * OFFSET_STEP
    return (positions - offset).astype(np.float32)


def _convert_colors(channels: NDArray[np.uint16]) -> ByteArray | None:
    """LAS asks for 16-bit channels, but many writers store 8-bit values or only zeros."""
    max_value = channels.max()
    if max_value == 0:
        return None
    return (channels >> 8 if max_value > 255 else channels).astype(np.uint8)
