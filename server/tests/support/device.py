"""A signed-in API client, as one phone would be."""

import hashlib

from tests.support.records import create_id

PASSWORD = "correct horse"
FILE_CONTENT = b"ply\n" + bytes(range(256)) * 1000


def create_email():
    return f"{create_id()}@example.com"


def register_device(client):
    response = client.post("/auth/register", json={"email": create_email(), "password": PASSWORD})
    return Device(client, response.raise_for_status().json())


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def get_error(response):
    return response.status_code, response.json()["code"]


def get_refusals(response):
    return {refusal["recordId"]: refusal["code"] for refusal in response.json()["refusedRecords"]}


def get_table(record):
    tables_by_field = {
        "email": "users",
        "tag": "trees",
        "treeId": "assessments",
        "fileKey": "scans",
    }
    return next(table for field, table in tables_by_field.items() if field in record)


def create_upsert(record):
    return {
        "id": create_id(),
        "table": get_table(record),
        "recordId": record["id"],
        "op": "upsert",
        "updatedAt": record["updatedAt"],
        "record": record,
    }


def create_deletion(record):
    return create_upsert(record) | {"op": "delete", "record": None}


def compute_digest(content):
    return {"sizeBytes": len(content), "md5": hashlib.md5(content).hexdigest()}


def get_scan_path(scan):
    return f"/scans/{scan['id']}/file"


class Device:
    def __init__(self, client, auth_session):
        self.client = client
        self.token = auth_session["token"]
        self.user = auth_session["user"]
        self.email = self.user["email"]

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}"} | options.pop("headers", {})
        return self.client.request(method, path, headers=headers, **options)

    def push_items(self, *items):
        return self.request("POST", "/sync/push", json={"items": items})

    def push_item(self, item):
        """Returns the result of `item`, which must not be refused."""
        response = self.push_items(item)
        assert response.status_code == 200, response.text
        return response.json()["results"][0]

    def push_record(self, record):
        return self.push_item(create_upsert(record))

    def delete_record(self, record):
        return self.push_item(create_deletion(record))

    def save_record(self, record):
        """Pushes `record` and returns the server's version."""
        return self.push_record(record)["serverRecord"]["record"]

    def request_pull(self, since=None):
        return self.request("GET", "/sync/pull", params={"since": since} if since else {})

    def pull_page(self, since=None):
        return self.request_pull(since).raise_for_status().json()

    def pull_records(self, since=None):
        """Returns the records of one page by id, with None for a tombstone."""
        return {change["recordId"]: change["record"] for change in self.pull_page(since)["changes"]}

    def pull_cursor(self):
        return self.pull_page()["nextSince"]

    def upload_file(self, path, content=FILE_CONTENT, **digest_overrides):
        digest = compute_digest(content) | digest_overrides
        return self.request("PUT", path, params=digest, content=content)

    def download_file(self, path):
        return self.request("GET", path)
