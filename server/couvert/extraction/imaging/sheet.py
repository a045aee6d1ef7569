"""Finds the sheet of paper in a photo and corrects its perspective."""

import math
from collections.abc import Iterator

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from couvert.extraction.imaging.filters import (
    WHITE,
    apply_morphology,
    convert_to_gray,
    get_reduction_for_area,
    reduce_image,
)

Corners = NDArray[np.float32]

# The sizes below are pixels of an overview with this area.
_OVERVIEW_PIXELS = 250_000
_EDGE_SEARCH_RADIUS = 8
_MAX_EDGE_DEVIATION = 2.5
_INSET = 1.2

_MIN_SHEET_SHARE = 0.12
_MAX_OUTSIDE_PRINT_SHARE = 0.004
_MIN_PRINT_CONTRAST = 40
_MAX_CORNER_DEVIATION_DEGREES = 25
_EDGE_SAMPLE_COUNT = 40
_MIN_EDGE_CONTRAST = 5
_MIN_STRAIGHT_SHARE = 0.7

# A phone's main camera has about this focal length, relative to the diagonal of its picture.
_FOCAL_LENGTH = 0.65
_A4_RATIO = math.sqrt(2)
_A4_RATIO_TOLERANCE = 0.07


def find_sheet(photo: MatLike) -> Corners | None:
    """Return the corners, clockwise from the top left, of the sheet in `photo`.

    Returns None unless four straight edges are visible and enclose all the print.
    """
    reduction = get_reduction_for_area(photo, _OVERVIEW_PIXELS)
    overview = reduce_image(photo, reduction)
    without_print = apply_morphology(overview, cv2.MORPH_CLOSE, 5, 5)
    for outline in _iterate_quadrilaterals(overview):
        corners = _fit_edges(without_print, outline)
        if corners is not None and _encloses_print(corners, convert_to_gray(overview)):
            return (corners + np.float32(0.5)) * np.float32(reduction)
    return None


def cut_out_sheet(photo: MatLike, corners: Corners) -> tuple[MatLike, MatLike]:
    """Return the rectangular sheet, and the matrix that maps points of `photo` onto it."""
    ratio = _estimate_aspect_ratio(corners, photo.shape[1::-1])
    height = math.sqrt(cv2.contourArea(corners) * ratio)
    size = (round(height / ratio), round(height))
    matrix = cv2.getPerspectiveTransform(corners, _create_rectangle(*size))
    sheet = cv2.warpPerspective(
        photo, matrix, size, flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE
    )
    return sheet, matrix


def _iterate_quadrilaterals(overview: MatLike) -> Iterator[Corners]:
    """Yield the large, nearly rectangular outlines of `overview`, largest first."""
    without_print = cv2.GaussianBlur(apply_morphology(overview, cv2.MORPH_CLOSE, 9, 9), (5, 5), 0)
    hulls: list[MatLike] = []
    # The low thresholds find a sheet on a light table, the high ones a sheet on wood grain.
    for thresholds in ((8, 24), (20, 70), (50, 120)):
        edges = apply_morphology(cv2.Canny(without_print, *thresholds), cv2.MORPH_DILATE, 3, 3)
        contours, _ = cv2.findContours(edges, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)
        hulls += map(cv2.convexHull, contours)
    for hull in sorted(hulls, key=cv2.contourArea, reverse=True):
        if cv2.contourArea(hull) < _MIN_SHEET_SHARE * math.prod(overview.shape[:2]):
            return
        tolerance = 0.02 * cv2.arcLength(hull, closed=True)
        corners = cv2.approxPolyDP(hull, tolerance, closed=True).reshape(-1, 2)
        if _is_nearly_rectangular(corners):
            yield np.roll(corners, -corners.sum(axis=1).argmin(), axis=0).astype(np.float32)


def _is_nearly_rectangular(corners: MatLike) -> bool:
    """Return whether `corners` outline a whole sheet, not one that a diagonal shadow cuts."""
    sides = np.diff(corners, axis=0, append=corners[:1])
    directions = np.degrees(np.arctan2(sides[:, 1], sides[:, 0]))
    turns = np.diff(directions, append=directions[0]) % 360
    return len(corners) == 4 and bool(np.abs(turns - 90).max() <= _MAX_CORNER_DEVIATION_DEGREES)


