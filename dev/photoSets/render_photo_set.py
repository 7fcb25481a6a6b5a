"""Renders a ring of hand-held photos of a generated trunk, and its true shape in truth.json."""

import argparse
import json
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from scene import BREAST_HEIGHT_M, Scene

ASPECT_RATIO = 4 / 3
# A phone's main camera: 26 mm in 35 mm terms, with a little distortion left uncorrected.
FOCAL_LENGTH_PER_WIDTH = 1.0
RADIAL_DISTORTION = 0.03
BLUR_SIGMA_PX = 0.6
SENSOR_NOISE_LEVELS = 2
EXPOSURE_SIGMA = 0.06
JPEG_QUALITY = 85

BARK_DISTANCE_M = 2
CAMERA_HEIGHT_M = 1.45
AIM_HEIGHT_M = 0.95
POSITION_SIGMA_M = 0.06
ROTATION_SIGMA_DEG = 2
GRAVITY_SIGMA_DEG = 1

SECTION_HEIGHTS_M = (0.3, 1.0, 1.3)
DOWN = np.array([0, 0, -1])


@dataclass(frozen=True)
class Pose:
    position: np.ndarray
    # Its rows are the image's axes: right, down and forward.
    camera_from_world: np.ndarray


def normalise_vectors(vectors: np.ndarray) -> np.ndarray:
    return vectors / np.linalg.norm(vectors, axis=-1, keepdims=True)


def create_random_rotation(random: np.random.Generator, sigma_deg: float) -> np.ndarray:
    return cv2.Rodrigues(random.normal(0, np.radians(sigma_deg), 3))[0]


def create_pose(scene: Scene, bearing: float, random: np.random.Generator) -> Pose:
    ring_radius_m = BARK_DISTANCE_M + scene.trunk.radius_m
    position = ring_radius_m * np.array([np.sin(bearing), np.cos(bearing), 0])
    position[2] = CAMERA_HEIGHT_M - scene.get_clearance(position)
    position += random.normal(0, POSITION_SIGMA_M, 3)
    forward = normalise_vectors(scene.trunk.get_axis_point(AIM_HEIGHT_M) - position)
    right = normalise_vectors(np.cross(DOWN, forward))
    axes = np.array([right, np.cross(forward, right), forward])
    rotation = create_random_rotation(random, ROTATION_SIGMA_DEG) @ axes
    return Pose(position.astype(np.float32), rotation.astype(np.float32))


def create_camera_rays(width_px: int) -> np.ndarray:
    """Returns the unit ray through the centre of each pixel, in the camera's frame."""
    x, y = np.meshgrid(
        *(
            (np.arange(size_px) + 0.5 - size_px / 2) / (FOCAL_LENGTH_PER_WIDTH * width_px)
            for size_px in (width_px, round(width_px * ASPECT_RATIO))
        )
    )
    distortion = 1 + RADIAL_DISTORTION * (x**2 + y**2)
    rays = np.dstack([x * distortion, y * distortion, np.ones_like(x)])
    return normalise_vectors(rays).astype(np.float32)


def render_photo(
    scene: Scene, pose: Pose, camera_rays: np.ndarray, random: np.random.Generator
) -> np.ndarray:
    colors = scene.trace_rays(pose.position, camera_rays @ pose.camera_from_world)
    exposed = cv2.GaussianBlur(colors, (0, 0), BLUR_SIGMA_PX) * random.normal(1, EXPOSURE_SIGMA)
    noise = SENSOR_NOISE_LEVELS * random.standard_normal(colors.shape, dtype=np.float32)
    return cv2.cvtColor(np.clip(exposed + noise, 0, 255).astype(np.uint8), cv2.COLOR_RGB2BGR)


def measure_gravity(pose: Pose, random: np.random.Generator) -> list[float]:
    sensor_error = create_random_rotation(random, GRAVITY_SIGMA_DEG)
    return (sensor_error @ pose.camera_from_world @ DOWN).tolist()


def measure_trunk(scene: Scene, first_pose: Pose) -> dict[str, object]:
    trunk, position = scene.trunk, first_pose.position
    hull = cv2.convexHull(trunk.compute_outline(BREAST_HEIGHT_M).astype(np.float32))
    level_ray = normalise_vectors(trunk.get_axis_point(position[2]) - position)
    return {
        "girthM": cv2.arcLength(hull, closed=True),
        "distanceM": float(trunk.intersect_rays(position, level_ray[None])[0]),
        "sections": [
            {"heightM": height_m, "outline": trunk.compute_outline(height_m).tolist()}
            for height_m in SECTION_HEIGHTS_M
        ],
    }


def write_photo_set(
    output_directory: Path, seed: int, photo_count: int, width_px: int, arc_deg: float
) -> None:
    """Starts north of the trunk and goes clockwise for `arc_deg`."""
    random = np.random.default_rng(seed)
    scene = Scene(random)
    camera_rays = create_camera_rays(width_px)
    bearings = np.linspace(0, np.radians(arc_deg), photo_count, endpoint=False)
    poses = [create_pose(scene, bearing, random) for bearing in bearings]
    output_directory.mkdir(parents=True, exist_ok=True)
    photos = []
    for index, pose in enumerate(poses):
        file_name = f"{index:02}.jpg"
        image = render_photo(scene, pose, camera_rays, random)
        cv2.imwrite(output_directory / file_name, image, [cv2.IMWRITE_JPEG_QUALITY, JPEG_QUALITY])
        photos.append({"fileName": file_name, "gravity": measure_gravity(pose, random)})
    truth = {"photos": photos} | measure_trunk(scene, poses[0])
    (output_directory / "truth.json").write_text(json.dumps(truth))


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--photo-count", type=int, default=36)
    parser.add_argument("--width-px", type=int, default=960)
    parser.add_argument("--arc-deg", type=float, default=360)
    write_photo_set(**vars(parser.parse_args()))
