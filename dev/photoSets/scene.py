"""A lobed, leaning trunk on a slope, inside a hedge. Metres, Z-up, origin at the trunk base."""

import cv2
import numpy as np

BREAST_HEIGHT_M = 1.3
TAPER_PER_M = 0.03
FLARE_FRACTION = 0.35
FLARE_HEIGHT_M = 0.25
OVAL_FRACTION = 0.06
LOBE_FRACTION = 0.08
# No bark lies farther from the axis than this multiple of the mean radius.
BOUNDING_RADIUS_FACTOR = 1.8
OUTLINE_VERTEX_COUNT = 360

SLOPE_DEG = 12
HEDGE_RADIUS_M = 9
HEDGE_HEIGHT_M = 2.5

TEXTURE_SIZE_PX = 2048
TEXTURE_OCTAVE_SIZES_PX = (16, 32, 64, 128, 256, 512, 1024)
BARK_TEXTURE_HEIGHT_M = 5
GROUND_TEXTURE_WIDTH_M = 10
TEXTURE_CONTRAST = 0.2
SKY_COLOR = (205, 220, 240)
HEDGE_COLOR = (60, 95, 50)
GROUND_COLOR = (115, 120, 75)
BARK_COLOR = (135, 115, 95)

MARCH_STEP_COUNT = 300
MARCH_STEP_FACTOR = 0.7
HIT_TOLERANCE_M = 0.0001


class Trunk:
    """Its own frame has the stem's axis as z."""

    def __init__(self, random: np.random.Generator) -> None:
        self.radius_m = random.uniform(0.2, 0.45)
        self.lobe_count = int(random.integers(3, 7))
        self.lobe_phase = random.uniform(0, 2 * np.pi)
        lean_vector = np.append(random.uniform(-0.1, 0.1, 2), 0)
        self.world_from_trunk = cv2.Rodrigues(lean_vector)[0].astype(np.float32)

    def compute_radii(self, angles: np.ndarray, lengths_m: np.ndarray) -> np.ndarray:
        taper = 1 - TAPER_PER_M * (lengths_m - BREAST_HEIGHT_M)
        flare = FLARE_FRACTION * np.exp(-np.maximum(lengths_m, 0) / FLARE_HEIGHT_M)
        lobes = LOBE_FRACTION * np.cos(self.lobe_count * angles + self.lobe_phase)
        return self.radius_m * (taper + flare) * (1 + OVAL_FRACTION * np.cos(2 * angles) + lobes)

    def compute_outline(self, height_m: float) -> np.ndarray:
        """Returns the section square to the axis, where the axis is `height_m` above the base."""
        angles = np.linspace(0, 2 * np.pi, OUTLINE_VERTEX_COUNT, endpoint=False)
        radii_m = self.compute_radii(angles, height_m / self.world_from_trunk[2, 2])
        return np.column_stack([radii_m * np.cos(angles), radii_m * np.sin(angles)])

    def get_axis_point(self, height_m: float) -> np.ndarray:
        return self.world_from_trunk[:, 2] * height_m / self.world_from_trunk[2, 2]

    def intersect_rays(self, origin: np.ndarray, rays: np.ndarray) -> np.ndarray:
        """Returns the distance to the bark along each unit ray, or infinity, by ray marching."""
        origin, rays = origin @ self.world_from_trunk, rays @ self.world_from_trunk
        entries_m, _ = intersect_cylinder(origin, rays, BOUNDING_RADIUS_FACTOR * self.radius_m)
        hits_m = np.full(len(rays), np.inf, dtype=np.float32)
        indices = np.flatnonzero(entries_m > 0)
        distances_m = entries_m[indices]
        for _ in range(MARCH_STEP_COUNT):
            x, y, z = (origin[axis] + distances_m * rays[indices, axis] for axis in range(3))
            gaps_m = np.sqrt(x * x + y * y) - self.compute_radii(np.arctan2(y, x), z)
            is_hit = gaps_m < HIT_TOLERANCE_M
            hits_m[indices[is_hit]] = distances_m[is_hit]
            is_active = ~is_hit & (gaps_m < self.radius_m)
            indices = indices[is_active]
            distances_m = (distances_m + MARCH_STEP_FACTOR * gaps_m)[is_active]
        return hits_m


