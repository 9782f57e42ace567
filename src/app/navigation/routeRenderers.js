// Connects each screen's callbacks to routes. Screens know nothing of the navigation library.
import {AboutScreen} from 'app/screens/about/AboutScreen';
import {CreditsScreen} from 'app/screens/about/CreditsScreen';
import {BuildScreen} from 'app/screens/build/BuildScreen';
import {DraftScreen} from 'app/screens/draft/DraftScreen';
import {HeroDetailScreen} from 'app/screens/heroDetail/HeroDetailScreen';
import {HeroPickerScreen} from 'app/screens/heroPicker/HeroPickerScreen';
import {OverlayScreen} from 'app/screens/overlay/OverlayScreen';
import {PreparationScreen} from 'app/screens/preparation/PreparationScreen';
import {TierListScreen} from 'app/screens/tierList/TierListScreen';
import {guardNavigation} from './guardNavigation';

function createRenderer(renderScreen) {
    return ({navigation, route}) => renderScreen(guardNavigation(navigation), route.params);
}

export const TAB_RENDERERS = {
    Draft: createRenderer(({navigate}) => (
        <DraftScreen
            onOpenPicker={(slot) => navigate('HeroPicker', slot)}
            onOpenBuild={() => navigate('Build')}
            onAddPreparation={() => navigate('PreparationEditor')}
            onOpenAbout={() => navigate('About')}
        />
    )),
    TierList: createRenderer(({navigate}) => (
        <TierListScreen
            onOpenHero={(heroId) => navigate('HeroDetail', {heroId})}
            onOpenAbout={() => navigate('About')}
        />
    )),
    Preparation: createRenderer(({navigate}) => (
        <PreparationScreen
            onAdd={() => navigate('PreparationEditor')}
            onEdit={(preparation) => navigate('PreparationEditor', {preparation})}
            onOpenAbout={() => navigate('About')}
        />
    )),
    Overlay: createRenderer(({navigate}) => <OverlayScreen onOpenAbout={() => navigate('About')} />),
};

export const STACK_RENDERERS = {
    HeroPicker: createRenderer(({goBack, popTo}, slot) => (
        <HeroPickerScreen
            slot={slot}
            onBack={goBack}
            onShowDraft={() => popTo('Tabs')}
            onShowBuild={() => popTo('Build')}
        />
    )),
    Build: createRenderer(({goBack, navigate}) => (
        <BuildScreen onBack={goBack} onOpenPicker={(slot) => navigate('HeroPicker', slot)} />
    )),
    HeroDetail: createRenderer(({goBack, navigate, push}, {heroId}) => (
        <HeroDetailScreen
            heroId={heroId}
            onBack={goBack}
            onOpenHero={(relatedHeroId) => push('HeroDetail', {heroId: relatedHeroId})}
            onAddPreparation={(lane) => navigate('PreparationEditor', {heroId, lane})}
        />
    )),
    About: createRenderer(({goBack, navigate}) => (
        <AboutScreen onBack={goBack} onOpenCredits={() => navigate('Credits')} />
    )),
    Credits: createRenderer(({goBack}) => <CreditsScreen onBack={goBack} />),
};
