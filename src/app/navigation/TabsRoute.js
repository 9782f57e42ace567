import {createNavigatorFactory} from '@react-navigation/native';
import {TAB_RENDERERS} from './routeRenderers';
import {TabNavigator} from './TabNavigator';

const Tabs = createNavigatorFactory(TabNavigator)();

export function TabsRoute() {
    return (
        <Tabs.Navigator>
            {Object.entries(TAB_RENDERERS).map(([name, renderRoute]) => (
                <Tabs.Screen key={name} name={name}>
                    {renderRoute}
                </Tabs.Screen>
            ))}
        </Tabs.Navigator>
    );
}
