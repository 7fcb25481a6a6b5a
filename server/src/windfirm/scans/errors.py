from windfirm.scans.schemas import ScanFailureReason


class ScanBuildError(Exception):
    """The inputs of a scan's job cannot give a point cloud, so a retry would fail too."""

    def __init__(self, reason: ScanFailureReason, message: str) -> None:
        super().__init__(f"{reason}: {message}")
        self.reason = reason
