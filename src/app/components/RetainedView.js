import {Activity} from 'react';
import {View} from 'react-native';
import {layout} from 'app/theme';

/** Fills its parent. While hidden, it keeps its state and native views, but runs no effects and ignores the store. */
export function RetainedView({isHidden, children}) {
    return (
        <Activity mode={isHidden ? 'hidden' : 'visible'}>
            <View aria-hidden={isHidden} collapsable={false} style={layout.fill}>
                {children}
            </View>
        </Activity>
    );
}
