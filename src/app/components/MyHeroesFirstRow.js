import {useLocalization} from 'app/i18n';
import {useActions, useAppState} from 'app/store';
import {DetailRow} from './DetailRow';
import {SwitchIndicator} from './SwitchIndicator';

export function MyHeroesFirstRow({style}) {
    const {t} = useLocalization();
    const {updateSettings} = useActions();
    const isMyHeroesFirst = useAppState((state) => state.settings.isMyHeroesFirst);

    return (
        <DetailRow
            role="switch"
            aria-checked={isMyHeroesFirst}
            icon="star"
            iconColor="accent"
            title={t('myHeroes.first')}
            description={t('myHeroes.firstDescription')}
            onPress={() => updateSettings({isMyHeroesFirst: !isMyHeroesFirst})}
            style={style}>
            <SwitchIndicator isOn={isMyHeroesFirst} />
        </DetailRow>
    );
}
