import {StyleSheet, View} from 'react-native';
import {layout, spacing} from 'app/theme';
import {usePanelLayout} from '../usePanelLayout';
import {KindLabel} from './KindLabel';
import {LANE_FILTER_WIDTH, LaneFilterButton} from './LaneFilterButton';
import {TeamNotice} from './TeamNotice';

/** The lane filter and the team notice, which is beside it in landscape and above it in portrait. */
export function PickHeader({hasFilter, offeredLanes, router, width, onOpenFilter}) {
    const {isLandscape} = usePanelLayout();
    const innerWidth = width - 2 * spacing.xs;
    const noticeWidth = isLandscape && hasFilter ? innerWidth - LANE_FILTER_WIDTH - spacing.xs : innerWidth;
    const notice = <TeamNotice offeredLanes={offeredLanes} router={router} width={noticeWidth} />;
    const filterButton = hasFilter && <LaneFilterButton onPress={onOpenFilter} />;

    return isLandscape ? (
        <View style={[layout.tightRow, styles.header]}>
            {filterButton}
            <View style={styles.notice}>{notice}</View>
        </View>
    ) : (
        <View style={[styles.header, styles.portrait]}>
            {notice}
            <View style={layout.spreadRow}>
                <KindLabel kind="pick" />
                {filterButton}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {flex: 1, paddingHorizontal: spacing.xs},
    notice: {flex: 1, alignSelf: 'stretch', justifyContent: 'center'},
    portrait: {gap: spacing.xs, paddingTop: spacing.xs},
});
