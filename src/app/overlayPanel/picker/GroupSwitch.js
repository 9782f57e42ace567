import {StyleSheet, View} from 'react-native';
import {Text, Touchable} from 'app/components';
import {SlotCount} from 'app/components/draft';
import {useLocalization} from 'app/i18n';
import {useDraft} from 'app/store';
import {colors, layout, sizes} from 'app/theme';
import {isGroupFull, SLOT_GROUPS} from 'core/draft';
import {usePanelLayout} from '../usePanelLayout';

export function GroupSwitch({selectedGroup, onSelectGroup, style}) {
    const {t} = useLocalization();
    const draft = useDraft();
    const {isSmall} = usePanelLayout();

    return (
        <View role="tablist" style={[styles.tabs, style]}>
            {SLOT_GROUPS.map((slotGroup) => {
                const isSelected = slotGroup === selectedGroup;
                const color = isSelected ? 'text' : 'muted';

                return (
                    <Touchable
                        key={slotGroup}
                        role="tab"
                        aria-selected={isSelected}
                        disabled={!isSelected && isGroupFull(draft, slotGroup)}
                        onPress={() => onSelectGroup(slotGroup)}
                        style={[
                            layout.center,
                            !isSmall && layout.tightRow,
                            styles.tab,
                            isSelected && styles[slotGroup],
                        ]}>
                        <Text variant="heading" color={color}>
                            {t(`panel.groups.${slotGroup}`)}
                        </Text>
                        <SlotCount slotGroup={slotGroup} color={color} />
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    tabs: {flexDirection: 'row', backgroundColor: colors.surface},
    tab: {flexGrow: 1, height: sizes.panelTouchTarget, borderBottomWidth: 2, borderBottomColor: 'transparent'},
    bans: {borderBottomColor: colors.secondary, backgroundColor: colors.divider},
    allies: {borderBottomColor: colors.ally, backgroundColor: colors.allyPlate},
    enemies: {borderBottomColor: colors.enemy, backgroundColor: colors.enemyPlate},
});
