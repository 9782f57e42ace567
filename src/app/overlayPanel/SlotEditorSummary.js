import {StyleSheet, View} from 'react-native';
import {Badge, GameIcon, Glow, Text} from 'app/components';
import {LaneTiles} from 'app/components/draft';
import {useSlot} from 'app/hooks/useSlot';
import {useLocalization} from 'app/i18n';
import {useDraft} from 'app/store';
import {gameIconSizes, layout, spacing} from 'app/theme';
import {listConflictingAllyIds} from 'core/draft';

/** The slot's hero and, for an ally, its conflict and lane tiles. */
export function SlotEditorSummary({slot, onSelectLane}) {
    const {t, joinHeroNames} = useLocalization();
    const draft = useDraft();
    const {hero, heroName, slotName} = useSlot(slot);
    const isAlly = slot.slotGroup === 'allies';
    const lane = draft.allyLanes[slot.slotIndex];
    const conflictingIds = isAlly ? listConflictingAllyIds(draft, slot.slotIndex) : [];

    return (
        <View style={styles.summary}>
            <Glow slotGroup={slot.slotGroup} style={styles.glow} />
            <View style={[layout.row, layout.wrap]}>
                {hero && <GameIcon kind="hero" iconKey={hero.iconKey} size={gameIconSizes.card} />}
                <Text variant="title" style={styles.name}>
                    {heroName ?? slotName}
                </Text>
                {conflictingIds.length > 0 && (
                    <Badge
                        variant="conflict"
                        icon="alert"
                        label={t('conflict.sharesLane', {
                            lane: t(`lanes.${lane}`),
                            heroes: joinHeroNames(conflictingIds),
                        })}
                    />
                )}
            </View>
            {isAlly && (
                <>
                    <Text variant="overline" color="secondary">
                        {t('lane.label')}
                    </Text>
                    <LaneTiles selectedLane={lane} selectedNote={t('lane.current')} onSelectLane={onSelectLane} />
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    summary: {gap: spacing.xs, padding: spacing.sm, overflow: 'hidden'},
    glow: {left: -220, top: -90, width: 460, height: 240},
    name: {flexGrow: 1},
});
