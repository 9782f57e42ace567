import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {getItemRecipe} from 'core/build';
import {PanelPage} from '../../PanelPage';
import {PanelStepper} from '../../PanelStepper';
import {ComponentList} from './ComponentList';
import {ItemSummary} from './ItemSummary';

/** `item` is one of the build's items or of its "Also consider" items. Only the former have a position. */
export function ItemPage({build, item, onOpenItem, onBack}) {
    const {t} = useLocalization();
    const recipe = getItemRecipe({catalog: useCatalog(), itemId: item.itemId});
    const itemIndex = build.items.indexOf(item);
    const hasPosition = itemIndex !== -1;
    const stepper = hasPosition && (
        <PanelStepper
            index={itemIndex}
            count={build.items.length}
            previousLabel={t('match.item.previous')}
            nextLabel={t('match.item.next')}
            onSelectIndex={(index) => onOpenItem(build.items[index].itemId)}
        />
    );

    return (
        <PanelPage
            title={hasPosition ? t('match.item.title', {position: itemIndex + 1}) : t('build.alsoConsider')}
            stepper={stepper}
            onBack={onBack}>
            <ItemSummary item={item} price={recipe?.price} />
            {recipe?.components.length > 0 && <ComponentList recipe={recipe} />}
        </PanelPage>
    );
}
