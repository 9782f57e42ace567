import {View} from 'react-native';
import {PreparedNote} from 'app/components/build';
import {useLocalization} from 'app/i18n';
import {FittedText} from '../../FittedText';
import {LoadoutTitle} from './LoadoutTitle';

/** The spell, with the Preparation's note or the second spell, in `width` dp. */
export function SpellSummary({build, width}) {
    const {t, getName} = useLocalization();
    const spell = build.secondSpellId && getName('spell', build.secondSpellId);

    return (
        <View>
            <LoadoutTitle kind="spell" id={build.spellId} />
            {build.isPrepared && <PreparedNote />}
            {spell && (
                <FittedText
                    texts={[t('build.alsoPlayed', {spell}), t('match.build.alsoPlayed', {spell})]}
                    variants={['micro']}
                    width={width}
                    color="secondary"
                />
            )}
        </View>
    );
}
