import {StyleSheet, View} from 'react-native';
import {Button, SegmentPicker, Text} from 'app/components';
import {LaneTile} from 'app/components/draft';
import {useNextMatchSetup} from 'app/hooks/useNextMatchSetup';
import {useLocalization} from 'app/i18n';
import {Sheet} from 'app/screenComponents';
import {layout, spacing} from 'app/theme';
import {NextMatchField} from './NextMatchField';

function renderSegmentPicker({label, options, selectedValue, onSelect}) {
    return (
        <SegmentPicker
            aria-label={label}
            segments={options}
            selectedValue={selectedValue}
            onSelect={onSelect}
            style={styles.segments}
        />
    );
}

/** Reset's confirmation, which also sets up the next match. `onConfirm` is called after the draft is reset. */
export function NextMatchSheet({onConfirm, onClose}) {
    const {t} = useLocalization();
    const {position, lane, firstPick, hasHeroes, countsText, confirm} = useNextMatchSetup();

    function handleConfirm() {
        confirm();
        onConfirm();
    }

    return (
        <Sheet title={t('nextMatch.title')} onClose={onClose}>
            <View>
                <Text>{hasHeroes ? t('nextMatch.clearsCounts', {counts: countsText}) : t('nextMatch.empty')}</Text>
                {hasHeroes && <Text color="secondary">{t('nextMatch.keeps')}</Text>}
            </View>
            <NextMatchField label={position.label} hint={t('nextMatch.positionHint')}>
                {renderSegmentPicker(position)}
            </NextMatchField>
            <NextMatchField label={lane.label}>
                <View role="radiogroup" aria-label={lane.label} style={layout.tightRow}>
                    {lane.options.map(({value, icon, title}) => (
                        <LaneTile
                            key={title}
                            icon={icon}
                            title={title}
                            isSelected={value === lane.selectedValue}
                            onPress={() => lane.onSelect(value)}
                        />
                    ))}
                </View>
            </NextMatchField>
            <NextMatchField label={firstPick.label}>{renderSegmentPicker(firstPick)}</NextMatchField>
            <View style={[layout.wrap, styles.buttons]}>
                <Button
                    label={t(hasHeroes ? 'nextMatch.keep' : 'common.cancel')}
                    variant="secondary"
                    onPress={onClose}
                    style={styles.button}
                />
                <Button
                    label={t(hasHeroes ? 'nextMatch.reset' : 'nextMatch.start')}
                    icon={hasHeroes ? 'restart' : 'play'}
                    onPress={handleConfirm}
                    style={styles.button}
                />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    segments: {marginHorizontal: 0},
    buttons: {gap: spacing.sm, marginTop: spacing.sm},
    button: {flexGrow: 1, minWidth: '48%'},
});
