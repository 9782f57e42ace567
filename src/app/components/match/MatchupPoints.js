import {Text} from 'app/components';
import {useLocalization} from 'app/i18n';

/** A matchup's signed points. Renders nothing when `points` is null. */
export function MatchupPoints({points, variant = 'figure', ...textProps}) {
    const {formatPoints} = useLocalization();
    if (points === null) {
        return null;
    }

    return (
        <Text variant={variant} color={points < 0 ? 'enemy' : 'positive'} {...textProps}>
            {formatPoints(points)}
        </Text>
    );
}
