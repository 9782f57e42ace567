import {createNavigatorFactory} from '@react-navigation/native';
import {DraftScreen} from 'app/screens/draft/DraftScreen';
import {OverlayScreen} from 'app/screens/overlay/OverlayScreen';
import {PreparationScreen} from 'app/screens/preparation/PreparationScreen';
import {TierListScreen} from 'app/screens/tierList/TierListScreen';
import {guardNavigation} from './guardNavigation';
import {TabNavigator} from './TabNavigator';

const Tabs = createNavigatorFactory(TabNavigator)();

export function TabsRoute({navigation}) {
    const {navigate} = guardNavigation(navigation);
    const openAbout = () => navigate('About');
    const openHeroPool = () => navigate('HeroPool');

    return (
        <Tabs.Navigator>
            <Tabs.Screen name="Draft">
                {() => (
                    <DraftScreen
                        onOpenPicker={(slot) => navigate('HeroPicker', slot)}
                        onOpenBuild={() => navigate('Build')}
                        onOpenHeroPool={openHeroPool}
                        onOpenAbout={openAbout}
                    />
                )}
            </Tabs.Screen>
            <Tabs.Screen name="TierList">
                {() => (
                    <TierListScreen onOpenHero={(heroId) => navigate('HeroDetail', {heroId})} onOpenAbout={openAbout} />
                )}
            </Tabs.Screen>
            <Tabs.Screen name="Preparation">
                {() => (
                    <PreparationScreen
                        onAdd={() => navigate('PreparationEditor')}
                        onEdit={(preparation) => navigate('PreparationEditor', {preparation})}
                        onOpenHeroPool={openHeroPool}
                        onOpenAbout={openAbout}
                    />
                )}
            </Tabs.Screen>
            <Tabs.Screen name="Overlay">{() => <OverlayScreen onOpenAbout={openAbout} />}</Tabs.Screen>
        </Tabs.Navigator>
    );
}
