"""Inputs and outputs of scan jobs."""

import io

import laspy
import numpy as np

from tests.support.records import create_id, create_scan

LAZ_POSITIONS = np.array([[0.0, 0.0, 0.0], [1.5, 2.0, 3.25], [-1.0, 0.5, 12.0]])


def encode_laz(positions=LAZ_POSITIONS, channels=None, point_format=3, is_compressed=True):
    las = laspy.create(point_format=point_format)
    las.header.scales = [0.001] * 3
    las.header.offsets = np.floor(positions[0])
    las.x, las.y, las.z = positions.T
    if channels is not None:
        las.red, las.green, las.blue = np.transpose(channels)
    stream = io.BytesIO()
    las.write(stream, do_compress=is_compressed)
    return stream.getvalue()


def create_laz_scan(draft):
    return create_scan(draft, sourceFileName="trunk.laz", sourceFileKey=f"{create_id()}.laz")


def upload_laz_scan(device, draft, content=None):
    """Returns a new scan whose job is queued."""
    scan = device.save_record(create_laz_scan(draft))
    device.upload_file(f"/files/{scan['sourceFileKey']}", content or encode_laz())
    return scan


def pull_job(device, scan):
    return device.pull_records()[scan["id"]]["job"]
