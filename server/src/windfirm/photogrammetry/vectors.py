import numpy as np

from windfirm.scans.point_cloud import FloatArray

UP = np.array([0.0, 0.0, 1.0])
NORTH = np.array([0.0, 1.0, 0.0])


def normalise_vector(vector: FloatArray) -> FloatArray:
    return vector / np.linalg.norm(vector)


def create_axes(z_direction: FloatArray, y_direction: FloatArray) -> FloatArray:
    """Returns right-handed x, y and z axes as rows, with y as near `y_direction` as z allows."""
    z_axis = normalise_vector(z_direction)
    x_axis = normalise_vector(np.cross(y_direction, z_axis))
    return np.array([x_axis, np.cross(z_axis, x_axis), z_axis])


def convert_to_polar(points: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Returns the distances from the z axis, and the angles from -π to π round it."""
    x, y = points[..., 0], points[..., 1]
    return np.hypot(x, y), np.arctan2(y, x)
