/** Valid curated tables for two heroes, by file name. */
export const CURATED_TABLES = {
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
    'components.csv': `id,name,price,component_ids
        iron,Iron,100,
        steel,Steel,300,iron|iron`,
    'recipes.csv': `item_id,price,component_ids
        boots,700,iron
        mana-boots,700,iron
        bow,2000,steel|iron
        sword,2000,steel|iron
        dagger,2000,steel|iron
        staff,2000,steel|iron
        cloak,2000,steel|iron
        halberd,2000,steel|iron
        wand,2000,steel|iron
        lantern,2000,steel|iron
        armor,2000,steel|iron
        helmet,2000,steel|iron
        shield,2000,steel|iron
        belt,2000,steel|iron`,
    'emblems.csv': `id,name,summary_english,summary_indonesian
        common,Common,Regen,Regen
        tank,Tank,Defense,Defense`,
    'talents.csv': `id,name,tier,summary_english,summary_indonesian
        swift,Swift,1,Attack speed,Cepat
        thrill,Thrill,1,Attack,Attack
        weapon-master,Weapon Master,2,Bonus attack,Bonus attack
        war-cry,War Cry,3,Damage,Damage`,
    'spells.csv': `id,name,summary_english,summary_indonesian
        flicker,Flicker,Blinks,Pindah
        purify,Purify,Cleanses,Bersihkan
        retribution,Retribution,Secures creeps,Amankan creep`,
    'archetypes.csv': `id,description
        ranged,Attacks from range
        melee,Attacks up close`,
    'editorial-synergies.csv': 'hero_id,ally_id\narcher,priest',
    'builds.csv': `hero_id,lane,archetype,blessing_id,item_1,item_2,item_3,item_4,item_5,item_6
        archer,gold,ranged,,boots,bow,armor,helmet,shield,sword
        priest,jungle,melee,frost,boots,lantern,armor,helmet,belt,sword`,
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
    'counter-rules.csv': `enemy_tag,item_id,replaces_category,is_advisory,buy_position,weight,archetypes
        healer,halberd,attack,,4,1,ranged|melee
        crit,armor,,yes,,0.5,ranged|melee`,
    'counter-reasons.csv': `enemy_tag,item_id,reason_english,reason_indonesian
        healer,halberd,Cuts healing.,Potong heal.
        crit,armor,Weakens crits.,Redam crit.`,
};
