import gameIcons from '@iconify-json/game-icons/icons.json';
import {createEnumParser, parseId} from '../content/cellParsers';
import {readTable} from '../content/readTable';

export function getGlyphBody(glyphName) {
    if (!Object.hasOwn(gameIcons.icons, glyphName)) {
        throw new Error(`expected a game-icons.net glyph name, got "${glyphName}"`);
    }

    return gameIcons.icons[glyphName].body;
}

function parseColor(cell) {
    if (!/^#[0-9a-f]{6}$/i.test(cell)) {
        throw new Error(`expected a colour such as #FFC940, got "${cell}"`);
    }

    return cell;
}

const APPEARANCE_COLUMNS = {glyph: getGlyphBody, color_from: parseColor, color_to: parseColor};

/** Returns `{kind, id, glyph, colorFrom, colorTo}` for every icon, where `glyph` is SVG markup. */
export function readIconTables() {
    const heroRows = readTable('content/icons/heroes.csv', {
        columns: {hero_id: parseId, ...APPEARANCE_COLUMNS},
        keyColumns: ['hero_id'],
    });
    const equipmentRows = readTable('content/icons/equipment.csv', {
        columns: {kind: createEnumParser(['item', 'emblem', 'spell', 'talent']), id: parseId, ...APPEARANCE_COLUMNS},
        keyColumns: ['kind', 'id'],
    });

    return [...heroRows.map((row) => ({...row, kind: 'hero', id: row.heroId})), ...equipmentRows];
}