class Scene:
    def __init__(self, random: np.random.Generator) -> None:
        self.trunk = Trunk(random)
        uphill_angle = random.uniform(0, 2 * np.pi)
        uphill = np.array([np.cos(uphill_angle), np.sin(uphill_angle)])
        self.ground_gradient = (np.tan(np.radians(SLOPE_DEG)) * uphill).astype(np.float32)
        self.bark_texture = create_texture(random)
        self.ground_texture = create_texture(random)
        self.hedge_texture = create_texture(random)

    def get_clearance(self, positions: np.ndarray) -> np.ndarray:
        """Returns the height above the ground."""
        return positions[..., 2] - positions[..., :2] @ self.ground_gradient

    def trace_rays(self, origin: np.ndarray, rays: np.ndarray) -> np.ndarray:
        """Returns the RGB color seen along each of an image of unit rays."""
        _, hedge_m = intersect_cylinder(origin, rays, HEDGE_RADIUS_M)
        descents = np.maximum(-self.get_clearance(rays), np.finfo(np.float32).eps)
        ground_m = self.get_clearance(origin) / descents
        bark_m = self.trunk.intersect_rays(origin, rays.reshape(-1, 3)).reshape(hedge_m.shape)
        distances_m = np.minimum.reduce([bark_m, ground_m, hedge_m])
        hits = origin + distances_m[..., None] * rays
        is_hedge = self.get_clearance(hits) < HEDGE_HEIGHT_M
        masks = [distances_m == bark_m, distances_m == ground_m, is_hedge]
        shades = [self.shade_bark(hits), self.shade_ground(hits), self.shade_hedge(hits)]
        palette = np.array([BARK_COLOR, GROUND_COLOR, HEDGE_COLOR, SKY_COLOR], dtype=np.float32)
        return palette[np.select(masks, [0, 1, 2], 3)] * np.select(masks, shades, 1)[..., None]

    def shade_bark(self, hits: np.ndarray) -> np.ndarray:
        x, y, z = np.moveaxis(hits @ self.trunk.world_from_trunk, -1, 0)
        angles = np.arctan2(y, x)
        sunlight = 0.8 + 0.25 * np.cos(angles)
        return sunlight * sample_texture(
            self.bark_texture, angles / (2 * np.pi), z / BARK_TEXTURE_HEIGHT_M
        )

    def shade_ground(self, hits: np.ndarray) -> np.ndarray:
        u, v, _ = np.moveaxis(hits / GROUND_TEXTURE_WIDTH_M, -1, 0)
        return sample_texture(self.ground_texture, u, v)

    def shade_hedge(self, hits: np.ndarray) -> np.ndarray:
        x, y, z = np.moveaxis(hits / HEDGE_RADIUS_M, -1, 0)
        return sample_texture(self.hedge_texture, np.arctan2(y, x) / (2 * np.pi), z / (2 * np.pi))


def intersect_cylinder(
    origin: np.ndarray, rays: np.ndarray, radius_m: float
) -> tuple[np.ndarray, np.ndarray]:
    """Returns the distances at which rays enter and leave a cylinder round z, or NaN."""
    squared_lengths = rays[..., 0] ** 2 + rays[..., 1] ** 2
    nearest_m = -(rays[..., :2] @ origin[:2]) / squared_lengths
    discriminants = nearest_m**2 - (origin[:2] @ origin[:2] - radius_m**2) / squared_lengths
    half_chords_m = np.sqrt(np.where(discriminants < 0, np.nan, discriminants))
    return nearest_m - half_chords_m, nearest_m + half_chords_m


def create_texture(random: np.random.Generator) -> np.ndarray:
    """Returns fractal noise with a mean brightness of 1."""
    noise = sum(
        cv2.resize(
            random.standard_normal((size_px, size_px), dtype=np.float32),
            (TEXTURE_SIZE_PX, TEXTURE_SIZE_PX),
            interpolation=cv2.INTER_CUBIC,
        )
        for size_px in TEXTURE_OCTAVE_SIZES_PX
    )
    return 1 + TEXTURE_CONTRAST * noise / np.std(noise)


def sample_texture(texture: np.ndarray, u: np.ndarray, v: np.ndarray) -> np.ndarray:
    """The texture repeats at every whole `u` and `v`."""
    columns, rows = ((values - np.floor(values)) * (TEXTURE_SIZE_PX - 1) for values in (u, v))
    return cv2.remap(texture, columns, rows, cv2.INTER_LINEAR)
