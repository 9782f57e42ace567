import {StyleSheet, View} from 'react-native';
import {GameIcon, Icon} from 'app/components';
import {BuildItemIcon, PreparedNote} from 'app/components/build';
import {useLocalization} from 'app/i18n';
import {gameIconSizes, iconSizes, layout, sizes, spacing} from 'app/theme';
import {FittedText} from '../FittedText';
import {usePanelLayout} from '../usePanelLayout';
import {VERTICAL_LABEL_WIDTH, VerticalLabel} from '../VerticalLabel';
import {CounteredEnemies} from './CounteredEnemies';

/** The emblem, the spell and six items, with their gaps. */
const ICONS_WIDTH = 8 * (gameIconSizes.strip + spacing.xxs);
const PREPARED_NOTE_WIDTH = 92;

export function LandscapeBuildStrip({build, width}) {
    const {t, getName} = useLocalization();
    const {isSmall} = usePanelLayout();
    const lineWidth = width - VERTICAL_LABEL_WIDTH - iconSizes.md;

    return (
        <View style={[layout.spreadRow, styles.strip]}>
            <VerticalLabel label={t('build.title')} color="secondary" />
            <View style={styles.lines}>
                <View style={[layout.spreadRow, styles.icons]}>
                    <GameIcon kind="emblem" iconKey={build.emblemId} size={gameIconSizes.strip} />
                    <GameIcon kind="spell" iconKey={build.spellId} size={gameIconSizes.strip} />
                    <View style={layout.fill}>
                        {!isSmall && (
                            <FittedText
                                texts={[getName('spell', build.spellId)]}
                                variants={['label', 'micro']}
                                width={lineWidth - ICONS_WIDTH}
                            />
                        )}
                    </View>
                    {build.items.map((item) => (
                        <BuildItemIcon key={item.itemId} item={item} size={gameIconSizes.strip} />
                    ))}
                </View>
                <View style={layout.spreadRow}>
                    <View>{build.isPrepared && <PreparedNote />}</View>
                    <CounteredEnemies build={build} width={lineWidth - (build.isPrepared ? PREPARED_NOTE_WIDTH : 0)} />
                </View>
            </View>
            <Icon name="chevron-right" size={iconSizes.md} />
        </View>
    );
}

const styles = StyleSheet.create({
    strip: {height: sizes.panelTouchTarget},
    lines: {flex: 1, paddingTop: spacing.xxs},
    icons: {gap: spacing.xxs},
});
