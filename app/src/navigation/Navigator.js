import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { navigationTheme } from '../libraryThemes';
import { Services } from '../Services';
import { linking, STACK, TABS } from './routes';
import { startState } from './startState';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const NO_HEADER = { headerShown: false };
const documentTitle = {
  formatter: (options) => [options?.title, 'Coffee Guide'].filter(Boolean).join(' · '),
};

const screensOf = ({ Screen }, routes) =>
  routes.map(({ name, title, getComponent, options }) => (
    <Screen key={name} name={name} getComponent={getComponent} options={{ title, ...options }} />
  ));

const guarded = ({ children, navigation }) => (
  <ErrorBoundary onLeave={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
    {children}
  </ErrorBoundary>
);

function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={NO_HEADER}
      screenLayout={guarded}
      tabBar={(props) => <TabBar {...props} />}
    >
      {screensOf(Tab, TABS)}
    </Tab.Navigator>
  );
}

export function Navigator() {
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={documentTitle}
      initialState={startState()}
    >
      <Stack.Navigator screenOptions={NO_HEADER} screenLayout={guarded}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {screensOf(Stack, STACK)}
      </Stack.Navigator>
      <Services />
    </NavigationContainer>
  );
}
