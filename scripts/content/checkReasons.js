import {ContentError} from './ContentError';
import {checkUniqueKeys} from './readTable';

function checkArchetypeOverlap(itemReasons) {
    const archetypeRows = itemReasons.flatMap((row) => row.archetypes.map((archetype) => ({...row, archetype})));

    checkUniqueKeys(archetypeRows, ['item_id', 'archetype']);
}

function checkSignatureReasons({builds, signatureReasons}) {
    const isSignatureOf = (build, reason) => build.heroId === reason.heroId && build.itemIds.includes(reason.itemId);

    builds.forEach((build) => {
        if (!signatureReasons.some((reason) => isSignatureOf(build, reason))) {
            throw new ContentError(
                build.location,
                `signature-reasons.csv has no "${build.heroId}" row for these items`,
            );
        }
    });
    signatureReasons.forEach((reason) => {
        if (!builds.some((build) => isSignatureOf(build, reason))) {
            throw new ContentError(reason.location, `no build of "${reason.heroId}" has "${reason.itemId}"`);
        }
    });
}

/** Throws a ContentError when an item reason is ambiguous, or builds and signature reasons do not correspond. */
export function checkReasons(tables) {
    checkArchetypeOverlap(tables.itemReasons);
    checkSignatureReasons(tables);
}
