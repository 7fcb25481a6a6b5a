"""Small images, and views of them on a ring of radius 1."""

import cv2
import numpy as np

from windfirm.photogrammetry.photos import Photo
from windfirm.photogrammetry.view import View

IMAGE_SIZE_PX = 160
CAMERA_MATRIX = np.array([[160, 0, 79.5], [0, 160, 79.5], [0, 0, 1]])


def ignore_progress(_progress):
    pass


def create_noise_image(seed=0, size_px=IMAGE_SIZE_PX):
    noise = np.random.default_rng(seed).integers(1, 256, (size_px // 4, size_px // 4, 3), np.uint8)
    return cv2.resize(noise, (size_px, size_px), interpolation=cv2.INTER_CUBIC)


def encode_jpeg(image, *parameters):
    return cv2.imencode(".jpg", image, parameters)[1].tobytes()


def create_view(angle_deg, z=0, photo_index=0, image=None):
    """Returns a level view of the z axis, from `angle_deg` anticlockwise of the x axis."""
    cosine, sine = np.cos(np.radians(angle_deg)), np.sin(np.radians(angle_deg))
    return View(
        photo=Photo(image, gravity=np.array([0, 1, 0])),
        photo_index=photo_index,
        camera_matrix=CAMERA_MATRIX,
        radial_distortion=0,
        rotation=np.array([[-sine, cosine, 0], [0, 0, -1], [-cosine, -sine, 0]]),
        position=np.array([cosine, sine, z]),
    )
