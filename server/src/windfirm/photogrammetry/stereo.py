"""Measures depth from two neighbouring views in the ring frame, by semi-global matching."""

import math
from dataclasses import dataclass, replace

import cv2
import numpy as np
from numpy.typing import NDArray

from windfirm.photogrammetry.vectors import create_axes
from windfirm.photogrammetry.view import View
from windfirm.scans.point_cloud import ByteArray, FloatArray

# The depths searched, as fractions of the depth of the ring's centre.
MIN_DEPTH_FRACTION = 0.4
MAX_DEPTH_FRACTION = 1.4
# OpenCV needs a multiple of this for the number of disparities.
DISPARITY_COUNT_STEP = 16
BLOCK_SIZE_PX = 5
# This many rows of a photo give a point about every 6 mm of bark.
SAMPLED_ROW_COUNT = 400
MAX_DISPARITY_ERROR_PX = 0.75


@dataclass(frozen=True)
class RectifiedCamera:
    """A pinhole camera whose x axis runs along the baseline of a pair."""

    rotation: FloatArray
    focal_length: float
    principal_point: FloatArray
    width: int
    height: int


@dataclass(frozen=True)
class DisparityMap:
    """What the left view of a pair sees. A pixel without a match has a disparity of NaN."""

    camera: RectifiedCamera
    position: FloatArray
    baseline: float
    disparities: FloatArray
    image: ByteArray

    def sample_points(self) -> tuple[FloatArray, ByteArray]:
        """Returns the positions and colors of the matched pixels on a regular grid."""
        stride = max(1, self.camera.height // SAMPLED_ROW_COUNT)
        rows, columns = stride * np.argwhere(np.isfinite(self.disparities[::stride, ::stride])).T
        x, y = (np.column_stack([columns, rows]) - self.camera.principal_point).T
        rays = np.column_stack([x, y, np.full_like(x, self.camera.focal_length)])
        offsets = rays * (self.baseline / self.disparities[rows, columns, None])
        return self.position + offsets @ self.camera.rotation, self.image[rows, columns]

    def confirm_points(self, positions: FloatArray) -> NDArray[np.bool]:
        """Returns whether this pair, too, measured a surface at each of `positions`."""
        offsets = (positions - self.position) @ self.camera.rotation.T
        pixels_per_unit = self.camera.focal_length / offsets[:, 2]
        pixels = np.rint(offsets[:, :2] * pixels_per_unit[:, None] + self.camera.principal_point)
        is_inside = ((pixels >= 0) & (pixels < [self.camera.width, self.camera.height])).all(axis=1)
        columns, rows = pixels[is_inside].astype(int).T
        measured = np.full(len(positions), np.nan)
        measured[is_inside] = self.disparities[rows, columns]
        errors_px: FloatArray = np.abs(measured - self.baseline * pixels_per_unit)
        return errors_px < MAX_DISPARITY_ERROR_PX


def compute_disparity_map(left: View, right: View, *, is_bottom_up: bool) -> DisparityMap:
    """The matcher carries costs from row to row, so depth on a slanted surface lags by a few rows.

    `is_bottom_up` reverses the order of the rows, and with it the sign of that bias.
    """
    camera = _create_rectified_camera(left, right)
    baseline = math.dist(left.position, right.position)
    min_disparity, disparity_count = _find_disparity_range(left, camera, baseline)
    # The matcher skips the first `disparity_count` columns, so both images get a margin there.
    width = camera.width + disparity_count
    left_image = _rectify_image(left, _shift_camera(camera, disparity_count, width))
    right_camera = _shift_camera(camera, disparity_count + min_disparity, width)
    right_image = _rectify_image(right, right_camera)
    row_step = -1 if is_bottom_up else 1
    disparities = _match_rows(left_image[::row_step], right_image[::row_step], disparity_count)
    return DisparityMap(
        camera=camera,
        position=left.position,
        baseline=baseline,
        disparities=disparities[::row_step, disparity_count:] + min_disparity,
        image=left_image[:, disparity_count:],
    )


def _create_rectified_camera(left: View, right: View) -> RectifiedCamera:
    """Returns a camera of the left photo's size, with that photo's centre in its own."""
    x_direction = right.position - left.position
    y_direction = np.cross(left.forward, x_direction)
    rotation = create_axes(np.cross(x_direction, y_direction), y_direction)
    forward = rotation @ left.forward
    focal_length = left.camera_matrix[0, 0] * forward[2]
    principal_point = left.camera_matrix[:2, 2] - focal_length * forward[:2] / forward[2]
    height, width, _ = left.photo.image.shape
    return RectifiedCamera(rotation, focal_length, principal_point, width, height)


def _find_disparity_range(left: View, camera: RectifiedCamera, baseline: float) -> tuple[int, int]:
    """Returns the lowest disparity and the number of disparities."""
    center_distance = np.linalg.norm(left.position[:2]) / np.linalg.norm(left.forward[:2])
    center_depth = center_distance * (camera.rotation[2] @ left.forward)
    center_disparity = camera.focal_length * baseline / center_depth
    min_disparity = math.floor(center_disparity / MAX_DEPTH_FRACTION)
    span = center_disparity / MIN_DEPTH_FRACTION - min_disparity
    return min_disparity, math.ceil(span / DISPARITY_COUNT_STEP) * DISPARITY_COUNT_STEP


def _shift_camera(camera: RectifiedCamera, shift_px: int, width: int) -> RectifiedCamera:
    return replace(
        camera, principal_point=np.add(camera.principal_point, [shift_px, 0]), width=width
    )


def _rectify_image(view: View, camera: RectifiedCamera) -> ByteArray:
    camera_matrix = np.diag([camera.focal_length, camera.focal_length, 1])
    camera_matrix[:2, 2] = camera.principal_point
    columns, rows = cv2.initUndistortRectifyMap(
        view.camera_matrix,
        np.array([view.radial_distortion, 0, 0, 0]),
        camera.rotation @ view.rotation.T,
        camera_matrix,
        (camera.width, camera.height),
        cv2.CV_32FC1,
    )
    return np.asarray(cv2.remap(view.photo.image, columns, rows, cv2.INTER_LINEAR), np.uint8)


def _match_rows(left_image: ByteArray, right_image: ByteArray, disparity_count: int) -> FloatArray:
    matcher = cv2.StereoSGBM.create(
        numDisparities=disparity_count,
        blockSize=BLOCK_SIZE_PX,
        # The smoothness penalties and filters that OpenCV's documentation recommends.
        P1=8 * BLOCK_SIZE_PX**2,
        P2=32 * BLOCK_SIZE_PX**2,
        disp12MaxDiff=1,
        uniquenessRatio=10,
        speckleWindowSize=100,
        speckleRange=2,
        mode=cv2.StereoSGBM_MODE_SGBM_3WAY,
    )
    left_gray = cv2.cvtColor(left_image, cv2.COLOR_RGB2GRAY)
    fixed_point = matcher.compute(left_gray, cv2.cvtColor(right_image, cv2.COLOR_RGB2GRAY))
    disparities = fixed_point.astype(np.float32) / cv2.StereoMatcher_DISP_SCALE
    # Pixels beyond the edge of the photo are black.
    return np.where((disparities > 0) & (left_gray > 0), disparities, np.nan)
