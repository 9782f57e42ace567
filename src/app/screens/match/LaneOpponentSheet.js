import {StyleSheet, View} from 'react-native';
import {useLocalization} from 'app/i18n';
import {Sheet} from 'app/screenComponents';
import {useActions} from 'app/store';
import {spacing} from 'app/theme';
import {LaneOpponentOption} from './LaneOpponentOption';

export function LaneOpponentSheet({match, onClose}) {
    const {t} = useLocalization();
    const {setLaneOpponent} = useActions();

    function selectOpponent(heroId) {
        setLaneOpponent({heroId});
        onClose();
    }

    return (
        <Sheet title={t('match.opponent.question')} onClose={onClose}>
            <View role="radiogroup" style={styles.options}>
                {match.enemies.map((enemy) => (
                    <LaneOpponentOption
                        key={enemy.heroId}
                        enemy={enemy}
                        isSelected={enemy.heroId === match.laneOpponent.heroId}
                        onPress={() => selectOpponent(enemy.heroId)}
                    />
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    options: {flexDirection: 'row', marginHorizontal: -spacing.sm, paddingTop: spacing.sm},
});
