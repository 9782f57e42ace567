CREATE TABLE content_packs (
    version integer PRIMARY KEY CHECK (version > 0),
    -- json keeps the text as published; jsonb would reorder the keys.
    body json NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

-- Clients and CDNs cache a pack by its version, so a version must never get other content.
CREATE FUNCTION reject_content_pack_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% on content_packs is not allowed: rows are immutable', TG_OP
        USING HINT = 'Publish the content under a new version.';
END;
$$;

CREATE TRIGGER content_packs_immutable
    BEFORE UPDATE OR DELETE OR TRUNCATE ON content_packs
    FOR EACH STATEMENT EXECUTE FUNCTION reject_content_pack_change();
