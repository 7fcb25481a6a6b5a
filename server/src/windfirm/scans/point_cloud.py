from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.floating]
ByteArray = NDArray[np.uint8]


@dataclass(frozen=True)
class PointCloud:
    """One row for each point: x, y and z in `positions`; red, green and blue in `colors`."""

    positions: FloatArray
    colors: ByteArray | None


def encode_ply(cloud: PointCloud) -> bytes:
    """Returns a binary PLY with the same properties as those that the app writes."""
    properties = ["float x", "float y", "float z"]
    byte_columns = [np.ascontiguousarray(cloud.positions, dtype="<f4").view(np.uint8)]
    if cloud.colors is not None:
        properties += ["uchar red", "uchar green", "uchar blue"]
        byte_columns.append(cloud.colors)
    header_lines = [
        "ply",
        "format binary_little_endian 1.0",
        f"element vertex {len(cloud.positions)}",
        *(f"property {declaration}" for declaration in properties),
        "end_header\n",
    ]
    return "\n".join(header_lines).encode() + np.hstack(byte_columns).tobytes()
