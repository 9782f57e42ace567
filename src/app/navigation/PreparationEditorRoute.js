import {useEffect} from 'react';
import {PreparationEditorScreen} from 'app/screens/preparationEditor/PreparationEditorScreen';
import {usePreparationEditor} from 'app/screens/preparationEditor/usePreparationEditor';
import {guardNavigation} from './guardNavigation';

/**
 * The route's parameters are `{preparation}`, `{heroId, lane}` or none, with an optional `firstStep`. The editor's
 * state is held here, so that Android's Back button acts like the editor's own.
 */
export function PreparationEditorRoute({navigation, route}) {
    const {preparation, firstStep, ...heroAndLane} = route.params ?? {};
    const {heroId, lane} = preparation ?? heroAndLane;
    const {pop} = guardNavigation(navigation);
    const editor = usePreparationEditor({
        initialForm: {heroId, lane, editedPreparation: preparation},
        firstStep: firstStep ?? (heroId ? 'emblemId' : 'heroId'),
        onClose: pop,
    });

    useEffect(
        () =>
            navigation.addListener('beforeRemove', (event) => {
                if (event.data.action.type === 'GO_BACK') {
                    event.preventDefault();
                    editor.goBack();
                }
            }),
        [navigation, editor],
    );

    return <PreparationEditorScreen editor={editor} onClose={pop} />;
}
