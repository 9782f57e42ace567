import {ScrollView, View} from 'react-native';
import {layout} from 'app/theme';
import {PanelHeader} from './PanelHeader';
import {usePanelLayout} from './usePanelLayout';

/** A header above content that fills a landscape panel and scrolls in a portrait one. `stepper` is optional. */
export function PanelPage({title, stepper, onBack, children}) {
    const {isLandscape} = usePanelLayout();

    return (
        <>
            <PanelHeader title={title} onBack={onBack}>
                {isLandscape && stepper}
            </PanelHeader>
            {isLandscape ? (
                <View style={layout.fill}>{children}</View>
            ) : (
                <ScrollView>
                    {stepper}
                    {children}
                </ScrollView>
            )}
        </>
    );
}
