// Connects each screen's callbacks to routes. Screens know nothing of the navigation library.
import {AboutScreen} from 'app/screens/about/AboutScreen';
import {CreditsScreen} from 'app/screens/about/CreditsScreen';
import {PrivacyScreen} from 'app/screens/about/PrivacyScreen';
import {BuildScreen} from 'app/screens/build/BuildScreen';
import {HeroDetailScreen} from 'app/screens/heroDetail/HeroDetailScreen';
import {HeroPickerScreen} from 'app/screens/heroPicker/HeroPickerScreen';
import {HeroPoolScreen} from 'app/screens/heroPool/HeroPoolScreen';
import {guardNavigation} from './guardNavigation';

export function HeroPickerRoute({navigation, route}) {
    const {goBack, navigate, popTo} = guardNavigation(navigation);

    return (
        <HeroPickerScreen
            slot={route.params}
            onBack={goBack}
            onShowDraft={() => popTo('Tabs')}
            onShowBuild={() => popTo('Build')}
            onOpenHero={(heroId) => navigate('HeroDetail', {heroId})}
        />
    );
}

export function BuildRoute({navigation}) {
    const {goBack, navigate} = guardNavigation(navigation);

    return (
        <BuildScreen
            onBack={goBack}
            onOpenPicker={(slot) => navigate('HeroPicker', slot)}
            onAddPreparation={(heroAndLane) => navigate('PreparationEditor', heroAndLane)}
            onEditPreparation={(preparation) => navigate('PreparationEditor', {preparation})}
        />
    );
}

export function HeroDetailRoute({navigation, route}) {
    const {goBack, navigate, push} = guardNavigation(navigation);
    const {heroId} = route.params;

    return (
        <HeroDetailScreen
            heroId={heroId}
            onBack={goBack}
            onOpenHero={(relatedHeroId) => push('HeroDetail', {heroId: relatedHeroId})}
            onAddPreparation={(lane) => navigate('PreparationEditor', {heroId, lane, firstStep: 'lane'})}
            onEditPreparation={(preparation) => navigate('PreparationEditor', {preparation})}
        />
    );
}

export function HeroPoolRoute({navigation}) {
    return <HeroPoolScreen onBack={guardNavigation(navigation).goBack} />;
}

export function AboutRoute({navigation}) {
    const {goBack, navigate} = guardNavigation(navigation);

    return (
        <AboutScreen
            onBack={goBack}
            onOpenCredits={() => navigate('Credits')}
            onOpenPrivacy={() => navigate('Privacy')}
        />
    );
}

export function CreditsRoute({navigation}) {
    return <CreditsScreen onBack={guardNavigation(navigation).goBack} />;
}

export function PrivacyRoute({navigation}) {
    return <PrivacyScreen onBack={guardNavigation(navigation).goBack} />;
}
