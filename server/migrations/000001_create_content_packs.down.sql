DROP TABLE content_packs;
DROP FUNCTION reject_content_pack_change();
