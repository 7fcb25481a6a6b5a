"""Records as the app sends them."""

from uuid import uuid4

SQUARE_OUTLINE = [[-0.3, -0.3], [0.3, -0.3], [0.3, 0.3], [-0.3, 0.3]]


def create_id():
    return str(uuid4())


def format_minute(minute):
    return f"2026-03-12T10:{minute:02}:00.000Z"


def edit_record(record, minute, **changes):
    return record | changes | {"updatedAt": format_minute(minute)}


def create_tree(**overrides):
    tree_id = create_id()
    return {
        "id": tree_id,
        "ownerId": create_id(),
        "tag": f"T-{tree_id}",
        "speciesName": "Common lime",
        "taxonId": 5,
        "lat": 52.6447,
        "lon": -1.1339,
        "siteName": "Abbey Park",
        "notes": "",
        "status": "unassessed",
        "latestSafetyFactor": None,
        "lastAssessedAt": None,
        "createdAt": format_minute(10),
        "updatedAt": format_minute(10),
    } | overrides


def create_measurement(**overrides):
    return {
        "id": create_id(),
        "kind": "height",
        "axis": None,
        "value": 20,
        "uncertainty": 0.3,
        "source": "manual",
        "method": "direct",
        "instrumentName": None,
        "shots": [],
        "measuredAt": format_minute(10),
        "isSelected": True,
        "isCarriedOver": False,
        "isPending": False,
        "note": "",
    } | overrides


def create_cross_section(**overrides):
    return {
        "id": create_id(),
        "heightM": 1,
        "outline": SQUARE_OUTLINE,
        "outlineSource": "drawn",
        "outlineMeasuredAt": format_minute(10),
        "isOutlineCarriedOver": False,
        "extraction": None,
        "barkThicknessCm": 0,
        "decayPolygons": [],
        "decayMeasuredAt": None,
        "isDecayCarriedOver": False,
        "isDecayPositionUnconfirmed": False,
        "tomographyFileKey": None,
        "tomogram": None,
        "areaM2": None,
        "sectionModulusM3": None,
        "safetyFactor": None,
    } | overrides


def create_health(photo_keys=(), **overrides):
    return {
        "vitality": "good",
        "defects": ["cavity"],
        "photos": [
            {"fileKey": key, "caption": "", "takenAt": format_minute(10)} for key in photo_keys
        ],
        "notes": "",
        "recommendedWork": "",
        "nextInspectionOn": "2028-03-12",
        "priority": "none",
        "carriedOverFrom": None,
    } | overrides


def create_draft(tree, **overrides):
    return {
        "id": create_id(),
        "treeId": tree["id"],
        "ownerId": tree["ownerId"],
        "state": "draft",
        "sequence": 1,
        "heightM": 20,
        "crownBaseM": 6,
        "crownWidthXM": 10,
        "crownWidthYM": None,
        "dbhCm": 60,
        "windSpeed": 25,
        "exposure": "open",
        "dragCoeff": 0.25,
        "woodStrengthMPa": 40,
        "woodStrengthBasis": "override",
        "measurements": [create_measurement()],
        "crossSections": [create_cross_section()],
        "scanIds": [],
        "health": create_health(),
        "safetyFactor": None,
        "governingSectionId": None,
        "warnings": [],
        "result": None,
        "crownReduction": None,
        "assessorName": "",
        "createdAt": format_minute(10),
        "updatedAt": format_minute(10),
        "finalisedAt": None,
    } | overrides


def finalise_draft(draft, **overrides):
    section_id = draft["crossSections"][0]["id"]
    final_fields = {
        "state": "final",
        "safetyFactor": 11.4,
        "governingSectionId": section_id,
        "result": create_result(section_id),
        "finalisedAt": draft["updatedAt"],
    }
    return draft | final_fields | overrides


def create_result(section_id):
    section = {
        "id": section_id,
        "heightM": 1,
        "outlineAreaM2": 0.36,
        "areaM2": 0.36,
        "solidSectionModulusM3": 0.036,
        "sectionModulusM3": 0.036,
        "directions": [{"bearingDeg": 0, "sectionModulusM3": 0.036}],
        "decayFraction": 0,
        "strengthLossFraction": 0,
        "thinnestWallCm": None,
        "wallRatio": None,
        "isCavityOpen": False,
        "pieceCount": 1,
        "bendingMomentNm": 126_380,
        "safetyFactor": 11.4,
        "solidSafetyFactor": 11.4,
    }
    return {
        "methodVersion": 1,
        "crownWidthM": 10,
        "crownAreaM2": 109.96,
        "effectiveWindSpeed": 25,
        "windLoadN": 10_532,
        "loadHeightM": 13,
        "bendingMomentNm": 126_380,
        "decayFraction": 0,
        "criticalWindSpeed": 84.4,
        "hurricaneSafetyFactor": 6.66,
        "uncertainty": {
            "heightM": 0.3,
            "crownBaseM": 0.3,
            "crownWidthM": 0.5,
            "sectionSizeFraction": 0.02,
            "minSafetyFactor": 10,
            "maxSafetyFactor": 13,
        },
        "sections": [section],
        "warnings": [{"code": "irregularTrunk", "sectionHeightsM": [1]}],
    }


def create_scan(assessment, **overrides):
    scan_id = create_id()
    return {
        "id": scan_id,
        "assessmentId": assessment["id"],
        "method": "import",
        "fileKey": f"{scan_id}.ply",
        "sourceFileName": "trunk.ply",
        "sourceFileKey": None,
        "photoSet": None,
        "job": None,
        "pointCount": 1000,
        "uploadState": "local",
        "capturedAt": format_minute(10),
        "updatedAt": format_minute(10),
    } | overrides
