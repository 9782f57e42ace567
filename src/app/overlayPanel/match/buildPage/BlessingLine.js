import {StyleSheet, View} from 'react-native';
import {GameIcon} from 'app/components';
import {useLocalization} from 'app/i18n';
import {iconSizes, spacing} from 'app/theme';
import {FittedText} from '../../FittedText';

export function BlessingLine({blessingId, width}) {
    const {t, getName} = useLocalization();
    const name = getName('item', blessingId);

    return (
        <View style={styles.line}>
            <GameIcon kind="item" iconKey={blessingId} size={iconSizes.xs} />
            <FittedText
                texts={[t('build.blessing', {name}), name]}
                variants={['caption', 'micro']}
                width={width - iconSizes.xs - spacing.xxs}
                color="ally"
            />
        </View>
    );
}

const styles = StyleSheet.create({
    line: {flexDirection: 'row', alignItems: 'center', gap: spacing.xxs},
});
