import path from 'node:path';
import {CORE_ITEM_COUNT} from 'core/build';
import {LANES, ROLES, TALENT_TIERS} from 'core/content';
import {
    createEnumParser,
    createIntegerParser,
    createListParser,
    createNumberParser,
    createOptionalParser,
    createReferenceParser,
    parseBoolean,
    parseCamelCaseId,
    parseId,
    parseText,
} from './cellParsers';
import {readRecipeTables} from './readRecipeTables';
import {readTable} from './readTable';

const DAMAGE_TYPES = ['physical', 'magic', 'mixed'];
const REPLACEABLE_CATEGORIES = ['attack', 'magic', 'defense'];
const ITEM_CATEGORIES = [...REPLACEABLE_CATEGORIES, 'movement', 'jungle', 'roam'];
const ITEM_TAGS = ['antiHeal', 'percentPenetration', 'flatPenetration', 'crit', 'attackSpeed', 'cooldown', 'mana'];
const SLOT_NUMBERS = [1, 2, 3, 4, 5, 6];

const REASON_COLUMNS = {reason_english: parseText, reason_indonesian: parseText};
const SUMMARY_COLUMNS = {id: parseId, name: parseText, summary_english: parseText, summary_indonesian: parseText};

/** Reads the tables that define ids. */
function readDefinitionTables(readRows) {
    const parseItemTags = createListParser(createEnumParser(ITEM_TAGS));
    const heroTags = readRows('hero-tags.csv', ['id'], {
        id: parseCamelCaseId,
        excluded_damage_type: createOptionalParser(createEnumParser(DAMAGE_TYPES)),
        description: parseText,
    });
    const heroes = readRows('heroes.csv', ['id'], {
        id: parseId,
        name: parseText,
        aliases: createListParser(parseText),
        roles: createListParser(createEnumParser(ROLES), {minLength: 1}),
        lanes: createListParser(createEnumParser(LANES), {minLength: 1}),
        damage_type: createEnumParser(DAMAGE_TYPES),
        tags: createListParser(createReferenceParser(heroTags, 'hero-tags.csv')),
        excluded_item_tags: parseItemTags,
    });

    return {
        heroTags,
        heroes,
        items: readRows('items.csv', ['id'], {
            id: parseId,
            name: parseText,
            category: createEnumParser(ITEM_CATEGORIES),
            tags: parseItemTags,
            unique_passive: createOptionalParser(parseId),
            excluded_item_tags: parseItemTags,
            required_role: createOptionalParser(createEnumParser(ROLES)),
            allowed_hero_ids: createListParser(createReferenceParser(heroes, 'heroes.csv')),
        }),
        emblems: readRows('emblems.csv', ['id'], SUMMARY_COLUMNS),
        talents: readRows('talents.csv', ['id'], {
            ...SUMMARY_COLUMNS,
            tier: createIntegerParser(1, TALENT_TIERS.length),
        }),
        spells: readRows('spells.csv', ['id'], SUMMARY_COLUMNS),
        archetypes: readRows('archetypes.csv', ['id'], {id: parseCamelCaseId, description: parseText}),
    };
}

function readBuildTables(readRows, {heroes, items, archetypes}) {
    const parseHeroId = createReferenceParser(heroes, 'heroes.csv');
    const parseItemId = createReferenceParser(items, 'items.csv');
    const parseArchetype = createReferenceParser(archetypes, 'archetypes.csv');
    const buildRows = readRows('builds.csv', ['hero_id', 'lane'], {
        hero_id: parseHeroId,
        lane: createEnumParser(LANES),
        archetype: parseArchetype,
        blessing_id: createOptionalParser(parseItemId),
        ...Object.fromEntries(SLOT_NUMBERS.map((slotNumber) => [`item_${slotNumber}`, parseItemId])),
    });

    return {
        builds: buildRows.map((row) => ({...row, itemIds: SLOT_NUMBERS.map((slotNumber) => row[`item${slotNumber}`])})),
        itemReasons: readRows('item-reasons.csv', ['item_id', 'archetypes'], {
            item_id: parseItemId,
            archetypes: createListParser(parseArchetype),
            ...REASON_COLUMNS,
        }),
        signatureReasons: readRows('signature-reasons.csv', ['hero_id', 'item_id'], {
            hero_id: parseHeroId,
            item_id: parseItemId,
            ...REASON_COLUMNS,
        }),
    };
}

function readCounterTables(readRows, {heroTags, items, archetypes}) {
    const counterColumns = {
        enemy_tag: createReferenceParser(heroTags, 'hero-tags.csv'),
        item_id: createReferenceParser(items, 'items.csv'),
    };

    return {
        counterRules: readRows('counter-rules.csv', ['enemy_tag', 'item_id', 'replaces_category', 'archetypes'], {
            ...counterColumns,
            replaces_category: createOptionalParser(createEnumParser(REPLACEABLE_CATEGORIES)),
            is_advisory: parseBoolean,
            buy_position: createOptionalParser(createIntegerParser(CORE_ITEM_COUNT + 1, SLOT_NUMBERS.length)),
            weight: createNumberParser(0, 1),
            archetypes: createListParser(createReferenceParser(archetypes, 'archetypes.csv'), {minLength: 1}),
        }),
        counterReasons: readRows('counter-reasons.csv', ['enemy_tag', 'item_id'], {
            ...counterColumns,
            ...REASON_COLUMNS,
        }),
    };
}

function readEditorialSynergies(readRows, {heroes}) {
    const parseHeroId = createReferenceParser(heroes, 'heroes.csv');

    return readRows('editorial-synergies.csv', ['hero_id', 'ally_id'], {hero_id: parseHeroId, ally_id: parseHeroId});
}

/**
 * Reads the tables that a maintainer edits. Each cell is typed and each reference resolves.
 *
 * @param {string} contentDirectory
 * @throws {ContentError}
 */
export function readCuratedTables(contentDirectory) {
    const readRows = (fileName, keyColumns, columns) =>
        readTable(path.join(contentDirectory, fileName), {columns, keyColumns});
    const definitions = readDefinitionTables(readRows);

    return {
        ...definitions,
        ...readRecipeTables(contentDirectory, definitions),
        editorialSynergies: readEditorialSynergies(readRows, definitions),
        ...readBuildTables(readRows, definitions),
        ...readCounterTables(readRows, definitions),
    };
}
