"""Schemathesis sends valid and invalid requests, generated from the OpenAPI document."""

from datetime import UTC, datetime

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings, strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.support.device import get_error
from tests.support.records import create_id
from windfirm.app import create_unconfigured_app

DOCUMENT = create_unconfigured_app().openapi()
PUBLIC_PATHS = {
    "/auth/register",
    "/auth/login",
    "/auth/password-reset/request",
    "/auth/password-reset/confirm",
    "/health",
    "/taxa",
}
PRIVATE_ROUTES = [
    (method, path)
    for path, operations in DOCUMENT["paths"].items()
    if path not in PUBLIC_PATHS
    for method in operations
]

# Most generated timestamps would be outside the accepted years, and hide everything behind a 422.
accepted_datetimes = strategies.datetimes(timezones=strategies.just(UTC)).filter(
    lambda timestamp: 1900 <= timestamp.year < 9000
)
schemathesis.openapi.format("date-time", accepted_datetimes.map(datetime.isoformat))
config = schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_dict(DOCUMENT, config=config)
seeded_examples = settings(
    max_examples=20, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_a_private_route_needs_a_token(client, method, path):
    assert get_error(client.request(method, path)) == (401, "sessionEnded")


@schema.parametrize()
@seeded_examples
def test_a_generated_request_gets_a_documented_reply_and_no_server_error(case, client, device):
    request = case.as_transport_kwargs(base_url=str(client.base_url))
    response = device.request(
        request["method"],
        request["url"],
        params=request["params"],
        json=request.get("json"),
        content=request.get("data"),
    )
    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])


@given(case=schema["/sync/push"]["POST"].as_strategy())
@seeded_examples
def test_generated_records_under_real_parents_can_be_stored_and_pulled(case, device, tree, draft):
    """Generated ids never agree with each other, so the test above stops short of the database."""
    overrides_by_table = {
        "users": {"id": device.user["id"]},
        "trees": {"tag": create_id()},
        "assessments": {"treeId": tree["id"], "state": "draft"},
        "scans": {"assessmentId": draft["id"]},
    }
    for item in case.body["items"]:
        if item["record"]:
            record = item["record"] | {"id": create_id()} | overrides_by_table[item["table"]]
            device.push_record(record)
    assert device.request_pull().status_code == 200
