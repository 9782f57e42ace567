import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RetainedView} from 'app/components';
import {useAppState} from 'app/store';
import {colors} from 'app/theme';
import {PreparationEditorRoute} from './PreparationEditorRoute';
import {
    AboutRoute,
    BuildRoute,
    CreditsRoute,
    HeroDetailRoute,
    HeroPickerRoute,
    HeroPoolRoute,
    PrivacyRoute,
} from './stackRoutes';
import {TabsRoute} from './TabsRoute';

const Stack = createNativeStackNavigator();
const NAVIGATION_THEME = {...DarkTheme, colors: {...DarkTheme.colors, background: colors.background}};

export function RootNavigator() {
    const insets = useSafeAreaInsets();
    const animation = useReducedMotion() ? 'none' : 'fade';
    const isAppHidden = useAppState((state) => state.isAppHidden);
    const renderScreenLayout = ({children}) => <RetainedView isHidden={isAppHidden}>{children}</RetainedView>;

    return (
        <NavigationContainer theme={NAVIGATION_THEME}>
            <Stack.Navigator screenOptions={{headerShown: false, freezeOnBlur: true, animation}}>
                <Stack.Screen name="Tabs" component={TabsRoute} />
                <Stack.Group
                    screenLayout={renderScreenLayout}
                    screenOptions={{contentStyle: {paddingBottom: insets.bottom}}}>
                    <Stack.Screen name="HeroPicker" component={HeroPickerRoute} />
                    <Stack.Screen name="Build" component={BuildRoute} />
                    <Stack.Screen name="HeroDetail" component={HeroDetailRoute} />
                    <Stack.Screen name="HeroPool" component={HeroPoolRoute} />
                    <Stack.Screen name="PreparationEditor" component={PreparationEditorRoute} />
                    <Stack.Screen name="About" component={AboutRoute} />
                    <Stack.Screen name="Credits" component={CreditsRoute} />
                    <Stack.Screen name="Privacy" component={PrivacyRoute} />
                </Stack.Group>
            </Stack.Navigator>
        </NavigationContainer>
    );
}
