import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {SheetHost} from '../components/common/SheetHost';
import {COLORS} from '../constants/theme';
import {TABS} from './config/tabs';
import {TabLayout} from './TabLayout';

const Tabs = createBottomTabNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: COLORS.transparent},
};
const SCREEN_OPTIONS = {headerShown: false};
const DOCUMENT_TITLE = {enabled: false};

const renderLayout = props => <TabLayout {...props} />;
// TabLayout draws the tab bar, below the keyboard or beside the screen.
const renderNoTabBar = () => null;

export function AppNavigator() {
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={DOCUMENT_TITLE}>
      <SheetHost>
        <Tabs.Navigator
          layout={renderLayout}
          tabBar={renderNoTabBar}
          screenOptions={SCREEN_OPTIONS}>
          {TABS.map(({name, screen}) => (
            <Tabs.Screen key={name} name={name} component={screen} />
          ))}
        </Tabs.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
