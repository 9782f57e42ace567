import {useRef, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Glow} from 'app/components';
import {Screen} from 'app/screenComponents';
import {AdviceSection} from './AdviceSection';
import {DraftBoard} from './DraftBoard';
import {DraftHeader} from './DraftHeader';
import {NextMatchSheet} from './NextMatchSheet';

export function DraftScreen({onOpenPicker, onOpenBuild, onOpenHeroPool, onOpenAbout}) {
    const scrollViewRef = useRef(null);
    const [isNextMatchSheetOpen, setIsNextMatchSheetOpen] = useState(false);
    const openNextMatchSheet = () => setIsNextMatchSheetOpen(true);

    function showNextMatch() {
        setIsNextMatchSheetOpen(false);
        scrollViewRef.current.scrollTo({y: 0, animated: false});
    }

    return (
        <Screen>
            <Glow slotGroup="allies" style={styles.allyGlow} />
            <Glow slotGroup="enemies" style={styles.enemyGlow} />
            <DraftHeader onReset={openNextMatchSheet} onOpenAbout={onOpenAbout} />
            <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
                <DraftBoard onOpenPicker={onOpenPicker} onOpenBuild={onOpenBuild} />
                <AdviceSection
                    onOpenPicker={onOpenPicker}
                    onOpenBuild={onOpenBuild}
                    onOpenHeroPool={onOpenHeroPool}
                    onNextMatch={openNextMatchSheet}
                />
            </ScrollView>
            {isNextMatchSheetOpen && (
                <NextMatchSheet onConfirm={showNextMatch} onClose={() => setIsNextMatchSheetOpen(false)} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    allyGlow: {left: -330, top: 10, width: 680, height: 280},
    enemyGlow: {right: -330, top: 180, width: 680, height: 240},
    content: {flexGrow: 1},
});
