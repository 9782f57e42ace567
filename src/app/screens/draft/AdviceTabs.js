import {StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {Text, Touchable} from 'app/components';
import {useLayoutWidth} from 'app/hooks/useLayoutWidth';
import {useLocalization} from 'app/i18n';
import {colors, layout, sizes} from 'app/theme';

const LABEL_KEYS_BY_TAB = {pick: 'suggestions.pick', ban: 'suggestions.ban', match: 'draft.matchTab'};
const MAX_TAB_WIDTH = 88;
const SLIDE_TRANSITION = {
    transitionProperty: 'transform',
    transitionDuration: '180ms',
    transitionTimingFunction: 'ease-out',
};

export function AdviceTabs({tabs, selectedTab, onSelectTab}) {
    const {t} = useLocalization();
    const isMotionReduced = useReducedMotion();
    const [availableWidth, onLayout] = useLayoutWidth();
    const tabWidth = Math.min(availableWidth / tabs.length, MAX_TAB_WIDTH);
    const underlinePosition = {width: tabWidth, transform: [{translateX: tabs.indexOf(selectedTab) * tabWidth}]};

    return (
        <View role="tablist" onLayout={onLayout} style={styles.tabs}>
            {tabs.map((tab) => (
                <Touchable
                    key={tab}
                    role="tab"
                    aria-selected={tab === selectedTab}
                    onPress={() => onSelectTab(tab)}
                    style={[layout.center, styles.tab]}>
                    <Text variant="heading" color={tab === selectedTab ? 'text' : 'muted'} maxFontScale={1.1}>
                        {t(LABEL_KEYS_BY_TAB[tab])}
                    </Text>
                </Touchable>
            ))}
            <Animated.View style={[styles.underline, underlinePosition, !isMotionReduced && SLIDE_TRANSITION]} />
        </View>
    );
}

const styles = StyleSheet.create({
    tabs: {flex: 1, flexDirection: 'row'},
    tab: {flex: 1, maxWidth: MAX_TAB_WIDTH, height: sizes.touchTarget},
    underline: {position: 'absolute', left: 0, bottom: -1, height: 2, backgroundColor: colors.accent},
});
