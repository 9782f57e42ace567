import {StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, layout, sizes} from 'app/theme';

const TABS = ['pick', 'ban'];
const TAB_WIDTH = 88;
const SLIDE_TRANSITION = {
    transitionProperty: 'transform',
    transitionDuration: '180ms',
    transitionTimingFunction: 'ease-out',
};

export function SuggestionTabs({selectedTab, onSelectTab}) {
    const {t} = useLocalization();
    const isMotionReduced = useReducedMotion();
    const underlinePosition = {transform: [{translateX: TABS.indexOf(selectedTab) * TAB_WIDTH}]};

    return (
        <View role="tablist" style={styles.tabs}>
            {TABS.map((tab) => (
                <Touchable
                    key={tab}
                    role="tab"
                    aria-selected={tab === selectedTab}
                    onPress={() => onSelectTab(tab)}
                    style={[layout.center, styles.tab]}>
                    <Text variant="heading" color={tab === selectedTab ? 'text' : 'muted'}>
                        {t(`suggestions.${tab}`)}
                    </Text>
                </Touchable>
            ))}
            <Animated.View style={[styles.underline, underlinePosition, !isMotionReduced && SLIDE_TRANSITION]} />
        </View>
    );
}

const styles = StyleSheet.create({
    tabs: {flexDirection: 'row'},
    tab: {width: TAB_WIDTH, height: sizes.touchTarget},
    underline: {position: 'absolute', left: 0, bottom: -1, width: TAB_WIDTH, height: 2, backgroundColor: colors.accent},
});
