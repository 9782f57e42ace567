import {ContentError} from '../content/ContentError';
import {convertToKebabCase} from '../content/convertCase';

const CHANGES_BY_SOURCE_TYPE = {buff: 'buffed', nerf: 'nerfed'};

/** Returns "2.2.38" for that patch and for its hotfixes, such as "2.2.38a". */
function getBaseVersion(version) {
    return version.replace(/[a-z]+$/, '');
}

/** The source lists the newest version first, and marks the test server's notes only in their title or link. */
function listLivePatches(source) {
    return source.patches.list.filter(({title, link}) => !/advanced?.server/i.test(`${title} ${link}`));
}

/**
 * @returns {{version: string, date?: string}} The newest patch of the live game.
 * @throws {ContentError} When the source lists none.
 */
export function getCurrentPatch(source) {
    const [currentPatch] = listLivePatches(source);
    if (!currentPatch) {
        throw new ContentError(source.location, 'patches.json lists no patch of the live game');
    }

    return currentPatch;
}

// Some notes swap a hero's name and epithet, and derive the slug from the epithet.
function findIntroduction(patchNotes, hero) {
    return patchNotes
        .flatMap((notes) => notes.newHeroes)
        .find(
            ({slug, epithet}) =>
                slug === hero.id || convertToKebabCase(epithet ?? '') === convertToKebabCase(hero.name),
        );
}

/** `patchNotes` has the newest first. "new" wins, then the latest adjustment. */
function findChange(patchNotes, hero) {
    // The source lists revamped heroes with the new ones.
    const introduction = findIntroduction(patchNotes, hero);
    if (introduction && !introduction.anchor?.startsWith('revamp')) {
        return 'new';
    }

    const adjustment = patchNotes.flatMap((notes) => notes.adjustments).find(({slug}) => slug === hero.id);
    if (!adjustment && !introduction) {
        return undefined;
    }

    return CHANGES_BY_SOURCE_TYPE[adjustment?.type] ?? 'adjusted';
}

/**
 * Derives patch-changes.csv from the current patch and its hotfixes. While the notes of one of them are absent, the old
 * rows of the same patch stay.
 *
 * @returns {import('./deriveMeasuredTables').DerivedTable}
 */
export function derivePatchChanges(source, {heroes, patchChanges, metadata}) {
    const baseVersion = getBaseVersion(getCurrentPatch(source).version);
    const versions = listLivePatches(source)
        .map((patch) => patch.version)
        .filter((version) => getBaseVersion(version) === baseVersion);
    const patchNotes = versions.map((version) => source.patches.details[version]).filter(Boolean);
    const versionsWithoutNotes = versions.filter((version) => !source.patches.details[version]);

    const keepsOldRows = versionsWithoutNotes.length > 0 && getBaseVersion(metadata.gamePatch) === baseVersion;
    const keptRows = keepsOldRows ? patchChanges : [];
    const rows = heroes.map((hero) => ({
        heroId: hero.id,
        change: findChange(patchNotes, hero) ?? keptRows.find((row) => row.heroId === hero.id)?.change,
    }));

    return {rows: rows.filter((row) => row.change), unmeasuredKeys: versionsWithoutNotes};
}
