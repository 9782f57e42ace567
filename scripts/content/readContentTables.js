import path from 'node:path';
import {LANES, RANK_BANDS, ROLES} from 'core/content';
import {
    createEnumParser,
    createListParser,
    createNumberParser,
    createOptionalParser,
    createReferenceParser,
    parseId,
    parseIsoDate,
    parsePositiveInteger,
    parseText,
} from './cellParsers';
import {ContentError} from './ContentError';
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
        id: parseText,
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
        spells: readRows('spells.csv', ['id'], SUMMARY_COLUMNS),
        archetypes: readRows('archetypes.csv', ['id'], {id: parseText, description: parseText}),
    };
}

function readStatisticsTables(readRows, {heroes}) {
    const parseHeroId = createReferenceParser(heroes, 'heroes.csv');
    const opponentColumns = {hero_id: parseHeroId, opponent_id: parseHeroId};
    const allyColumns = {hero_id: parseHeroId, ally_id: parseHeroId};

    return {
        rates: readRows('rates.csv', ['hero_id', 'rank_band'], {
            hero_id: parseHeroId,
            rank_band: createEnumParser(RANK_BANDS),
            // The minimum rejects a fraction (0.52) entered for a percentage.
            win_rate: createNumberParser(1, 100),
            // The minimum keeps the logarithm in the tier score finite.
            pick_rate: createNumberParser(0.01, 100),
            ban_rate: createNumberParser(0, 100),
        }),
        matchups: readRows('matchups.csv', ['hero_id', 'opponent_id'], {
            ...opponentColumns,
            win_rate_delta: createNumberParser(0, 100),
        }),
        editorialCounters: readRows('editorial-counters.csv', ['hero_id', 'opponent_id'], opponentColumns),
        synergies: readRows('synergies.csv', ['hero_id', 'ally_id'], allyColumns),
        editorialSynergies: readRows('editorial-synergies.csv', ['hero_id', 'ally_id'], allyColumns),
    };
}

function readBuildTables(readRows, {heroes, items, emblems, spells, archetypes}) {
    const parseHeroId = createReferenceParser(heroes, 'heroes.csv');
    const parseItemId = createReferenceParser(items, 'items.csv');
    const parseArchetype = createReferenceParser(archetypes, 'archetypes.csv');
    const buildRows = readRows('builds.csv', ['hero_id', 'lane'], {
        hero_id: parseHeroId,
        lane: createEnumParser(LANES),
        archetype: parseArchetype,
        emblem_id: createReferenceParser(emblems, 'emblems.csv'),
        spell_id: createReferenceParser(spells, 'spells.csv'),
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
        counterRules: readRows('counter-rules.csv', ['enemy_tag', 'item_id', 'replaces_category', 'weight'], {
            ...counterColumns,
            replaces_category: createOptionalParser(createEnumParser(REPLACEABLE_CATEGORIES)),
            weight: createNumberParser(0, 1),
            archetypes: createListParser(createReferenceParser(archetypes, 'archetypes.csv'), {minLength: 1}),
        }),
        counterReasons: readRows('counter-reasons.csv', ['enemy_tag', 'item_id'], {
            ...counterColumns,
            ...REASON_COLUMNS,
        }),
    };
}

function readPackMetadata(readRows, {spells}) {
    const parseSpellId = createReferenceParser(spells, 'spells.csv');
    const [metadata, extraRow] = readRows('pack.csv', ['version'], {
        version: parsePositiveInteger,
        published_at: parseIsoDate,
        statistics_date: parseIsoDate,
        game_patch: parseText,
        jungle_spell_id: parseSpellId,
        default_spell_id: parseSpellId,
    });
    if (extraRow) {
        throw new ContentError(extraRow.location, 'expected only one row below the header');
    }

    return metadata;
}

/**
 * Reads every table that the pack is compiled from. Each cell is typed and each reference resolves.
 *
 * @param {string} contentDirectory
 * @throws {ContentError}
 */
export function readContentTables(contentDirectory) {
    const readRows = (fileName, keyColumns, columns) =>
        readTable(path.join(contentDirectory, fileName), {columns, keyColumns});
    const definitions = readDefinitionTables(readRows);

    return {
        metadata: readPackMetadata(readRows, definitions),
        ...definitions,
        ...readStatisticsTables(readRows, definitions),
        ...readBuildTables(readRows, definitions),
        ...readCounterTables(readRows, definitions),
    };
}
