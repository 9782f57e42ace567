import {useState} from 'react';
import {useAppState, useMyBuild} from 'app/store';
import {findBuildItem} from 'core/build';
import {isMatchReady} from 'core/match';
import {usePanelLayout} from '../usePanelLayout';
import {LandscapeBuildPage} from './buildPage/LandscapeBuildPage';
import {PortraitBuildPage} from './buildPage/PortraitBuildPage';
import {ItemPage} from './itemPage/ItemPage';
import {MatchHeader} from './MatchHeader';
import {MatchupPage} from './matchupPage/MatchupPage';
import {NoBuildPage} from './NoBuildPage';

/** The player's build, with the matchup page beside it and each item's page a tap away. It opens on the build. */
export function MatchView({router}) {
    const BuildPage = usePanelLayout().isLandscape ? LandscapeBuildPage : PortraitBuildPage;
    const build = useMyBuild();
    const hasMatchup = useAppState(({draft}) => isMatchReady(draft));
    const [selectedPage, setSelectedPage] = useState('build');
    const [openItemId, setOpenItemId] = useState(null);

    // The app or a new pack can change the draft while this view is open, which may remove the item or the match.
    const openItem = build && findBuildItem(build, openItemId);
    const page = hasMatchup ? selectedPage : 'build';

    if (openItem) {
        return <ItemPage build={build} item={openItem} onOpenItem={setOpenItemId} onBack={() => setOpenItemId(null)} />;
    }

    return (
        <>
            <MatchHeader router={router} page={page} hasMatchup={hasMatchup} onSelectPage={setSelectedPage} />
            {build === null && <NoBuildPage router={router} />}
            {build !== null && page === 'build' && <BuildPage build={build} onOpenItem={setOpenItemId} />}
            {page === 'matchup' && <MatchupPage />}
        </>
    );
}