def _fit_edges(overview: MatLike, outline: Corners) -> Corners | None:
    """Return the corners of the straight edges near `outline`, or None if one is uncertain."""
    lines = []
    for start, end in zip(outline, np.roll(outline, -1, axis=0), strict=True):
        line = _fit_edge(overview, start, end)
        if line is None:
            return None
        lines.append(line)
    intersections = np.cross(np.roll(lines, 1, axis=0), lines)
    return np.asarray(intersections[:, :2] / intersections[:, 2:], np.float32)


def _fit_edge(overview: MatLike, start: Corners, end: Corners) -> NDArray[np.float32] | None:
    """Return a, b and c of the line ax + by + c = 0 that runs just inside the paper's edge."""
    direction = (end - start) / np.linalg.norm(end - start)
    inward = np.array([-direction[1], direction[0]])
    offsets = np.arange(-_EDGE_SEARCH_RADIUS, _EDGE_SEARCH_RADIUS, 0.5)
    anchors = np.linspace(start, end, _EDGE_SAMPLE_COUNT + 4)[2:-2]
    grid = (anchors[:, None] + offsets[:, None] * inward).astype(np.float32)
    profiles = cv2.remap(
        overview, grid[..., 0], grid[..., 1], cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE
    ).astype(np.float32)
    steps = np.atleast_3d(np.abs(profiles[:, 4:] - profiles[:, :-4])).max(axis=2)
    points = anchors + offsets[steps.argmax(axis=1) + 2, None] * inward
    dx, dy, x, y = cv2.fitLine(points.astype(np.float32), cv2.DIST_L1, 0, 0.01, 0.01).ravel()
    normal = np.array([-dy, dx]) * np.sign(direction @ (dx, dy))
    is_on_line = np.abs((points - (x, y)) @ normal) <= _MAX_EDGE_DEVIATION
    if np.mean(is_on_line & (steps.max(axis=1) >= _MIN_EDGE_CONTRAST)) < _MIN_STRAIGHT_SHARE:
        return None
    return np.array([*normal, -normal @ (x, y) - _INSET], np.float32)


def _encloses_print(corners: Corners, overview: MatLike) -> bool:
    """Return whether `corners` enclose the print. Those of a shaded box or a shadow do not."""
    contrast = apply_morphology(overview, cv2.MORPH_BLACKHAT, 5, 5)
    print_mask = cv2.threshold(contrast, _MIN_PRINT_CONTRAST, WHITE, cv2.THRESH_BINARY)[1]
    outline = np.rint(corners).astype(np.int32)
    # The sheet casts a thin shadow along its edge.
    cv2.polylines(print_mask, [outline], isClosed=True, color=[0], thickness=9)
    print_count = cv2.countNonZero(print_mask)
    outside_count = cv2.countNonZero(cv2.fillConvexPoly(print_mask, outline, [0]))
    return outside_count <= _MAX_OUTSIDE_PRINT_SHARE * print_count


def _estimate_aspect_ratio(corners: Corners, photo_size: tuple[int, ...]) -> float:
    """Return the height of the sheet over its width, without the camera's foreshortening."""
    centered = (corners - np.array(photo_size) / 2) / (_FOCAL_LENGTH * math.hypot(*photo_size))
    matrix = cv2.getPerspectiveTransform(_create_rectangle(1, 1), centered.astype(np.float32))
    width, height = np.linalg.norm(matrix[:, :2], axis=0)
    for a4_ratio in (_A4_RATIO, 1 / _A4_RATIO):
        if math.isclose(height / width, a4_ratio, rel_tol=_A4_RATIO_TOLERANCE):
            return a4_ratio
    return float(height / width)


def _create_rectangle(width: int, height: int) -> Corners:
    return np.array([(0, 0), (width, 0), (width, height), (0, height)], np.float32)
