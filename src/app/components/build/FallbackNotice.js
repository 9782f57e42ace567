import {Notice} from 'app/components';
import {useLocalization} from 'app/i18n';

/** Says that a build uses the items of another lane. Renders nothing for any other build. */
export function FallbackNotice({build, style}) {
    const {t, getHeroName} = useLocalization();
    if (build.fallbackLane === null) {
        return null;
    }
    const message = t('build.fallback', {
        hero: getHeroName(build.heroId),
        lane: t(`lanes.${build.lane}`),
        fallbackLane: t(`lanes.${build.fallbackLane}`),
    });

    return <Notice message={message} style={style} />;
}
