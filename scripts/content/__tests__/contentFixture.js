import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {RANK_BANDS} from 'core/content';

const FIXTURE_TABLES = {
    'pack.csv': `version,published_at,statistics_date,game_patch,jungle_spell_id,default_spell_id
        7,2027-01-08,2026-12-30,1.0.0,retribution,flicker`,
    'hero-tags.csv': `id,excluded_damage_type,description
        healer,,Heals
        crit,magic,Crits`,
    'heroes.csv': `id,name,aliases,roles,lanes,damage_type,tags,excluded_item_tags
        archer,Archer,AR,marksman,gold,physical,crit,mana
        priest,Priest,,support,jungle,magic,healer,`,
    'items.csv': `id,name,category,tags,unique_passive,excluded_item_tags,required_role,allowed_hero_ids
        boots,Boots,movement,,,,,
        mana-boots,Mana Boots,movement,mana,,,,
        bow,Bow,attack,crit,,,,
        sword,Sword,attack,,,,,
        dagger,Dagger,attack,flatPenetration,,,,
        staff,Staff,attack,,,crit,,
        cloak,Cloak,attack,,,,marksman,
        halberd,Halberd,attack,antiHeal,lifebane,,,
        wand,Wand,magic,antiHeal,lifebane,,,
        lantern,Lantern,magic,,,,,priest
        armor,Armor,defense,,,,,
        helmet,Helmet,defense,,,,,
        shield,Shield,defense,,,,,
        belt,Belt,defense,,,,,
        frost,Frost,jungle,,,,,`,
    'emblems.csv': `id,name,summary_english,summary_indonesian
        common,Common,Regen,Regen`,
    'spells.csv': `id,name,summary_english,summary_indonesian
        flicker,Flicker,Blinks,Pindah
        retribution,Retribution,Secures creeps,Amankan creep`,
    'archetypes.csv': `id,description
        ranged,Attacks from range
        melee,Attacks up close`,
    'rates.csv': [
        'hero_id,rank_band,win_rate,pick_rate,ban_rate',
        ...RANK_BANDS.flatMap((rankBand) => [`archer,${rankBand},52.5,60,10`, `priest,${rankBand},47.5,40,5`]),
    ].join('\n'),
    'matchups.csv': 'hero_id,opponent_id,win_rate_delta\narcher,priest,2.5',
    'editorial-counters.csv': 'hero_id,opponent_id\narcher,priest',
    'synergies.csv': 'hero_id,ally_id\narcher,priest',
    'editorial-synergies.csv': 'hero_id,ally_id\narcher,priest',
    'builds.csv': `hero_id,lane,archetype,emblem_id,spell_id,blessing_id,item_1,item_2,item_3,item_4,item_5,item_6
        archer,gold,ranged,common,flicker,,boots,bow,armor,helmet,shield,sword
        priest,jungle,melee,common,retribution,frost,boots,lantern,armor,helmet,belt,sword`,
    'item-reasons.csv': `item_id,archetypes,reason_english,reason_indonesian
        boots,,Speed.,Cepat.
        boots,ranged,Speed to kite.,Cepat untuk kiting.
        sword,,Attack.,Attack.
        dagger,,Penetration.,Penetrasi.
        armor,,Armor.,Armor.
        helmet,,HP.,HP.
        shield,,Shield.,Shield.
        belt,,Defense.,Defense.
        bow,ranged,Crit.,Crit.`,
    'signature-reasons.csv': `hero_id,item_id,reason_english,reason_indonesian
        archer,bow,Arrows crit.,Panah jadi crit.
        priest,lantern,Bigger heals.,Heal lebih besar.`,
    'counter-rules.csv': `enemy_tag,item_id,replaces_category,weight,archetypes
        healer,halberd,attack,1,ranged|melee
        crit,armor,,0.5,ranged|melee`,
    'counter-reasons.csv': `enemy_tag,item_id,reason_english,reason_indonesian
        healer,halberd,Cuts healing.,Potong heal.
        crit,armor,Weakens crits.,Redam crit.`,
};

/** Writes valid tables for two heroes to a new temporary directory, and returns its path. */
export function createContentDirectory() {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'lanecall-content-'));
    Object.entries(FIXTURE_TABLES).forEach(([fileName, text]) => {
        fs.writeFileSync(path.join(directory, fileName), text.replace(/^ +/gm, ''));
    });

    return directory;
}

/** Replaces the first occurrence of `searchText` in a table. */
export function editTable(directory, fileName, searchText, replacementText) {
    const filePath = path.join(directory, fileName);
    fs.writeFileSync(filePath, fs.readFileSync(filePath, 'utf8').replace(searchText, replacementText));
}

export function removeContentDirectory(directory) {
    fs.rmSync(directory, {recursive: true});
}
