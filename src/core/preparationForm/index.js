import {composeBuild} from 'core/build';
import {TALENT_TIERS} from 'core/content';
import {findPreparation, getUsableTalentIds} from 'core/preparation';

/** @import {Catalog, Lane} from 'core/content' */
/** @import {Preparation} from 'core/preparation' */

/**
 * What the player has entered in the editor. A missing field follows the stored entry, or else the hero's build.
 *
 * @typedef {object} PreparationForm
 * @property {string} [heroId]
 * @property {Lane} [lane] Set whenever `heroId` is.
 * @property {string} [emblemId]
 * @property {(string | null)[] | null} [talentIds] Null selects the build's talents.
 * @property {string} [spellId]
 * @property {Preparation} [editedPreparation] The entry that was opened. Saving with another lane moves it.
 */

/**
 * @typedef {object} ResolvedForm
 * @property {Omit<Preparation, 'id' | 'updatedAt'>} choices What saving stores.
 * @property {import('core/build/composeBuild').Build} baseBuild The build without any Preparation.
 * @property {Preparation | undefined} existingPreparation The stored entry of the form's hero and lane.
 * @property {(string | null)[]} displayedTalentIds The player's talents, or else the build's, by tier.
 * @property {boolean} hasOwnTalents
 * @property {boolean} hasIncompleteTalents True while only some tiers have a chosen talent.
 * @property {boolean} hasUnsavedChanges
 * @property {boolean} overwritesAnother True when saving moves `editedPreparation` onto another entry.
 */

/**
 * Another hero starts from its own values, and leaves the entry that was opened as it is.
 *
 * @param {{catalog: Catalog, form: PreparationForm, heroId: string}} options
 * @returns {PreparationForm}
 */
export function setFormHero({catalog, form, heroId}) {
    return heroId === form.heroId ? form : {heroId, lane: catalog.heroesById.get(heroId).lanes[0]};
}

/**
 * While adding, a lane that has an entry starts from that entry's values.
 *
 * @param {{preparations: Preparation[], form: PreparationForm, lane: Lane}} options
 * @returns {PreparationForm}
 */
export function setFormLane({preparations, form, lane}) {
    const {heroId, editedPreparation} = form;
    const opensEntry = !editedPreparation && lane !== form.lane && findPreparation(preparations, {heroId, lane});

    return opensEntry ? {heroId, lane} : {...form, lane};
}

function resolveTalents({catalog, form, sourcePreparation, baseBuild}) {
    const isUnchanged = form.talentIds === undefined;
    const storedTalentIds = sourcePreparation?.talentIds ?? null;
    const ownTalentIds = isUnchanged ? getUsableTalentIds(catalog, {talentIds: storedTalentIds}) : form.talentIds;

    return {
        // Stored talents that this catalog lacks stay stored until the player changes them.
        talentIds: isUnchanged ? storedTalentIds : getUsableTalentIds(catalog, form),
        displayedTalentIds: TALENT_TIERS.map((_, index) => (ownTalentIds ?? baseBuild.talentIds)[index]).map(
            (talentId) => (catalog.talentsById.has(talentId) ? talentId : null),
        ),
        hasOwnTalents: ownTalentIds !== null,
    };
}

function haveSameLoadout(first, second) {
    return (
        first.emblemId === second.emblemId &&
        first.spellId === second.spellId &&
        first.talentIds?.join() === second.talentIds?.join()
    );
}

/**
 * @param {{catalog: Catalog, preparations: Preparation[], form: PreparationForm}} options
 * @returns {ResolvedForm | null} Null until the form has a hero that the catalog knows.
 */
export function resolveForm({catalog, preparations, form}) {
    const {heroId, lane, editedPreparation} = form;
    if (!catalog.heroesById.has(heroId)) {
        return null;
    }

    const baseBuild = composeBuild({catalog, heroId, lane});
    const existingPreparation = findPreparation(preparations, form);
    const sourcePreparation = editedPreparation ?? existingPreparation;
    const initialLoadout = sourcePreparation ?? {emblemId: baseBuild.emblemId, spellId: baseBuild.spellId};
    const {emblemId, spellId} = {...initialLoadout, ...form};
    const {talentIds, displayedTalentIds, hasOwnTalents} = resolveTalents({
        catalog,
        form,
        sourcePreparation,
        baseBuild,
    });
    const choices = {
        heroId,
        lane,
        emblemId: catalog.emblemsById.has(emblemId) ? emblemId : baseBuild.emblemId,
        talentIds,
        spellId: catalog.spellsById.has(spellId) ? spellId : baseBuild.spellId,
    };
    const isMoved = editedPreparation !== undefined && editedPreparation.lane !== lane;

    return {
        choices,
        baseBuild,
        existingPreparation,
        displayedTalentIds,
        hasOwnTalents,
        hasIncompleteTalents: hasOwnTalents && talentIds === null && displayedTalentIds.some(Boolean),
        hasUnsavedChanges: isMoved || !haveSameLoadout(choices, initialLoadout),
        overwritesAnother: isMoved && existingPreparation !== undefined,
    };
}
