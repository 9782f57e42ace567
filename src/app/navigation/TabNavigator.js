import {useState} from 'react';
import {View} from 'react-native';
import {TabRouter, useNavigationBuilder} from '@react-navigation/native';
import {RetainedView} from 'app/components';
import {useAppState} from 'app/store';
import {layout} from 'app/theme';
import {TabBar} from './TabBar';

/** A tab mounts on its first visit and then keeps its state. Android's Back button returns to the first tab. */
export function TabNavigator({children}) {
    const {state, descriptors, navigation, NavigationContent} = useNavigationBuilder(TabRouter, {children});
    const isAppHidden = useAppState((appState) => appState.isAppHidden);
    const [visitedIndexes, setVisitedIndexes] = useState([state.index]);

    if (!visitedIndexes.includes(state.index)) {
        setVisitedIndexes([...visitedIndexes, state.index]);
    }

    return (
        <NavigationContent>
            <View style={layout.fill}>
                {visitedIndexes.map((index) => (
                    <RetainedView key={index} isHidden={isAppHidden || index !== state.index}>
                        {descriptors[state.routes[index].key].render()}
                    </RetainedView>
                ))}
            </View>
            <TabBar tabNames={state.routeNames} selectedIndex={state.index} onSelectTab={navigation.navigate} />
        </NavigationContent>
    );
}
