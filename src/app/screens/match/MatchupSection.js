import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useLocalization} from 'app/i18n';
import {PointsNote} from 'app/screenComponents';
import {sizes} from 'app/theme';
import {LaneOpponentCard} from './LaneOpponentCard';
import {LaneOpponentSheet} from './LaneOpponentSheet';
import {MatchSection} from './MatchSection';
import {MatchupLine} from './MatchupLine';

const RELATIONS = ['counters', 'weakTo', null];

export function MatchupSection({match}) {
    const {t} = useLocalization();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const {build, laneOpponent, matchups} = match;

    return (
        <MatchSection
            headerStyle={styles.header}
            title={t('match.matchups')}
            accessory={match.hasPoints && <PointsNote heroId={build.heroId} style={styles.pointsNote} />}>
            <LaneOpponentCard opponent={laneOpponent} lane={build.lane} onPress={() => setIsSheetOpen(true)} />
            {RELATIONS.map((relation) => (
                <MatchupLine
                    key={relation}
                    relation={relation}
                    matchups={matchups.filter((matchup) => matchup.relation === relation)}
                />
            ))}
            {isSheetOpen && <LaneOpponentSheet match={match} onClose={() => setIsSheetOpen(false)} />}
        </MatchSection>
    );
}

const styles = StyleSheet.create({
    header: {flexWrap: 'nowrap', minHeight: sizes.touchTarget, paddingTop: 0, paddingBottom: 0},
    pointsNote: {flex: 1, justifyContent: 'flex-end'},
});
