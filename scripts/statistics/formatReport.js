import {RANK_BANDS} from 'core/content';
import {findBuildRow, getBuildKey} from '../content/buildRows';
import {compileTierRows} from '../content/compileTierRows';
import {listMeasuredSchemas} from '../content/measuredTables';
import {getCurrentPatch} from './derivePatchChanges';
import {getRateWindow} from './deriveRates';
import {formatSections} from './formatSections';
import {isTableUnchanged} from './formatTables';
import {listCombinations} from './listCombinations';
import {listSourceLanes} from './listMissingRows';

const LOADOUT_LABELS = {
    emblemId: 'emblem',
    talent1: 'talent 1',
    talent2: 'talent 2',
    talent3: 'talent 3',
    spellId: 'spell',
    secondSpellId: 'second spell',
};

/** Returns the entry of `subject`, with "label old → new" for each of `comparisons` whose values differ. */
function describeChanges(subject, comparisons) {
    const changes = comparisons
        .filter(({oldValue, newValue}) => oldValue !== newValue)
        .map(({label, oldValue = 'none', newValue = 'none'}) => `${label} ${oldValue} → ${newValue}`);

    return [subject, changes];
}

function findTier(tierRows, heroId, rankBand) {
    return tierRows.find((row) => row.heroId === heroId && row.rankBand === rankBand)?.tier;
}

function listTierMoves({tables, updatedTables}) {
    const oldRows = compileTierRows(tables);
    const newRows = compileTierRows(updatedTables);

    return tables.heroes.map(({id}) =>
        describeChanges(
            id,
            RANK_BANDS.map((rankBand) => ({
                label: rankBand,
                oldValue: findTier(oldRows, id, rankBand),
                newValue: findTier(newRows, id, rankBand),
            })),
        ),
    );
}

function listLoadoutChanges({tables, updatedTables}) {
    return updatedTables.loadouts.map((loadout) =>
        describeChanges(
            getBuildKey(loadout),
            Object.entries(LOADOUT_LABELS).map(([field, label]) => ({
                label,
                oldValue: findBuildRow(tables.loadouts, loadout)?.[field],
                newValue: loadout[field],
            })),
        ),
    );
}

function listMissingCoreItems({source, tables}) {
    // A core can also hold a component, which no build does.
    const isFinalItem = (itemId) => tables.items.some((item) => item.id === itemId);

    return tables.builds.map((build) => {
        const coreItemIds = listCombinations(source, build)[0]?.itemIds ?? [];
        const missingIds = coreItemIds.filter((itemId) => isFinalItem(itemId) && !build.itemIds.includes(itemId));

        return [getBuildKey(build), missingIds];
    });
}

function listDroppedLanes({source, tables}) {
    return tables.heroes.map(({id, lanes}) => [
        id,
        lanes.filter((lane) => !listSourceLanes(source, id).includes(lane)),
    ]);
}

function listKeptValues({tables, derivedTables}) {
    return listMeasuredSchemas(tables).map(({name, fileName}) => [fileName, derivedTables[name].unmeasuredKeys]);
}

function formatSummary({source, tables, updatedTables}) {
    const {version, gamePatch} = updatedTables.metadata;
    const {startDate, endDate} = getRateWindow(source);
    const description = `version ${version}: patch ${gamePatch}, rates from ${startDate} to ${endDate}`;
    if (version === tables.metadata.version) {
        return `Nothing changed. The tables already hold ${description}.`;
    }

    const patchDate = getCurrentPatch(source).date;
    // The source keeps its previous values when a download fails, and dates only the rates.
    const unchangedFileNames = listMeasuredSchemas(tables)
        .filter((schema) => isTableUnchanged(schema, tables, updatedTables))
        .map((schema) => schema.fileName);

    return [
        `Imported ${description}.`,
        patchDate > startDate && `The patch is from ${patchDate}, so the rates include matches from before it.`,
        unchangedFileNames.length > 0 && `Unchanged: ${unchangedFileNames.join(', ')}.`,
    ]
        .filter(Boolean)
        .join('\n');
}

/**
 * Returns what a maintainer should review after an import, and then its summary.
 *
 * @param {{source: object, tables: object, derivedTables: object, updatedTables: object}} result `tables` are the
 *     tables before the import, and `updatedTables` those after it.
 */
export function formatReport(result) {
    const sectionTexts = formatSections([
        ['Tier moves', listTierMoves(result)],
        ['Changed loadouts', listLoadoutChanges(result)],
        ['Items of the most played core that builds.csv lacks', listMissingCoreItems(result)],
        ['Lanes that the source no longer lists', listDroppedLanes(result)],
        ['Missing in the source, so any old value is kept', listKeptValues(result)],
    ]);

    return [...sectionTexts, formatSummary(result)].join('\n\n');
}
