import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {TabRouter, useNavigationBuilder} from '@react-navigation/native';
import {layout} from 'app/theme';
import {TabBar} from './TabBar';

/** A tab mounts on its first visit and then keeps its state. Android's Back button returns to the first tab. */
export function TabNavigator({children}) {
    const {state, descriptors, navigation, NavigationContent} = useNavigationBuilder(TabRouter, {children});
    const [visitedIndexes, setVisitedIndexes] = useState([state.index]);

    if (!visitedIndexes.includes(state.index)) {
        setVisitedIndexes([...visitedIndexes, state.index]);
    }

    return (
        <NavigationContent>
            {visitedIndexes.map((index) => (
                <View key={index} style={index === state.index ? layout.fill : styles.hidden}>
                    {descriptors[state.routes[index].key].render()}
                </View>
            ))}
            <TabBar tabNames={state.routeNames} selectedIndex={state.index} onSelectTab={navigation.navigate} />
        </NavigationContent>
    );
}

const styles = StyleSheet.create({
    hidden: {display: 'none'},
});
