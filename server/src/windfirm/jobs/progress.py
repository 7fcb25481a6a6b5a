from collections.abc import Callable, Iterator, Sequence
from typing import TypeVar

ItemT = TypeVar("ItemT")

# Takes a fraction from 0 to 1. It raises to stop a job that has been cancelled.
ReportProgress = Callable[[float], None]


def scale_progress(report_progress: ReportProgress, start: float, end: float) -> ReportProgress:
    """Returns the callback for a stage that takes the whole job from `start` to `end`."""
    return lambda progress: report_progress(start + progress * (end - start))


def track_progress(items: Sequence[ItemT], report_progress: ReportProgress) -> Iterator[ItemT]:
    """Yields `items`, reporting the finished fraction after each."""
    for finished_count, item in enumerate(items, start=1):
        yield item
        report_progress(finished_count / len(items))
