import cv2
import numpy as np
import pytest

from tests.support.photos import CAMERA_MATRIX, IMAGE_SIZE_PX, create_noise_image, create_view
from windfirm.photogrammetry.stereo import compute_disparity_map

WALL_X = 0.2
TEXTURE_SIZE_PX = 400


def photograph_wall(angle_deg):
    """Returns a view of a textured plane at `WALL_X`, which spans -1 to 1 in y and z."""
    view = create_view(angle_deg)
    step = 2 / TEXTURE_SIZE_PX
    corner = [WALL_X, -1, -1] - view.position
    homography = (
        CAMERA_MATRIX @ view.rotation @ np.column_stack([[0, step, 0], [0, 0, step], corner])
    )
    texture = create_noise_image(size_px=TEXTURE_SIZE_PX)
    image = cv2.warpPerspective(texture, homography, (IMAGE_SIZE_PX, IMAGE_SIZE_PX))
    return create_view(angle_deg, image=image)


@pytest.fixture(params=[False, True], ids=["top down", "bottom up"])
def disparity_map(request):
    return compute_disparity_map(
        photograph_wall(0), photograph_wall(10), is_bottom_up=request.param
    )


def test_sampled_points_lie_on_the_surface(disparity_map):
    positions, _ = disparity_map.sample_points()
    assert np.quantile(positions[:, 0], [0.1, 0.9]) == pytest.approx(WALL_X, abs=0.015)


def test_a_point_on_the_surface_is_confirmed(disparity_map):
    assert disparity_map.confirm_points(np.array([[WALL_X, 0.05, 0.1]])).all()


def test_a_point_in_front_of_the_surface_is_not_confirmed(disparity_map):
    assert not disparity_map.confirm_points(np.array([[WALL_X + 0.05, 0.05, 0.1]])).any()


def test_a_point_outside_the_photo_is_not_confirmed(disparity_map):
    assert not disparity_map.confirm_points(np.array([[WALL_X, 0, 0.9]])).any()
