import {ContentError} from './ContentError';

function checkArchetypeOverlap(itemReasons) {
    const locationsByKey = new Map();

    itemReasons.forEach(({itemId, archetypes, location}) => {
        archetypes.forEach((archetype) => {
            const key = `${itemId}/${archetype}`;
            if (locationsByKey.has(key)) {
                throw new ContentError(location, `"${key}" is already defined in ${locationsByKey.get(key)}`);
            }
            locationsByKey.set(key, location);
        });
    });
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
