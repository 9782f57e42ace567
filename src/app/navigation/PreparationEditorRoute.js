import {useEffect, useState} from 'react';
import {getFirstStepIndex} from 'app/screens/preparationEditor/editorSteps';
import {PreparationEditorScreen} from 'app/screens/preparationEditor/PreparationEditorScreen';
import {guardNavigation} from './guardNavigation';

/** Owns the editor's step, so that Android's Back button returns to the previous step before it leaves. */
export function PreparationEditorRoute({navigation, route}) {
    const {preparation, heroId, lane} = route.params ?? {};
    const {goBack, pop} = guardNavigation(navigation);
    const firstStepIndex = getFirstStepIndex({preparation, heroId});
    const [stepIndex, setStepIndex] = useState(firstStepIndex);

    useEffect(
        () =>
            navigation.addListener('beforeRemove', (event) => {
                if (event.data.action.type === 'GO_BACK' && stepIndex > firstStepIndex) {
                    event.preventDefault();
                    setStepIndex(stepIndex - 1);
                }
            }),
        [navigation, stepIndex, firstStepIndex],
    );

    return (
        <PreparationEditorScreen
            editedPreparation={preparation}
            initialChoices={preparation ?? {heroId, lane}}
            stepIndex={stepIndex}
            onChangeStep={setStepIndex}
            onBack={goBack}
            onDone={pop}
        />
    );
}
