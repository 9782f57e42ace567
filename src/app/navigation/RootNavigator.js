import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from 'app/theme';
import {PreparationEditorRoute} from './PreparationEditorRoute';
import {STACK_RENDERERS} from './routeRenderers';
import {StackScreenLayout} from './StackScreenLayout';
import {TabsRoute} from './TabsRoute';

const Stack = createNativeStackNavigator();
const NAVIGATION_THEME = {...DarkTheme, colors: {...DarkTheme.colors, background: colors.background}};

// A transparent modal leaves the screen under it attached, so returning from the picker needs no layout pass.
const OPTIONS_BY_ROUTE_NAME = {HeroPicker: {presentation: 'transparentModal'}};

function renderScreenLayout({children}) {
    return <StackScreenLayout>{children}</StackScreenLayout>;
}

export function RootNavigator() {
    const insets = useSafeAreaInsets();
    const animation = useReducedMotion() ? 'none' : 'fade';

    return (
        <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{enabled: false}}>
            <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{headerShown: false, animation}}>
                <Stack.Screen name="Tabs" component={TabsRoute} />
                <Stack.Group
                    screenOptions={{contentStyle: {paddingBottom: insets.bottom, backgroundColor: colors.background}}}>
                    <Stack.Screen name="PreparationEditor" component={PreparationEditorRoute} />
                    {Object.entries(STACK_RENDERERS).map(([name, renderRoute]) => (
                        <Stack.Screen key={name} name={name} options={OPTIONS_BY_ROUTE_NAME[name]}>
                            {renderRoute}
                        </Stack.Screen>
                    ))}
                </Stack.Group>
            </Stack.Navigator>
        </NavigationContainer>
    );
}
