import {StyleSheet} from 'react-native';
import {Badge, Glow, IconButton, ScreenHeader} from 'app/components';
import {useMyHeroes} from 'app/hooks/useMyHeroes';
import {useSlot} from 'app/hooks/useSlot';
import {useLocalization} from 'app/i18n';
import {HeroSearch, Screen} from 'app/screenComponents';
import {useActions, useDraftContext} from 'app/store';
import {SLOT_GROUP_ICONS, spacing} from 'app/theme';
import {indexSlotGroupsByHeroId} from 'core/draft';
import {listNeededLanes, rankLikelyHeroes} from 'core/search';
import {SlotHeroRow} from './SlotHeroRow';

const MAX_NAMED_LANE_COUNT = 3;

function describeLikelyHeroes(slotGroup, neededLanes, t) {
    if (slotGroup === 'bans') {
        return t('picker.mostBanned');
    }
    if (neededLanes.length === 0 || neededLanes.length > MAX_NAMED_LANE_COUNT) {
        return t('picker.mostPicked');
    }

    return t(`picker.needs.${slotGroup}`, {lanes: neededLanes.map((lane) => t(`lanes.${lane}`)).join(', ')});
}

export function HeroPickerScreen({slot, onBack, onShowDraft, onShowBuild, onOpenHero}) {
    const {t} = useLocalization();
    const {setHero, clearSlot} = useActions();
    const draftContext = useDraftContext();
    const {hero, isMine, slotName} = useSlot(slot);
    const myHeroes = useMyHeroes();
    const likelyHeroes = rankLikelyHeroes({...draftContext, ...slot, myHeroes});
    const likelyNote =
        isMine && myHeroes.has(likelyHeroes[0]?.id)
            ? t('myHeroes.first')
            : describeLikelyHeroes(slot.slotGroup, listNeededLanes({...draftContext, ...slot}), t);

    function selectHero(heroId) {
        setHero({...slot, heroId});
        if (isMine) {
            onShowBuild();
        } else {
            onShowDraft();
        }
    }

    function handleClear() {
        clearSlot(slot);
        onShowDraft();
    }

    return (
        <Screen>
            <Glow slotGroup={slot.slotGroup} style={styles.glow} />
            <ScreenHeader title={t('picker.title')} onBack={onBack}>
                {hero && <IconButton icon="trash-can-outline" label={t('slot.clear')} onPress={handleClear} />}
                <Badge
                    variant={isMine ? 'accent' : slot.slotGroup}
                    icon={SLOT_GROUP_ICONS[slot.slotGroup]}
                    label={slotName}
                    style={styles.slotBadge}
                />
            </ScreenHeader>
            <HeroSearch
                header={hero && <SlotHeroRow hero={hero} onOpenHero={onOpenHero} />}
                likelySection={{heroes: likelyHeroes, note: likelyNote}}
                slotGroupsByHeroId={indexSlotGroupsByHeroId(draftContext.draft)}
                getCellProps={({id}) => ({mark: myHeroes.has(id) ? 'star' : undefined})}
                onSelectHero={selectHero}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    glow: {right: -220, top: -110, width: 480, height: 280},
    slotBadge: {minHeight: 26, paddingHorizontal: spacing.sm},
});
