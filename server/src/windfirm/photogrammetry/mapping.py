"""Finds the lens and the pose of each photo with COLMAP's incremental mapper."""

from collections.abc import Sequence
from itertools import count

import pycolmap

from windfirm.jobs.progress import ReportProgress, scale_progress, track_progress
from windfirm.photogrammetry.features import (
    Features,
    detect_features,
    list_neighbour_pairs,
    match_descriptors,
)
from windfirm.photogrammetry.photos import Photo
from windfirm.photogrammetry.view import View

# The mapper refines this focal length of a phone's main camera, given per long side of the image.
INITIAL_FOCAL_LENGTH_FACTOR = 0.8
# COLMAP puts the centre of the first pixel at (0.5, 0.5), and OpenCV at (0, 0).
PIXEL_CENTER_OFFSET = 0.5
RANDOM_SEED = 0

# By default the mapper adjusts the whole model after nearly every photo. A ring needs far less.
MAPPER_OPTIONS = {
    "ba_global_frames_ratio": 1.6,
    "ba_global_points_ratio": 1.6,
    "ba_global_max_refinements": 2,
    "ba_global_function_tolerance": 1e-5,
    "ba_local_max_refinements": 1,
    "ba_local_max_num_iterations": 8,
    "ba_local_function_tolerance": 1e-3,
    "extract_colors": False,
    "random_seed": RANDOM_SEED,
}

pycolmap.logging.minloglevel = int(pycolmap.logging.FATAL)


def register_photos(photos: Sequence[Photo], report_progress: ReportProgress) -> list[View]:
    """Returns, in order, the views of the largest group of photos that match each other."""
    features = [
        detect_features(photo.image)
        for photo in track_progress(photos, scale_progress(report_progress, 0, 0.45))
    ]
    # In memory, so that a killed worker leaves nothing of the photos on disk.
    with pycolmap.Database.open(":memory:") as database:
        _write_images(database, photos, features)
        pairs = list_neighbour_pairs([photo_features.descriptors for photo_features in features])
        for pair in track_progress(pairs, scale_progress(report_progress, 0.45, 0.65)):
            _write_matches(database, features, pair)
        models = _run_mapper(database, scale_progress(report_progress, 0.65, 1))
    if not models:
        return []
    model = max(models, key=lambda model: model.num_reg_images())
    return [
        _create_view(model.image(index), photos[index]) for index in sorted(model.reg_image_ids())
    ]


def _write_images(
    database: pycolmap.Database, photos: Sequence[Photo], features: Sequence[Features]
) -> None:
    """Photos of one size share a camera. An image's id is the index of its photo."""
    sizes = dict.fromkeys(photo.image.shape[:2] for photo in photos)
    camera_ids = {size: database.write_camera(_create_camera(*size)) for size in sizes}
    for index, photo in enumerate(photos):
        camera_id = camera_ids[photo.image.shape[:2]]
        image = pycolmap.Image(name=str(index), camera_id=camera_id, image_id=index)
        database.write_image(image, use_image_id=True)
        database.write_keypoints(index, features[index].points + PIXEL_CENTER_OFFSET)


def _create_camera(height: int, width: int) -> pycolmap.Camera:
    focal_length = INITIAL_FOCAL_LENGTH_FACTOR * max(height, width)
    parameters = [focal_length, width / 2, height / 2, 0]
    return pycolmap.Camera(model="SIMPLE_RADIAL", width=width, height=height, params=parameters)


def _write_matches(
    database: pycolmap.Database, features: Sequence[Features], pair: tuple[int, int]
) -> None:
    first, second = (features[index] for index in pair)
    cameras = [database.read_camera(database.read_image(index).camera_id) for index in pair]
    options = pycolmap.TwoViewGeometryOptions()
    options.ransac.random_seed = RANDOM_SEED
    geometry = pycolmap.estimate_two_view_geometry(
        camera1=cameras[0],
        points1=first.points + PIXEL_CENTER_OFFSET,
        camera2=cameras[1],
        points2=second.points + PIXEL_CENTER_OFFSET,
        matches=match_descriptors(first.descriptors, second.descriptors),
        options=options,
    )
    database.write_two_view_geometry(*pair, geometry)


def _run_mapper(
    database: pycolmap.Database, report_progress: ReportProgress
) -> list[pycolmap.Reconstruction]:
    manager = pycolmap.ReconstructionManager()
    options = pycolmap.IncrementalPipelineOptions(MAPPER_OPTIONS)
    pipeline = pycolmap.IncrementalPipeline(options, database, manager)
    photo_count, registration_counter = database.num_images(), count(1)
    pipeline.add_callback(
        pycolmap.IncrementalPipelineCallback.NEXT_IMAGE_REG_CALLBACK,
        lambda: report_progress(min(1, next(registration_counter) / photo_count)),
    )
    pipeline.run()
    return [manager.get(index) for index in range(manager.size())]


def _create_view(image: pycolmap.Image, photo: Photo) -> View:
    assert image.camera is not None
    camera_matrix = image.camera.calibration_matrix()
    camera_matrix[:2, 2] -= PIXEL_CENTER_OFFSET
    return View(
        photo=photo,
        photo_index=image.image_id,
        camera_matrix=camera_matrix,
        radial_distortion=image.camera.params[-1],
        rotation=image.cam_from_world().rotation.matrix(),
        position=image.projection_center(),
    )
