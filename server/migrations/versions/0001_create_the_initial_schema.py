"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_digest", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_digest", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("units", sa.Text(), nullable=False),
        sa.Column("default_wind_speed", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_auth_sessions_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_owner_id"), "auth_sessions", ["owner_id"], unique=False)
    op.create_table(
        "changes",
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("op", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_changes_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("record_id", "owner_id", "table_name", name=op.f("pk_changes")),
    )
    op.create_index(
        op.f("ix_changes_owner_id_changed_at"), "changes", ["owner_id", "changed_at"], unique=True
    )
    op.create_table(
        "file_references",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_file_references_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "key", "record_id", name=op.f("pk_file_references")),
    )
    op.create_index(
        op.f("ix_file_references_record_id"), "file_references", ["record_id"], unique=False
    )
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("time_limit_s", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("dispatch_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_jobs_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
        sa.UniqueConstraint(
            "owner_id", "kind", "record_id", name=op.f("uq_jobs_owner_id_kind_record_id")
        ),
    )
    op.create_index(op.f("ix_jobs_dispatch_at"), "jobs", ["dispatch_at"], unique=False)
    op.create_table(
        "reset_codes",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_reset_codes_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", name=op.f("pk_reset_codes")),
    )
    op.create_table(
        "stored_files",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("md5", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_stored_files_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "key", name=op.f("pk_stored_files")),
    )
    op.create_table(
        "trees",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tag", sa.Text(), nullable=False),
        sa.Column("normalised_tag", sa.Text(), nullable=False),
        sa.Column("species_name", sa.Text(), nullable=False),
        sa.Column("taxon_id", sa.Integer(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("site_name", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("latest_safety_factor", sa.Double(), nullable=True),
        sa.Column("last_assessed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_trees_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_trees")),
        sa.UniqueConstraint(
            "normalised_tag",
            "owner_id",
            deferrable=True,
            initially="DEFERRED",
            name=op.f("uq_trees_normalised_tag_owner_id"),
        ),
    )
    op.create_table(
        "assessments",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tree_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("height_m", sa.Double(), nullable=True),
        sa.Column("crown_base_m", sa.Double(), nullable=True),
        sa.Column("crown_width_x_m", sa.Double(), nullable=True),
        sa.Column("crown_width_y_m", sa.Double(), nullable=True),
        sa.Column("dbh_cm", sa.Double(), nullable=True),
        sa.Column("wind_speed", sa.Double(), nullable=False),
        sa.Column("exposure", sa.Text(), nullable=False),
        sa.Column("drag_coeff", sa.Double(), nullable=False),
        sa.Column("wood_strength_mpa", sa.Double(), nullable=False),
        sa.Column("scan_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("safety_factor", sa.Double(), nullable=True),
        sa.Column("governing_section_id", sa.Uuid(), nullable=True),
        sa.Column("warnings", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finalised_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id", "tree_id"],
            ["trees.owner_id", "trees.id"],
            name=op.f("fk_assessments_trees"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_assessments_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_assessments")),
        sa.UniqueConstraint(
            "tree_id", "owner_id", "sequence", name=op.f("uq_assessments_tree_id_owner_id_sequence")
        ),
    )
    op.create_table(
        "cross_sections",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("list_index", sa.Integer(), nullable=False),
        sa.Column("height_m", sa.Double(), nullable=False),
        sa.Column("outline", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("decay_polygons", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("tomography_file_key", sa.Text(), nullable=True),
        sa.Column("area_m2", sa.Double(), nullable=True),
        sa.Column("section_modulus_m3", sa.Double(), nullable=True),
        sa.Column("safety_factor", sa.Double(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id", "assessment_id"],
            ["assessments.owner_id", "assessments.id"],
            name=op.f("fk_cross_sections_assessments"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_cross_sections_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "assessment_id", "id", name=op.f("pk_cross_sections")),
    )
    op.create_table(
        "measurements",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("list_index", sa.Integer(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id", "assessment_id"],
            ["assessments.owner_id", "assessments.id"],
            name=op.f("fk_measurements_assessments"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_measurements_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "assessment_id", "id", name=op.f("pk_measurements")),
    )
    op.create_table(
        "scans",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("method", sa.Text(), nullable=False),
        sa.Column("file_key", sa.Text(), nullable=False),
        sa.Column("point_count", sa.Integer(), nullable=False),
        sa.Column("upload_state", sa.Text(), nullable=False),
        sa.Column("job", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id", "assessment_id"],
            ["assessments.owner_id", "assessments.id"],
            name=op.f("fk_scans_assessments"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_scans_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_scans")),
    )
    op.create_index(op.f("ix_scans_assessment_id"), "scans", ["assessment_id"], unique=False)
    op.create_index(op.f("ix_scans_file_key"), "scans", ["file_key"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_scans_file_key"), table_name="scans")
    op.drop_index(op.f("ix_scans_assessment_id"), table_name="scans")
    op.drop_table("scans")
    op.drop_table("measurements")
    op.drop_table("cross_sections")
    op.drop_table("assessments")
    op.drop_table("trees")
    op.drop_table("stored_files")
    op.drop_table("reset_codes")
    op.drop_index(op.f("ix_jobs_dispatch_at"), table_name="jobs")
    op.drop_table("jobs")
    op.drop_index(op.f("ix_file_references_record_id"), table_name="file_references")
    op.drop_table("file_references")
    op.drop_index(op.f("ix_changes_owner_id_changed_at"), table_name="changes")
    op.drop_table("changes")
    op.drop_index(op.f("ix_auth_sessions_owner_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("rate_limit_counters")
